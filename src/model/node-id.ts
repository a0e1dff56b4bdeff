/** A node's id names its snapshot too, so that a row of one scan is never taken for a row of another. */
export const nodeIdOf = (snapshotId: string, row: number) => `${snapshotId}:${row}`;

export const rowIn = (nodeId: string) => Number(nodeId.slice(nodeId.lastIndexOf(':') + 1)) >>> 0;

export const isOfSnapshot = (nodeId: string, snapshotId: string) =>
  nodeId === nodeIdOf(snapshotId, rowIn(nodeId));

/** One round of a 32-bit hash. */
export function mix(hash: number, word: number): number {
  const product = Math.imul(hash ^ word, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b) ^ (product >>> 13);
}

/** A hash that changes when a file is replaced or written to. A folder's covers its inode alone. */
export function stampOf(inodeLow: number, inodeHigh: number, length = 0, seconds = 0, nanos = 0): number {
  const identity = mix(mix(1, inodeLow), inodeHigh);
  return mix(mix(mix(mix(identity, length), (length / 2 ** 32) | 0), seconds), nanos) >>> 0;
}

/** The upper half of a file's id, changed so that equal ids on two devices differ. */
export function onDevice(idHigh: number, device: number): number {
  return idHigh ^ mix(0, device);
}

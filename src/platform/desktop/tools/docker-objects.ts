import { groupBy, sum } from '../../../model/basics';
import { objectKey } from '../../../model/tool';
import type { LiveObject } from '../../../engine/ports/tool';
import type { DockerClient } from './docker-client';
import { removeCacheRecord, removeImage } from './docker-removal';
import type { Usage } from './docker-usage';

type Container = Usage['containers'][number];

const STOPPED = ['created', 'exited', 'dead'];

const shortId = (id: string) => id.replace('sha256:', '').slice(0, 12);
const runs = ({ State }: Container) => !STOPPED.includes(State);
const keyOf = (kind: 'containers' | 'images') => (one: { Id: string }) =>
  objectKey({ kind, id: shortId(one.Id) });

/** `count` is the engine's own. A container that it counts and does not list may be running. */
function usedBy(containers: Container[] = [], count: number) {
  return {
    isRunning: count > containers.length || containers.some(runs),
    neededBy: containers.map(keyOf('containers')),
  };
}

/** The engine keeps a layer for as long as another is built on it. */
function childrenFirst<Layer extends { Id: string; parents: string[] }>(layers: Layer[]): Layer[] {
  const unplaced = new Map(layers.map((layer) => [layer.Id, layer]));
  const ordered: Layer[] = [];
  function place(id: string): void {
    const layer = unplaced.get(id);
    if (!layer) return;
    unplaced.delete(id);
    layer.parents.forEach(place);
    ordered.push(layer);
  }
  for (const { Id } of layers) place(Id);
  return ordered.reverse();
}

function containersOf({ containers }: Usage, call: DockerClient): LiveObject[] {
  return containers.map((container) => ({
    kind: 'containers',
    id: shortId(container.Id),
    label: container.Names.at(0)?.replace(/^\//, '') ?? shortId(container.Id),
    sizeBytes: container.SizeRw,
    modifiedSeconds: Math.max(container.Created, container.FinishedAt),
    version: `${container.Id} ${container.FinishedAt} ${container.SizeRw}`,
    isRunning: runs(container),
    remove: async () => void (await call('DELETE', `/containers/${container.Id}`)),
  }));
}

function volumesOf({ volumes, containers }: Usage, call: DockerClient): LiveObject[] {
  const mounts = containers.flatMap((container) =>
    container.Mounts.map(({ Name }) => ({ ...container, Name })),
  );
  const users = groupBy(mounts, ({ Name }) => Name);
  return volumes.map(({ Name, CreatedAt, UsageData }) => ({
    kind: 'volumes',
    id: Name,
    label: Name,
    sizeBytes: UsageData.Size,
    modifiedSeconds: CreatedAt,
    version: `${CreatedAt} ${UsageData.Size}`,
    ...usedBy(users.get(Name), UsageData.RefCount),
    remove: async () => void (await call('DELETE', `/volumes/${Name}`)),
  }));
}

function imagesOf({ images, containers }: Usage, call: DockerClient): LiveObject[] {
  const users = groupBy(containers, ({ ImageID }) => ImageID);
  const children = groupBy(images, ({ ParentId }) => ParentId);
  return childrenFirst(images).map(({ Id, RepoTags, RepoDigests, Created, Size, SharedSize, Containers }) => {
    const { isRunning, neededBy } = usedBy(users.get(Id), Containers);
    const tags = [...RepoTags].sort();
    return {
      kind: 'images',
      id: shortId(Id),
      label: tags.join(', ') || (RepoDigests.at(0)?.split('@')[0] ?? shortId(Id)),
      sizeBytes: SharedSize < 0 ? 0 : Math.max(0, Size - SharedSize),
      modifiedSeconds: Created,
      version: [Id, ...tags].join(' '),
      isRunning,
      neededBy: [...neededBy, ...(children.get(Id) ?? []).map(keyOf('images'))],
      remove: () => removeImage(call, Id),
    };
  });
}

/** What the images take beyond the parts that each has to itself. */
function sharedLayersOf({ layerBytes }: Usage, images: LiveObject[]): LiveObject[] {
  const sizeBytes = layerBytes - sum(images, (image) => image.sizeBytes);
  if (sizeBytes <= 0 || images.length === 0) return [];
  const modifiedSeconds = images.reduce((oldest, image) => Math.min(oldest, image.modifiedSeconds), Infinity);
  return [{ kind: 'shared-layers', id: 'Docker', label: 'Docker', sizeBytes, modifiedSeconds, version: '' }];
}

function buildCacheOf({ buildCache }: Usage, call: DockerClient): LiveObject[] {
  const children = new Map<string, LiveObject[]>(buildCache.map(({ Id }) => [Id, []]));
  return childrenFirst(buildCache).flatMap((record) => {
    const { Id, CreatedAt, LastUsedAt } = record;
    const users = children.get(Id) ?? [];
    const object: LiveObject = {
      kind: 'build-cache',
      id: Id,
      label: record.Description || Id,
      sizeBytes: record.Size,
      // A record is used whenever one that is built on it is.
      modifiedSeconds: Math.max(CreatedAt, LastUsedAt, ...users.map((user) => user.modifiedSeconds)),
      version: `${Id} ${LastUsedAt}`,
      isRunning: record.InUse || users.some((user) => user.isRunning),
      neededBy: users.map(objectKey),
      remove: () => removeCacheRecord(call, Id),
    };
    for (const parent of record.parents) children.get(parent)?.push(object);
    // A shared record's bytes are an image's, and count there.
    return record.Shared ? [] : [object];
  });
}

export function dockerObjects(usage: Usage, call: DockerClient): LiveObject[] {
  const images = imagesOf(usage, call);
  return [
    ...containersOf(usage, call),
    ...volumesOf(usage, call),
    ...images,
    ...sharedLayersOf(usage, images),
    ...buildCacheOf(usage, call),
  ];
}

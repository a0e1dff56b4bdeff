import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { dirname } from 'node:path';

const hex = (name) => createHash('sha256').update(name).digest('hex');
const timeOf = ({ daysOld = 100 }, now) => new Date(now - daysOld * 86_400_000);
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);
const conflict = (message) => [409, { message: `conflict: ${message}` }];
const NOT_FOUND = [404, { message: 'No such object' }];

export const imageId = (name) => `sha256:${hex(name)}`;
export const containerId = hex;
export const cacheId = (name) => hex(name).slice(0, 25);

/**
 * The part of the Docker Engine API that the app uses, on a socket of the test's own. Objects are keyed by name:
 * images `{ tags, layers: { name: bytes }, parent }`, containers `{ image, bytes, state, volumes }`,
 * volumes `{ bytes }` and cache `{ bytes, parent, InUse, Shared }`. Each may have `daysOld`, and `reply` to change
 * its entry.
 */
export async function dockerEngine(socket, contents, { version = '1.53' } = {}) {
  const now = Date.now();
  const engine = { images: {}, containers: {}, volumes: {}, cache: {}, ...structuredClone(contents) };
  const { images, containers, volumes, cache } = engine;
  const usersOf = (test) => Object.values(containers).filter(test);
  const entries = (objects, entryOf) =>
    Object.entries(objects).map(([name, object]) => ({ ...entryOf(name, object), ...object.reply }));

  function usage(isVerbose) {
    const layers = Object.values(images).flatMap((image) => Object.entries(image.layers));
    const isShared = ([name]) => layers.filter(([other]) => other === name).length > 1;
    const lists = {
      Images: entries(images, (name, image) => ({
        Id: imageId(name),
        ParentId: image.parent ? imageId(image.parent) : '',
        RepoTags: image.tags.length === 0 && version < '1.43' ? ['<none>:<none>'] : image.tags,
        RepoDigests: null,
        Created: Math.floor(timeOf(image, now) / 1000),
        Size: total(Object.values(image.layers)),
        SharedSize: total(
          Object.entries(image.layers)
            .filter(isShared)
            .map(([, bytes]) => bytes),
        ),
        Containers: usersOf((container) => container.image === name).length,
      })),
      Containers: entries(containers, (name, container) => ({
        Id: containerId(name),
        Names: [`/${name}`],
        ImageID: imageId(container.image),
        Created: Math.floor(timeOf({ daysOld: 200 }, now) / 1000),
        SizeRw: container.bytes || undefined,
        State: container.state ?? 'exited',
        Mounts: [{ Type: 'bind' }, ...(container.volumes ?? []).map((Name) => ({ Type: 'volume', Name }))],
      })),
      Volumes: entries(volumes, (name, volume) => ({
        Name: name,
        Driver: 'local',
        CreatedAt: timeOf(volume, now),
        UsageData: { Size: volume.bytes, RefCount: usersOf((user) => user.volumes?.includes(name)).length },
      })),
      BuildCache: entries(cache, (name, record) => ({
        ID: cacheId(name),
        ...(record.parent &&
          (version < '1.42' ? { Parent: cacheId(record.parent) } : { ' Parents': [cacheId(record.parent)] })),
        Description: name,
        InUse: record.InUse ?? false,
        Shared: record.Shared ?? false,
        Size: record.bytes,
        CreatedAt: timeOf(record, now),
        LastUsedAt: null,
      })),
    };
    const LayersSize = total([...new Map(layers).values()]);
    if (version < '1.52') return { LayersSize, ...lists };
    const part = (list, TotalSize) => ({ TotalSize, Items: isVerbose && list.length > 0 ? list : undefined });
    return {
      ImageUsage: part(lists.Images, LayersSize || undefined),
      ContainerUsage: part(lists.Containers),
      VolumeUsage: part(lists.Volumes),
      BuildCacheUsage: part(lists.BuildCache),
    };
  }

  function deleteImage(name, reference) {
    const image = images[name];
    const users = usersOf((container) => container.image === name);
    if (image.tags.length > 1 && image.tags.includes(reference)) {
      image.tags = image.tags.filter((tag) => tag !== reference);
      return [200, [{ Untagged: reference }]];
    }
    if (Object.values(images).some(({ parent }) => parent === name))
      return conflict('unable to delete (cannot be forced) - image has dependent child images');
    if (users.some(({ state }) => state === 'running'))
      return conflict('unable to delete (cannot be forced) - image is being used by running container');
    if (image.tags.length > 1)
      return conflict('unable to delete (must be forced) - image is referenced in multiple repositories');
    if (users.length > 0)
      return conflict('unable to delete (must be forced) - image is being used by stopped container');
    delete images[name];
    return [200, [...image.tags.map((Untagged) => ({ Untagged })), { Deleted: imageId(name) }]];
  }

  /** As in the real engine, the filter is a pattern, and without one everything goes. */
  function prune(query) {
    const [pattern = ''] = JSON.parse(query.get('filters') ?? '{}').id ?? [];
    const isLeaf = (name) =>
      !cache[name].InUse && !Object.values(cache).some(({ parent }) => parent === name);
    const names = Object.keys(cache).filter((name) => cacheId(name).match(pattern) && isLeaf(name));
    for (const name of names) delete cache[name];
    return [200, { CachesDeleted: names.length > 0 ? names.map(cacheId) : null }];
  }

  function answer(method, { pathname, searchParams }) {
    if (pathname === '/system/df') return [200, usage(searchParams.has('verbose'))];
    if (pathname === '/build/prune') return prune(searchParams);
    const [, kind, reference] = /^\/(\w+)\/(.+?)(\/json|\/tag)?$/.exec(pathname);
    const names = {
      images: (name) => [imageId(name), ...images[name].tags],
      containers: (name) => [containerId(name)],
    };
    const name = Object.keys(engine[kind]).find((key) => (names[kind]?.(key) ?? [key]).includes(reference));
    const object = engine[kind][name];
    if (!object) return NOT_FOUND;
    if (method === 'GET') return [200, { RepoTags: object.tags, State: { FinishedAt: timeOf(object, now) } }];
    if (method === 'POST')
      return [201, void object.tags.push(`${searchParams.get('repo')}:${searchParams.get('tag')}`)];
    if (kind === 'images') return deleteImage(name, reference);
    const isMounted = kind === 'volumes' && usersOf((user) => user.volumes?.includes(name)).length > 0;
    if (object.state === 'running' || isMounted) return conflict('in use');
    delete engine[kind][name];
    return [204];
  }

  const server = createServer(async ({ method, url }, response) => {
    const call = `${method} ${decodeURIComponent(url)}`;
    engine.calls.push(call);
    const respond = () => answer(method, new URL(url, 'http://docker'));
    const [status, body] = (await engine.intercept?.(call, respond)) ?? respond();
    response.writeHead(status, { 'Api-Version': version }).end(JSON.stringify(body));
  });
  Object.assign(engine, {
    calls: [],
    /** Sees each call first, and may answer in the engine's place. */
    intercept: undefined,
    changes: () => engine.calls.filter((call) => !call.startsWith('GET')),
    start: () => once(server.listen(socket), 'listening'),
    async stop() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
  mkdirSync(dirname(socket), { recursive: true });
  await engine.start();
  return engine;
}

import * as v from 'valibot';
import { fileProblemOf } from '../../../model/problem';
import type { DockerClient } from './docker-client';
import { Amount, listOf, readReply, Seconds } from './replies';

// Ids end up in requests that delete, where the engine would take a part of one for a prefix or a pattern.
const FullId = v.pipe(v.string(), v.regex(/^(sha256:)?[\da-f]{64}$/));
const CacheId = v.pipe(v.string(), v.regex(/^[\da-z]{25}$/));
const VolumeName = v.pipe(v.string(), v.regex(/^[\da-z][\w.-]*$/i));
/** Old engines write `<none>:<none>` for no name. */
export const References = listOf(v.pipe(v.string(), v.regex(/^\w[\w.:/@-]*$/)));

const Image = v.object({
  Id: FullId,
  ParentId: v.nullish(v.string(), ''),
  RepoTags: References,
  RepoDigests: References,
  Created: Amount,
  Size: Amount,
  SharedSize: v.nullish(v.number(), 0),
  Containers: Amount,
});

const Container = v.object({
  Id: FullId,
  Names: listOf(v.string()),
  ImageID: v.nullish(v.string()),
  Created: Amount,
  SizeRw: Amount,
  State: v.string(),
  Mounts: listOf(v.object({ Name: v.string() })),
});

const Volume = v.object({
  Name: VolumeName,
  // Another driver's volume can lie on any machine.
  Driver: v.literal('local'),
  CreatedAt: Seconds,
  UsageData: v.nullish(v.object({ Size: Amount, RefCount: Amount }), {}),
});

const CacheRecord = v.object({
  ID: CacheId,
  Parent: v.nullish(v.string(), ''),
  Parents: listOf(v.string()),
  // The engine's own spelling of the field above.
  ' Parents': listOf(v.string()),
  Description: v.nullish(v.string(), ''),
  InUse: v.nullish(v.boolean(), false),
  Shared: v.nullish(v.boolean(), false),
  Size: Amount,
  CreatedAt: Seconds,
  LastUsedAt: Seconds,
});

const usageOf = <Schema extends v.GenericSchema>(item: Schema) =>
  v.nullish(v.object({ TotalSize: Amount, Items: listOf(item) }));

/** Up to API 1.51 the first five fields, and after it the others. */
const DiskUsage = v.object({
  LayersSize: Amount,
  Images: listOf(Image),
  Containers: listOf(Container),
  Volumes: listOf(Volume),
  BuildCache: listOf(CacheRecord),
  ImageUsage: usageOf(Image),
  ContainerUsage: usageOf(Container),
  VolumeUsage: usageOf(Volume),
  BuildCacheUsage: usageOf(CacheRecord),
});

const Inspection = v.object({ State: v.object({ FinishedAt: Seconds }) });

export type Usage = Awaited<ReturnType<typeof readUsage>>;

export async function readUsage(call: DockerClient) {
  const usage = readReply(DiskUsage, await call('GET', '/system/df?verbose=1'));
  const containers = [];
  for (const container of usage.ContainerUsage?.Items ?? usage.Containers) {
    // Only this tells when a container last ran.
    const reply = await call('GET', `/containers/${container.Id}/json`).catch((error: unknown) => {
      if (fileProblemOf(error) !== 'missing') throw error;
    });
    containers.push({ ...container, FinishedAt: reply ? readReply(Inspection, reply).State.FinishedAt : 0 });
  }
  return {
    containers,
    images: (usage.ImageUsage?.Items ?? usage.Images).map((image) => ({
      ...image,
      parents: [image.ParentId],
    })),
    layerBytes: usage.ImageUsage?.TotalSize ?? usage.LayersSize,
    volumes: usage.VolumeUsage?.Items ?? usage.Volumes,
    buildCache: (usage.BuildCacheUsage?.Items ?? usage.BuildCache).map((record) => ({
      ...record,
      Id: record.ID,
      parents: [...new Set([record.Parent, ...record.Parents, ...record[' Parents']])],
    })),
  };
}

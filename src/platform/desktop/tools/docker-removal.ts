import * as v from 'valibot';
import { fileProblemOf, Problem } from '../../../model/problem';
import type { DockerClient } from './docker-client';
import { References } from './docker-usage';
import { listOf, readReply } from './replies';

const Inspection = v.object({ RepoTags: References });
const Deletions = listOf(v.object({ Deleted: v.string() }));
const Pruned = v.object({ CachesDeleted: listOf(v.string()) });

/** Nothing is forced, so the engine refuses whatever has come into use. */
export async function removeImage(call: DockerClient, id: string): Promise<void> {
  const drop = (name: string) => call('DELETE', `/images/${name}?noprune=1`);
  async function dropImage() {
    if (readReply(Deletions, await drop(id)).length === 0) throw new Problem('busy');
  }

  try {
    return await dropImage();
  } catch (error) {
    const mayBeTags = error instanceof Problem && error.code === 'busy';
    if (!mayBeTags || String(error.details.reason).includes('cannot be forced')) throw error;
  }
  // An image with several tags goes once it has only one. They are read now, since a build can move a tag.
  const tags = readReply(Inspection, await call('GET', `/images/${id}/json`)).RepoTags;
  const dropped: string[] = [];
  try {
    for (const tag of tags.slice(1)) dropped.push(await drop(tag).then(() => tag));
    await dropImage();
  } catch (error) {
    for (const tag of dropped) await call('POST', `/images/${id}/tag?${tagQuery(tag)}`).catch(fileProblemOf);
    throw error;
  }
}

function tagQuery(name: string): string {
  const colon = name.lastIndexOf(':');
  return new URLSearchParams({ repo: name.slice(0, colon), tag: name.slice(colon + 1) }).toString();
}

/** The API has no other way to remove one record. Without its filter, this call would take them all. */
export async function removeCacheRecord(call: DockerClient, id: string): Promise<void> {
  const filters = encodeURIComponent(JSON.stringify({ id: [id] }));
  const { CachesDeleted } = readReply(Pruned, await call('POST', `/build/prune?all=1&filters=${filters}`));
  if (!CachesDeleted.includes(id)) throw new Problem('busy');
}

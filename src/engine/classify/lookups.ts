import { pathText, type RawPath } from '../../model/path';
import { isAbsence } from '../../model/problem';
import type { ScanPorts } from '../ports';
import type { Entry } from '../ports/files';

/** How long the disk is still asked after Stop, which has a second in all. */
const GRACE_MS = 300;
const TEXT_LIMIT = 65_536;

/** Why there is no answer. A file that cannot be read is not a file that is absent. */
export type Lack = 'missing' | 'unknown';

export const isLack = (answer: unknown): answer is Lack => typeof answer === 'string';

/** The few questions that classifying puts to the disk. None rejects, and none outlasts Stop. */
export class Lookups {
  private readonly waiting = new Set<(lack: Lack) => void>();
  /** From here on, every answer is `unknown`. */
  hasGivenUp = false;

  constructor(
    private readonly ports: ScanPorts,
    signal?: AbortSignal,
  ) {
    const giveUpSoon = () =>
      ports.clock.after(GRACE_MS, () => {
        this.hasGivenUp = true;
        for (const answer of this.waiting) answer('unknown');
      });
    if (signal?.aborted) giveUpSoon();
    else signal?.addEventListener('abort', giveUpSoon);
  }

  stat(path: RawPath): Promise<Entry | Lack> {
    return this.ask(() => this.ports.files.stat(path));
  }

  async list(folder: RawPath): Promise<Entry[] | Lack> {
    const entry = await this.stat(folder);
    if (isLack(entry)) return entry;
    return entry.isCloudOnly ? 'unknown' : this.ask(() => this.ports.files.list(folder));
  }

  /** The folder that a link leads to. */
  async target(link: RawPath): Promise<{ path: RawPath } | Lack> {
    const entry = await this.stat(link);
    return isLack(entry)
      ? entry
      : this.ask(async () => ({ path: await this.ports.files.resolve(pathText(link)) }));
  }

  /** A whole regular file, if it is no longer than `limit`. */
  bytes(path: RawPath, limit: number): Promise<Uint8Array | Lack> {
    return this.read(path, limit, limit);
  }

  /** The start of a file, as much as any settings file needs. */
  head(path: RawPath): Promise<Uint8Array | Lack> {
    return this.read(path, TEXT_LIMIT, Infinity);
  }

  async text(path: RawPath): Promise<{ text: string } | Lack> {
    const bytes = await this.head(path);
    return isLack(bytes) ? bytes : { text: new TextDecoder().decode(bytes) };
  }

  private async read(path: RawPath, wanted: number, limit: number): Promise<Uint8Array | Lack> {
    const entry = await this.stat(path);
    if (isLack(entry)) return entry;
    if (entry.kind !== 'file' || entry.isCloudOnly || entry.lengthBytes > limit) return 'unknown';
    return this.ask(() => this.ports.files.read(path, 0, Math.min(entry.lengthBytes, wanted)));
  }

  private ask<Answer extends object>(question: () => Promise<Answer>): Promise<Answer | Lack> {
    if (this.hasGivenUp) return Promise.resolve('unknown');
    return new Promise((resolve, reject) => {
      this.waiting.add(resolve);
      void question()
        .catch((error) => (isAbsence(error) ? 'missing' : 'unknown'))
        .then(resolve, reject)
        .finally(() => this.waiting.delete(resolve));
    });
  }
}

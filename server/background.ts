import type { FastifyBaseLogger } from 'fastify';

/** Work that no reply waits for. A shutdown does. */
export class Background {
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: FastifyBaseLogger) {}

  run(name: string, work: () => Promise<void>): void {
    const task = work()
      .catch((err: unknown) => this.log.error({ err }, `${name} failed`))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  async finish(): Promise<void> {
    await Promise.all(this.running);
  }
}

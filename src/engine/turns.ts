/** Runs asynchronous actions one after another, in the order asked. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  take<Result>(action: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(action);
    this.last = result.catch(() => undefined);
    return result;
  }

  /** Resolves when every action that was asked for so far has ended. */
  idle(): Promise<void> {
    return this.take(() => Promise.resolve());
  }
}

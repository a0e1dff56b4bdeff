const INTERVAL_MS = 100;

/** Work can move on thousands of times a second. Whoever watches it is told ten times. */
export class ProgressThrottle {
  private toldAt = 0;

  /** Whether to tell of progress `now`. News, such as another stage, is always told. */
  admits(now: number, isNews = false): boolean {
    // The clock can be set back.
    if (!isNews && Math.abs(now - this.toldAt) < INTERVAL_MS) return false;
    this.toldAt = now;
    return true;
  }
}

/** A clock that stands still until a test moves it. */
export function manualClock() {
  let now = Date.now();
  const timers = new Set();
  return {
    now: () => now,
    after(milliseconds, action) {
      const timer = { at: now + milliseconds, action };
      timers.add(timer);
      // A wait of no time only lets other work in.
      if (milliseconds <= 0) setImmediate(() => timers.delete(timer) && action());
      return () => void timers.delete(timer);
    },
    advance(milliseconds) {
      now += milliseconds;
      for (const timer of [...timers].sort((a, b) => a.at - b.at))
        if (timer.at <= now && timers.delete(timer)) timer.action();
    },
  };
}

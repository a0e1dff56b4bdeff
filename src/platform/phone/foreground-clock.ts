import { AppState } from 'react-native';
import { systemClock, type Clock } from '../../engine/ports/clock';

interface Timer {
  dueAt: number;
  action: () => void;
  cancel?: () => void;
}

/** A clock whose timers stand still while the app is out of sight, so that Undo never runs out unseen. */
export function foregroundClock(): Clock {
  const timers = new Set<Timer>();
  const listeners: (() => void)[] = [];
  let leftAt = AppState.currentState === 'background' ? Date.now() : undefined;

  function start(timer: Timer): void {
    timer.cancel = systemClock.after(timer.dueAt - Date.now(), () => {
      timers.delete(timer);
      timer.action();
    });
  }

  // "inactive" counts as away: the app switcher or a call covers the screen.
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      leftAt ??= Date.now();
      for (const timer of timers) timer.cancel?.();
    } else if (leftAt !== undefined) {
      const awayMs = Date.now() - leftAt;
      leftAt = undefined;
      for (const timer of timers) {
        timer.dueAt += awayMs;
        start(timer);
      }
      for (const listener of listeners) listener();
    }
  });

  return {
    now: () => Date.now(),
    onResume: (listener) => void listeners.push(listener),
    after(milliseconds, action) {
      // A wait of no time only lets other work in. That work goes on for as long as the system allows.
      if (milliseconds <= 0) return systemClock.after(0, action);
      const timer: Timer = { dueAt: (leftAt ?? Date.now()) + milliseconds, action };
      timers.add(timer);
      if (leftAt === undefined) start(timer);
      return () => {
        timers.delete(timer);
        timer.cancel?.();
      };
    },
  };
}

import { clearImmediate, setImmediate } from 'node:timers';
import { systemClock, type Clock } from '../../engine/ports/clock';

/** Node's timers wait at least a millisecond, which long work would pay at each of its many pauses. */
export const nodeClock: Clock = {
  ...systemClock,
  after(milliseconds, action) {
    if (milliseconds > 0) return systemClock.after(milliseconds, action);
    const turn = setImmediate(action);
    return () => clearImmediate(turn);
  },
};

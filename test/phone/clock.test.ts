import { foregroundClock } from '../../src/platform/phone/foreground-clock';
import { phone } from './native/phone';

let clock, action;

beforeEach(() => {
  jest.useFakeTimers();
  phone.appStateListeners = new Set();
  [clock, action] = [foregroundClock(), jest.fn()];
});

function away(milliseconds, meanwhile) {
  phone.setAppState('inactive');
  phone.setAppState('background');
  jest.advanceTimersByTime(milliseconds / 2);
  meanwhile?.();
  jest.advanceTimersByTime(milliseconds / 2);
  phone.setAppState('active');
}

function expectActionAfter(milliseconds) {
  jest.advanceTimersByTime(milliseconds - 1);
  expect(action).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(action).toHaveBeenCalledTimes(1);
}

test('a timer counts only the time in which the app is in sight', () => {
  clock.after(10_000, action);
  jest.advanceTimersByTime(3000);
  away(60_000);
  jest.advanceTimersByTime(3000);
  away(60_000);
  expectActionAfter(4000);
});

test('a timer that is set in the background starts on return', () => {
  away(60_000, () => clock.after(10_000, action));
  expectActionAfter(10_000);
});

test('a timer that is cancelled in the background never fires', () => {
  away(60_000, clock.after(10_000, action));
  jest.runAllTimers();
  expect(action).not.toHaveBeenCalled();
});

test('work that only pauses for a turn goes on in the background', () => {
  phone.setAppState('background');
  clock.after(0, action);
  jest.advanceTimersByTime(1);
  expect(action).toHaveBeenCalled();
});

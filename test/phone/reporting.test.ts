import { Platform } from 'react-native';
import { Reporter } from '../../src/engine/telemetry/reporter';
import { foregroundClock } from '../../src/platform/phone/foreground-clock';
import { keepInformed } from '../../src/platform/phone/reporting';
import { phone } from './native/phone';
import './support/device';

function eventsWith(toggles) {
  const events = [];
  const telemetry = { send: async (event) => void events.push(event) };
  keepInformed(
    new Reporter({
      ports: { telemetry, clock: foregroundClock(), device: { platform: Platform.OS } },
      settings: { value: toggles, onChange() {} },
    }),
  );
  return events;
}

test('each stay on screen is one session', () => {
  const events = eventsWith({ analytics: true });
  for (const state of ['inactive', 'active', 'background', 'active', 'inactive', 'background'])
    phone.setAppState(state);
  expect(events).toMatchObject(Array(2).fill({ type: 'session', platform: Platform.OS }));
});

test('an uncaught error is reported before React Native ends the app', async () => {
  const ended = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler((_error, isFatal) => resolve({ isFatal, sent: [...events] })),
  );
  const events = eventsWith({ diagnostics: true });
  ErrorUtils.reportFatalError(new TypeError('holiday.jpg'));
  expect(await ended).toMatchObject({ isFatal: true, sent: [{ type: 'crash', errorName: 'TypeError' }] });
});

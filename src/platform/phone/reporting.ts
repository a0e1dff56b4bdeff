import { AppState } from 'react-native';
import type { Reporter } from '../../engine/telemetry/reporter';
import { crashOf } from '../../model/telemetry';

/** Tells the reporter what only the phone knows: when a session ends, and that an error went uncaught. */
export function keepInformed(reporter: Reporter): void {
  // A phone ends an app without notice, so a session is the time that it is on screen.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') reporter.beginSession();
    if (state === 'background') void reporter.endSession();
  });

  // React Native's own handler ends the app, so it comes second.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void reporter.screenCrashed(crashOf(error)).finally(() => handle(error, isFatal));
  });
}

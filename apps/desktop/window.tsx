import { focusManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { connect } from '../../src/platform/desktop/window/connection';
import { reportUncaughtErrors } from '../../src/platform/desktop/window/uncaught-errors';
import { windowPlatform } from '../../src/platform/desktop/window/window-platform';
import { App } from '../../src/ui/app';
import { NoAccess } from '../../src/ui/no-access';

// A window stays visible while the user quits a program or grants access beside it.
addEventListener('focus', () => focusManager.onFocus());

// Without a deadline, a list renders its next rows in an idle callback, which Chromium can withhold for as long
// as the wheel turns.
InteractionManager.setDeadline(16);

void connect().then((link) => {
  if (link) reportUncaughtErrors(link);
  const platform = windowPlatform();
  const root = link ? <App platform={{ ...platform, link }} /> : <NoAccess platform={platform} />;
  registerRootComponent(() => root);
});

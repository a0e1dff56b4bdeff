import { registerRootComponent } from 'expo';
import { connect } from '../../src/platform/desktop/window/connection';
import { reportUncaughtErrors } from '../../src/platform/desktop/window/uncaught-errors';
import { windowPlatform } from '../../src/platform/desktop/window/window-platform';
import { App } from '../../src/ui/app';
import { NoAccess } from '../../src/ui/no-access';

void connect().then((link) => {
  if (link) reportUncaughtErrors(link);
  const platform = windowPlatform();
  const root = link ? <App platform={{ ...platform, link }} /> : <NoAccess platform={platform} />;
  registerRootComponent(() => root);
});

import { registerRootComponent } from 'expo';
import { connect } from '../../src/platform/desktop/window/connection';
import { windowPlatform } from '../../src/platform/desktop/window/window-platform';
import { App } from '../../src/ui/app';
import { NoAccess } from '../../src/ui/no-access';

void connect().then((link) => {
  const platform = windowPlatform();
  const root = link ? <App platform={{ ...platform, link }} /> : <NoAccess platform={platform} />;
  registerRootComponent(() => root);
});

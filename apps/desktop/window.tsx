import { registerRootComponent } from 'expo';
import { connect } from '../../src/platform/desktop/window/connection';
import { windowPlatform } from '../../src/platform/desktop/window/window-platform';
import { App } from '../../src/ui/app';

void connect().then((link) => {
  if (!link) return;
  const platform = { ...windowPlatform(), link };
  registerRootComponent(() => <App platform={platform} />);
});

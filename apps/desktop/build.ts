import { exitWith } from '../../src/platform/desktop/host/launch-error';
import { purchaseSettings } from '../purchase-settings';
import { bundleProductionHost } from './bundle-host';
import { bundleScreens } from './bundle-screens';

const OUTPUT = 'dist/desktop';

try {
  const settings = purchaseSettings(process.env);
  console.log(
    settings
      ? `Building for the purchase server at ${settings.url}`
      : 'PURCHASE_SERVER_URL and PURCHASE_PUBLIC_KEY are not set, so this build stays at the Free tier: it inspects, and cannot buy or clean. To try everything, use `npm run dev`.',
  );
  await Promise.all([bundleScreens(OUTPUT), bundleProductionHost(OUTPUT, settings)]);
  console.log(`Built ${OUTPUT}. Run it with \`npm start\`.`);
} catch (error) {
  exitWith(error);
}

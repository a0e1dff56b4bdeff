// Expo compiles only this file. This lets it import other TypeScript.
import 'tsx/cjs';
import type { ConfigContext } from 'expo/config';
import { purchaseSettings } from '../purchase-settings';

const purchaseServer = purchaseSettings(process.env) ?? {};

export default ({ config }: ConfigContext) => ({ ...config, extra: { purchaseServer } });

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { purchaseServer } from '../../server/client/purchase-server';
import { phoneApp } from '../../src/platform/phone/phone-app';

const settings = Constants.expoConfig?.extra?.purchaseServer as Parameters<typeof purchaseServer>[0];

registerRootComponent(phoneApp(() => purchaseServer(settings)).Root);

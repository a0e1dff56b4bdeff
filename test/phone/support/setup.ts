/* eslint-disable @typescript-eslint/no-require-imports -- mocks must be in place before these modules load */
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { AppState, Dimensions, NativeModules, Platform } from 'react-native';
import { nativeModules } from '../native/modules';
import { phone } from '../native/phone';

const modules = nativeModules(Platform.OS);
Object.assign(NativeModules, modules);
const core = require('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const others = core[lookUp];
  core[lookUp] = (name) => modules[name] ?? others(name);
}

// jest-expo replaces this library's JavaScript as well.
jest.unmock('expo-file-system/legacy');

Platform.constants.Model = 'Pixel 8';
const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window, screen: window });
AppState.currentState = 'active';
AppState.addEventListener = (_event, listener) => {
  phone.appStateListeners.add(listener);
  return { remove: () => phone.appStateListeners.delete(listener) };
};

// Native views, as their makers fake them.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/react-native-skia/jestSetup');

// The tests' clock runs by itself. Testing Library would hurry it on, and with it the Undo window.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

// What Node has and a phone does not.
Object.assign(globalThis, { AbortController, AbortSignal });
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
delete Array.prototype.toSorted;
for (const name of ['SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'crypto'])
  delete globalThis[name];
for (const name of [
  'PluralRules',
  'Locale',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
  'DisplayNames',
]) {
  delete Intl[name];
}

// All that the adapters and their libraries ask of React Native and Expo, for running them in plain Node.
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { nativeModules } from '../native/modules';

const OS = process.env.PHONE_SYSTEM;
const modules = nativeModules(OS);

// On a phone this one is written in JavaScript, and is far slower than Node's.
globalThis.TextDecoder = TextDecoder;

export const Platform = { OS, constants: { Model: 'Phone' } };
export const AppState = { currentState: 'active', addEventListener() {} };
export const requireNativeModule = (name) => modules[name];
export const requireOptionalNativeModule = requireNativeModule;
export const TurboModuleRegistry = { getEnforcing: requireNativeModule };
export const NativeModules = modules;
export class NativeModule {}
export class NativeEventEmitter {}
export const [CodedError, UnavailabilityError] = [Error, Error];
export const [Asset, BackHandler, DeviceEventEmitter, Image, uuid] = [];

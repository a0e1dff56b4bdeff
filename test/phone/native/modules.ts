import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';
import { ExpoSQLite, realPathOf } from './expo-sqlite';
import { FileAccess, requestDirectoryPermissionsAsync } from './file-access';
import { nativeMethods, phone, PLACES } from './phone';
import { ReactNativeFs, RNDocumentPicker } from './react-native-fs';
import { TcpSockets } from './tcp-sockets';

const space = () => fs.statfsSync(phone.real(phone.app));

/** The native modules that the app uses, by their registered names. The libraries' JavaScript runs for real. */
export function nativeModules(system) {
  const cacheDirectory = `file://${PLACES[system].app}/cache/`;
  return {
    ReactNativeFs,
    RNDocumentPicker,
    FileAccess,
    ExpoSQLite,
    TcpSockets,
    ExponentFileSystem: {
      cacheDirectory,
      ...(system === 'android' && { requestDirectoryPermissionsAsync }),
      ...nativeMethods({
        getTotalDiskCapacityAsync: () => space().blocks * space().bsize,
        getFreeDiskStorageAsync: () => space().bavail * space().bsize,
        deleteAsync: (url, { idempotent }) =>
          fs.rmSync(realPathOf(url), { recursive: true, force: idempotent }),
        makeDirectoryAsync: (url) => void fs.mkdirSync(realPathOf(url), { recursive: true }),
        writeAsStringAsync: (url, text) => fs.writeFileSync(realPathOf(url), text),
      }),
    },
    RNShare: {
      getConstants: () => ({}),
      ...nativeMethods({
        isBase64File: (url) => url.startsWith('data:'),
        open({ url, urls: [file] = [url], type }) {
          if (!file.startsWith(cacheDirectory)) throw new Error('Failed to find configured root');
          const path = realPathOf(file);
          phone.shared.push({ name: basename(path), type, text: fs.readFileSync(path, 'utf8') });
          return { success: true };
        },
      }),
    },
    ExpoSecureStore: nativeMethods({
      getValueWithKeyAsync: (key) => phone.keychain.get(key) ?? null,
      setValueWithKeyAsync: (value, key) => void phone.keychain.set(key, value),
      deleteValueWithKeyAsync: (key) => void phone.keychain.delete(key),
    }),
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoNetwork: nativeMethods({ getNetworkStateAsync: () => ({ isConnected: phone.isOnline }) }),
    ExpoLocalization: { getLocales: () => phone.languages.map((languageTag) => ({ languageTag })) },
    ExpoClipboard: nativeMethods({ setStringAsync: (text) => ((phone.clipboard = text), true) }),
    ExpoSystemUI: nativeMethods({ setBackgroundColorAsync() {} }),
  };
}

import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import type { Ports, Services } from '../../engine/ports';
import type { Secrets } from '../../engine/ports/secrets';
import { Problem } from '../../model/problem';
import { androidSystem } from './android/android-system';
import { openDatabase } from './database';
import { foregroundClock } from './foreground-clock';
import { iosSystem } from './ios/ios-system';
import { sqliteJournals } from './journals';
import { secureStore } from './secrets';
import type { PhoneSystem } from './system';

export type ServicesFor = (secrets: Secrets) => Services | Promise<Services>;

export function thisSystem(): PhoneSystem {
  if (Platform.OS === 'android') return androidSystem(Platform.constants.Model);
  return iosSystem(Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone');
}

/** Neither Android's library nor SQLite says why it could not make a file in the app's own folder. */
function cannotStart(cause: unknown): never {
  throw new Problem('no_room_to_start', {}, { cause });
}

export async function phonePorts(system: PhoneSystem, servicesFor: ServicesFor): Promise<Ports> {
  const { files, device } = system;
  const dataUrl = await system.prepareDataFolder().catch(cannotStart);
  return {
    ...(await servicesFor(secureStore)),
    files,
    clock: foregroundClock(),
    database: await openDatabase(dataUrl, 'cleaner.sqlite').catch(cannotStart),
    journals: sqliteJournals(files, device.dataFolder, dataUrl),
    secrets: secureStore,
    tcp: TcpSocket,
    device: {
      ...device,
      variables: {},
      newId: randomUUID,
      isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
    },
  };
}

import { isPhone } from '../../model/platform';
import { api } from './client';

/** The machine that the engine runs on. A narrow desktop window is not a phone. */
export function useDevice() {
  const info = api.device.info.useQuery().data;
  return { ...info, isPhone: info !== undefined && isPhone(info.platform) };
}

import { useEffect } from 'react';
import type { ScreenName } from '../../model/telemetry';
import { api } from '../api/client';

/** Tells the engine which page is shown. The engine decides whether anyone else hears of it. */
export function useScreenView(screen: ScreenName | undefined) {
  const { client } = api.useUtils();
  useEffect(() => {
    if (screen) client.telemetry.screenView.mutate({ screen }).catch(() => undefined);
  }, [client, screen]);
}

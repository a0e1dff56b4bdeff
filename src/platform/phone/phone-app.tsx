import './polyfills';
import { focusManager } from '@tanstack/react-query';
import { localLink } from '@trpc/client';
import { setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState } from 'react-native';
import { apiRouter } from '../../engine/api/router';
import { openEngine } from '../../engine/engine';
import type { Problem } from '../../model/problem';
import { App } from '../../ui/app';
import type { Platform } from '../../ui/platform';
import { phonePorts, thisSystem, type ServicesFor } from './phone-ports';
import { keepInformed } from './reporting';
import { shareExport } from './share-export';

/** The engine opens once, outside React: Android mounts the root anew whenever it remakes the activity. */
export function phoneApp(servicesFor: ServicesFor) {
  const system = thisSystem();
  async function open() {
    const opened = await openEngine(await phonePorts(system, servicesFor));
    keepInformed(opened.reporter);
    return opened;
  }
  let opening = open();
  // A start that failed on a full phone is tried again with the next request.
  const engine = () =>
    (opening = opening.catch((error: Problem) =>
      error.code === 'no_room_to_start' ? open() : Promise.reject(error),
    ));
  AppState.addEventListener('change', (state) => {
    // While the app was away, the user may have freed space, revoked a folder or taken a card out.
    focusManager.setFocused(state === 'active');
    if (state === 'active')
      void opening.then(
        ({ locations }) => locations.regain(),
        () => undefined,
      );
  });
  const platform: Platform = {
    ...system.screens,
    link: localLink({ router: apiRouter, createContext: engine }),
    holdsEngine: true,
    languages: () => getLocales().map((locale) => locale.languageTag),
    applyTheme(scheme, background) {
      setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
      void setBackgroundColorAsync(background);
    },
    hasPointer: false,
    canDraw: () => Promise.resolve(true),
    copy: async (text) => void (await setStringAsync(text)),
    saveExport: shareExport,
  };
  return { engine, Root: () => <App platform={platform} /> };
}

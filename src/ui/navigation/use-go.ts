import { useRoute } from '@react-navigation/native';
import { createContext } from 'react';
import { useProvided } from '../design/provided';
import type { PageName } from './pages';

/** They are part of the address on the desktop, so they are text, and a page must not trust them. */
export type PageParams = Readonly<Record<string, string | undefined>>;

export type Go = (page: PageName, params?: PageParams) => void;

export const GoContext = createContext<Go | undefined>(undefined);

/** Opens a page from anywhere, a sheet included. */
export function useGo(): Go {
  return useProvided(GoContext);
}

export function usePageParams(): PageParams {
  return { ...useRoute().params };
}

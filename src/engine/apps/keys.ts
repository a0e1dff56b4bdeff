import type { App } from '../../model/app';
import { NOT_A_NAME } from '../../rules/app-data';

const APP_ID = /^(com|org|net|info|app|dev|edu|pro|xyz|company|[a-z]{2})\.[\w-]*[a-z][\w-]*\.[^.]/;

/** The form in which ids and names are compared. */
export const keyOf = (text: string) => text.normalize('NFC').toLowerCase();

export const isAppId = (key: string) => APP_ID.test(key);

/** An id has no spaces, so a name is compared with a part of one without them. */
export const squeezed = (key: string) => key.replace(/[\s_-]/g, '');

export const vendorOf = (id: string) => id.split('.', 2).join('.');

/** An id, and then the ids that it lies under. A vendor's part alone owns nothing below it. */
export function idsAbove(id: string): string[] {
  const labels = id.split('.');
  return [id, ...labels.slice(3).map((_, index) => labels.slice(0, -1 - index).join('.'))];
}

/** The part of an id that most likely is the app's name. */
export function nameIn(id: string): string {
  const labels = id.split('.');
  return labels.filter((label, index) => index < 2 || !NOT_A_NAME.test(label)).at(-1) || id;
}

/** Setapp's edition of an app can use the data of the plain one. */
export function idsOf({ id, helperIds }: App): string[] {
  return id ? [...new Set([id, id.replace(/-setapp$/, ''), ...helperIds])] : helperIds;
}

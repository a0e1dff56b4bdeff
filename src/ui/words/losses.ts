import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Owner } from '../../model/app';
import type { Category } from '../../model/category';
import type { About } from '../../model/finding';
import { APP_FILE_KINDS } from './app-files';
import { consequenceText } from './consequences';

/** What removing an item costs, whether or not a profile knows it. */
export function lossText({
  about,
  owner,
  category,
}: {
  about?: About;
  owner?: Owner;
  category: Category;
}): MessageDescriptor {
  if (owner) return APP_FILE_KINDS[owner.kind].loss;
  if (about) return consequenceText(about);
  return category === 'leftover'
    ? msg`Settings and saved data of these removed apps are lost.`
    : msg`Gone for good after the time to undo.`;
}

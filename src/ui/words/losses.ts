import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Category } from '../../model/category';
import type { About } from '../../model/finding';
import { consequenceText } from './consequences';

/** What removing an item costs, whether or not a profile knows it. */
export function lossText({ about, category }: { about?: About; category: Category }): MessageDescriptor {
  if (about) return consequenceText(about);
  return category === 'leftover'
    ? msg`Settings and saved data of these removed apps are lost.`
    : msg`Gone for good after the time to undo.`;
}

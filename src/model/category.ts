import * as v from 'valibot';
import { Bytes } from './basics';

/** A file has the first category that fits. The tree's category column holds an index into this list. */
export const CATEGORIES = ['dev', 'leftover', 'cache', 'duplicate', 'large', 'media', 'other'] as const;

export const Category = v.picklist(CATEGORIES);
export type Category = v.InferOutput<typeof Category>;

export const CategorySums = v.object(v.entriesFromList(CATEGORIES, Bytes));
export type CategorySums = v.InferOutput<typeof CategorySums>;

export function perCategory<Value>(
  valueOf: (category: Category, index: number) => Value,
): Record<Category, Value> {
  const entries = CATEGORIES.map((category, index) => [category, valueOf(category, index)]);
  return Object.fromEntries(entries) as Record<Category, Value>;
}

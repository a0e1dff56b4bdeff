import { FlatList, type FlatListProps } from 'react-native';

/**
 * A list that renders only the rows near the screen. It does not recycle them, so their order for the Tab key
 * and for screen readers stays the one that is seen.
 */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList initialNumToRender={16} windowSize={5} keyboardShouldPersistTaps="handled" {...props} />;
}

interface PagedQuery<Item> {
  data?: { pages: { items: Item[] }[] };
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function itemsOf<Item>({ data }: PagedQuery<Item>): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The rows of an infinite query, which fetches more as the end comes near. */
export function PagedList<Item>({
  query,
  ...props
}: Omit<FlatListProps<Item>, 'data'> & { query: PagedQuery<Item> }) {
  return (
    <LongList
      {...props}
      data={itemsOf(query)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}

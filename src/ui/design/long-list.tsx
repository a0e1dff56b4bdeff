import { createContext, memo, type ReactElement, type ReactNode, use } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A page's header, where it has to scroll away with the page's list. */
export const AboveList = createContext<ReactElement | undefined>(undefined);

interface Place<Item> {
  item: Item;
  index: number;
}

interface LongListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  ListHeaderComponent?: ReactElement | null;
  renderItem: (place: Place<Item>) => ReactNode;
}

function ListedRow<Item>({ render, ...place }: Place<Item> & { render: LongListProps<Item>['renderItem'] }) {
  return render(place);
}

/** react-native-web would render every row again at each step of scrolling. */
const StillRow = memo(ListedRow) as typeof ListedRow;

/**
 * A list that renders only the rows near the screen. It does not recycle them, so their order for the Tab key
 * and for screen readers stays the one that is seen.
 */
export function LongList<Item>({ renderItem, ListHeaderComponent: header, ...props }: LongListProps<Item>) {
  const above = use(AboveList);
  return (
    <FlatList
      initialNumToRender={16}
      windowSize={3}
      maxToRenderPerBatch={4}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => <StillRow item={item} index={index} render={renderItem} />}
      ListHeaderComponent={
        above ? (
          <>
            {above}
            {header}
          </>
        ) : (
          header
        )
      }
      {...props}
    />
  );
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
}: Omit<LongListProps<Item>, 'data'> & { query: PagedQuery<Item> }) {
  return (
    <LongList
      {...props}
      data={itemsOf(query)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}

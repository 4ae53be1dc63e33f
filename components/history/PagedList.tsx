import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGap } from '@/components/layout';
import { LongList } from '@/components/records/LongList';
import { QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import type { Pages } from '@/hooks/records/reads';

interface PagedListProps<Item> {
  pages: Pages<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown above the rows, also when they could not be loaded. */
  header: ReactElement | null;
  /** Rows that the header shows already. */
  omit?: readonly { id: string }[];
  empty: ReactElement | null;
}

export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  header,
  omit = [],
  empty,
}: PagedListProps<Item>): ReactElement {
  const items = (pages.data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((item) => !omit.some(({ id }) => id === item.id));
  const loadMore = (): void => {
    if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
  };
  const end = pages.hasNextPage ? (
    <Button variant="text" label="Show older" busy={pages.isFetchingNextPage} onPress={loadMore} />
  ) : (
    items.length === 0 && empty
  );

  return (
    <LongList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="py-2">
          <QueryState query={pages}>{() => end}</QueryState>
        </View>
      }
    />
  );
}

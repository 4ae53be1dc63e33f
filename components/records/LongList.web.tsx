import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

/**
 * In a browser a screen under another has no size, so its list would lose its place and load every
 * page. This one is drawn only in front, and goes back to the row that was at its top.
 */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement | null {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef({ index: 0, beyond: 0 });
  const topOf = (index: number): number => list.current?.getLayout(index)?.y ?? 0;
  if (!useIsFocused()) return null;
  return (
    <FlashList
      {...props}
      ref={list}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        if (layoutMeasurement.height === 0) return;
        const index = Math.max(list.current?.getFirstVisibleIndex() ?? 0, 0);
        place.current = { index, beyond: contentOffset.y - topOf(index) };
      }}
      onLoad={async () => {
        const { index, beyond } = place.current;
        if (index > 0) await list.current?.scrollToIndex({ index });
        list.current?.scrollToOffset({ offset: topOf(index) + beyond, animated: false });
      }}
    />
  );
}

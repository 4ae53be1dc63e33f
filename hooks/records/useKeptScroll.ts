import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type Ref } from 'react';

type ListProps<Item> = Pick<FlashListProps<Item>, 'onScroll'> & { ref: Ref<FlashListRef<Item>> };

/** In a browser, a list under another screen has no size, and so falls back to its top. */
export function useKeptScroll<Item>(): ListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const place = useRef({ offset: 0, inFront: false });
  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => {
        ref.current?.scrollToOffset({ offset: place.current.offset, animated: false });
        place.current.inFront = true;
      });
      return () => {
        cancelAnimationFrame(frame);
        place.current.inFront = false;
      };
    }, []),
  );
  return {
    ref,
    onScroll: ({ nativeEvent }) => {
      if (place.current.inFront) place.current.offset = nativeEvent.contentOffset.y;
    },
  };
}

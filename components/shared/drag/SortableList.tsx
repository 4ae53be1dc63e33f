import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext, useItemContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

import { Grip } from './Grip';

export interface DragListProps<Item extends { id: string }> {
  items: Item[];
  /** The row places `handle`, by which it is dragged. */
  renderItem: (item: Item, index: number, handle: ReactElement) => ReactElement;
  onMove: (id: string, toIndex: number) => void;
}

/** The list takes no drag until it has measured its rows, nor while this row is still landing. */
function Handle(): ReactElement {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const { isActive, activationAnimationProgress } = useItemContext();
  const [ready, setReady] = useState(false);
  useAnimatedReaction(
    () => usesAbsoluteLayout.value && (isActive.value || activationAnimationProgress.value === 0),
    (now, before) => {
      if (now !== before) scheduleOnRN(setReady, now);
    },
  );
  return (
    <Sortable.Handle>
      <Grip ready={ready} />
    </Sortable.Handle>
  );
}

const handle = <Handle />;

export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: DragListProps<Item>): ReactElement {
  return (
    <Sortable.Grid
      customHandle
      data={items}
      rowGap={8}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      dragActivationDelay={0}
      // A finger on the handle means a drag, however far it moves in the frames before that starts.
      dragActivationFailOffset={Infinity}
      itemEntering={null}
      itemExiting={null}
      renderItem={({ item, index }) => renderItem(item, index, handle)}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onMove(key, toIndex);
      }}
    />
  );
}

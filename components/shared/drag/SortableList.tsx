import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { Grip } from './Grip';

export interface DragListProps<Item extends { id: string }> {
  items: Item[];
  /** The row places `handle`, by which it is dragged. */
  renderItem: (item: Item, index: number, handle: ReactElement) => ReactElement;
  onMove: (id: string, toIndex: number) => void;
}

const handle = (
  <Sortable.Handle>
    <Grip ready />
  </Sortable.Handle>
);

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
      itemEntering={null}
      itemExiting={null}
      renderItem={({ item, index }) => renderItem(item, index, handle)}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onMove(key, toIndex);
      }}
    />
  );
}

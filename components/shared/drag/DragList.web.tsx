import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Grip } from './Grip';
import type { DragListProps, SortableList } from './SortableList';

let fetched: { SortableList: typeof SortableList } | undefined;

/**
 * The gesture and animation libraries are a quarter of the web app, so they are fetched when a list
 * first needs them. Until then, or if that fails, the rows show and cannot be dragged.
 */
export function DragList<Item extends { id: string }>(props: DragListProps<Item>): ReactElement {
  const [dragging, setDragging] = useState(fetched);

  useEffect(() => {
    import('./SortableList').then(
      (module) => setDragging((fetched = module)),
      () => undefined,
    );
  }, []);

  if (dragging) return <dragging.SortableList {...props} />;
  return (
    <View className="gap-2">
      {props.items.map((item, index) => (
        <View key={item.id}>{props.renderItem(item, index, <Grip ready={false} />)}</View>
      ))}
    </View>
  );
}

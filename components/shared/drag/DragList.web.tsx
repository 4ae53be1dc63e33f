import type { ReactElement } from 'react';
import { View } from 'react-native';

import { loadWhenShown } from '../loadWhenShown';
import { Grip } from './Grip';
import type { DragListProps, SortableList } from './SortableList';

type Props = DragListProps<{ id: string }>;

function FixedList({ items, renderItem }: Props): ReactElement {
  return (
    <View className="gap-2">
      {items.map((item, index) => (
        <View key={item.id}>{renderItem(item, index, <Grip ready={false} />)}</View>
      ))}
    </View>
  );
}

/** The gesture and animation libraries are a quarter of the web app, so they come when needed. */
export const DragList = loadWhenShown<Props>(
  async () => ({ default: (await import('./SortableList')).SortableList }),
  FixedList,
) as typeof SortableList;

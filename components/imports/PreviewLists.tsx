import type { ImportPreview } from '@club-scoreboard/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row, RowGap } from '@/components/layout';
import { Pill, Segmented } from '@/components/shared';
import { Text } from '@/components/ui';
import type { Import } from '@/hooks/imports/useImport';

import { ColumnDialog } from './ColumnDialog';
import { NameDialog } from './NameDialog';
import { RowDialog } from './RowDialog';
import { listsOf, type Line, type ListName } from './wording';

interface PreviewListsProps {
  clubId: string;
  draft: Import;
  preview: ImportPreview;
  /** Above the lists, and scrolling with them. */
  children: ReactNode;
}

/** How the sheet was read. A tap on any line changes it. */
export function PreviewLists({
  clubId,
  draft,
  preview,
  children,
}: PreviewListsProps): ReactElement {
  const lists = useMemo(() => listsOf(preview), [preview]);
  const [shown, setShown] = useState<ListName>(preview.results.length > 0 ? 'Results' : 'Left out');
  const [opened, setOpened] = useState<Line['opens']>({});
  const { count, lineAt, ifEmpty } = lists[shown];
  const places = useMemo(() => Array.from({ length: count }, (_, place) => place), [count]);
  const dialog = {
    preview,
    changes: draft.changes,
    // The sheet is named, since other columns could make another one the sheet with most results.
    onChange: (changes: Import['changes']) => draft.change({ ...changes, sheet: preview.sheet }),
    onClose: () => setOpened({}),
  };

  return (
    <>
      <FlashList
        data={places}
        extraData={lineAt}
        renderItem={({ item }) => {
          const { title, subtitle, pill, opens } = lineAt(item);
          return (
            <Row
              whole
              chevron
              title={title}
              subtitle={subtitle}
              trailing={pill && <Pill {...pill} />}
              onPress={() => setOpened(opens)}
            />
          );
        }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowGap}
        ListFooterComponent={RowGap}
        ListEmptyComponent={<Text className="p-4 text-center text-muted">{ifEmpty}</Text>}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {children}
            <Segmented
              label="Show"
              hideLabel
              options={Object.entries(lists).map(([name, list]) => ({
                value: name as ListName,
                label: `${name}\n${list.count}`,
              }))}
              value={shown}
              onChange={setShown}
            />
          </View>
        }
      />
      {opened.row !== undefined && <RowDialog row={opened.row} {...dialog} />}
      {opened.column !== undefined && <ColumnDialog column={opened.column} {...dialog} />}
      {opened.name && <NameDialog clubId={clubId} name={opened.name} {...dialog} />}
    </>
  );
}

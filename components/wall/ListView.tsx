import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIST, placeWidth, type WallList } from './listLayout';
import { WallDigits, WallText } from './WallText';

/** It takes no more height than `listHeight` gives. */
export function ListView({ list, size }: { list: WallList; size: number }): ReactElement {
  const { title, legend, columns, rows, note } = list;
  const gap = LIST.columnGap * size;
  const places = placeWidth(rows) * size;
  const wrapping = { size, numberOfLines: undefined };
  const gridLine = (cells: string[] | undefined): ReactElement | undefined =>
    cells && (
      <View className="flex-row" style={{ paddingLeft: places + gap }}>
        {cells.map((cell, index) => (
          <WallText
            key={index}
            size={size}
            className="flex-1 text-center font-normal text-hall-muted"
          >
            {cell}
          </WallText>
        ))}
      </View>
    );

  return (
    <View style={{ gap: LIST.rowGap * size, paddingBottom: LIST.rowGap * size }}>
      <View className="flex-row" style={{ gap }}>
        <WallText
          role="heading"
          aria-level={2}
          {...wrapping}
          className="min-w-0 flex-1 text-hall-accent"
        >
          {title}
        </WallText>
        {legend && (
          <WallText size={size} className="shrink-0 font-normal text-hall-muted">
            {legend}
          </WallText>
        )}
      </View>
      {gridLine(columns)}
      {rows.map(({ place, name, figure, cells }, index) => (
        <View key={index}>
          <View className="flex-row" style={{ gap }}>
            <View className="items-end" style={{ width: places }}>
              <WallDigits size={size} className="text-hall-muted">
                {place}
              </WallDigits>
            </View>
            <WallText {...wrapping} className="min-w-0 flex-1">
              {name}
            </WallText>
            {figure && <WallDigits size={size}>{figure}</WallDigits>}
          </View>
          {gridLine(cells)}
        </View>
      ))}
      {note && (
        <WallText size={size} className="font-normal text-hall-muted">
          {note}
        </WallText>
      )}
    </View>
  );
}

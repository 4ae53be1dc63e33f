import type { Ranked, Standing } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextProps } from 'react-native';

import { Card, Section } from '@/components/layout';
import { PlayerLink } from '@/components/players/PlayerLink';
import { Text } from '@/components/ui';

const FIRST_SHOWN = 6;
const CELL_WIDTH = { usual: 52, narrow: 38 };
const CELL_SCALE = 1.3;

export interface Column<Row> {
  label: string;
  value: (row: Row) => string | number;
  narrow?: boolean;
}

interface StandingsTableProps<Row> {
  clubId: string;
  title: string;
  /** Heads the column of names. */
  noun: string;
  columns: Column<Row>[];
  rows: Ranked<Row>[];
  noteOf?: (row: Row) => string | null;
  testID: string;
}

export function StandingsTable<Row extends Standing>({
  clubId,
  title,
  noun,
  columns,
  rows,
  noteOf,
  testID,
}: StandingsTableProps<Row>): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const scale = Math.min(useWindowDimensions().fontScale, CELL_SCALE);
  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${rows.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  const cell = (narrow?: boolean): TextProps => ({
    maxFontSizeMultiplier: CELL_SCALE,
    style: { width: scale * CELL_WIDTH[narrow ? 'narrow' : 'usual'] },
  });

  return (
    <Section title={title} testID={testID} action={rows.length > FIRST_SHOWN ? toggle : undefined}>
      <Card role="table" aria-label={title} className="gap-0 py-1">
        <View role="row" className="flex-row py-2">
          <Text role="columnheader" variant="caption" className="flex-1">
            {noun}
          </Text>
          {columns.map(({ label, narrow }) => (
            <Text
              key={label}
              role="columnheader"
              variant="caption"
              className="text-right"
              {...cell(narrow)}
            >
              {label}
            </Text>
          ))}
        </View>
        {(showsAll ? rows : rows.slice(0, FIRST_SHOWN)).map((row) => (
          <View
            key={row.key}
            role="row"
            // A phone's screen reader has no tables, so the row speaks its own headings.
            accessible
            aria-label={[
              `${row.rank}. ${row.name}`,
              ...columns.map(({ label, value }) => `${label} ${value(row)}`),
            ].join(', ')}
            className="flex-row items-center border-t border-line"
          >
            <View role="rowheader" className="flex-1 flex-row items-center">
              <Text variant="score" className="min-w-7 pr-1 text-base text-muted">
                {row.rank}
              </Text>
              <PlayerLink
                clubId={clubId}
                players={row.players}
                className="flex-1 justify-center py-1"
              >
                <Text variant={row.rank === 1 ? 'strong' : 'body'}>{row.name}</Text>
                {noteOf?.(row) ? <Text variant="caption">{noteOf(row)}</Text> : null}
              </PlayerLink>
            </View>
            {columns.map(({ label, value, narrow }) => (
              <Text
                key={label}
                role="cell"
                variant="score"
                className="text-right text-base"
                {...cell(narrow)}
              >
                {value(row)}
              </Text>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}

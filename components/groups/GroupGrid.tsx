import {
  entrantName,
  fixtureBetween,
  gridCell,
  type Fixture,
  type Group,
  type GroupStanding,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/layout';
import { PlayerLink } from '@/components/players/PlayerLink';
import { NameText } from '@/components/shared';
import { Icon, Pressable, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

/** A cell's row and column. */
export type Pairing = [GroupStanding, GroupStanding];

interface GroupGridProps {
  clubId: string;
  group: Group;
  /** What a press on a cell does, if anything. */
  actionOf: (fixture: Fixture, pairing: Pairing) => (() => void) | undefined;
}

// The names stay while the results scroll, so the two halves need rows of one fixed height.
const HEADER = 32;
const ROW = 52;
const CELL = 56;

function Standing({ clubId, row }: { clubId: string; row: GroupStanding }): ReactElement {
  const ink = row.withdrawn ? 'text-muted line-through' : 'text-ink';
  return (
    <PlayerLink
      clubId={clubId}
      players={row.players}
      className="flex-1 flex-row items-center gap-2 px-3"
    >
      <Text variant="caption">{row.place}</Text>
      <View className="flex-1">
        {row.players.map(({ playerId, name }) => (
          <NameText key={playerId} name={name} variant="label" className={ink} />
        ))}
      </View>
      <Text variant="score" className="text-base">
        {row.matchPoints}
      </Text>
    </PlayerLink>
  );
}

function Cell({ group, pairing, actionOf }: GroupGridProps & { pairing: Pairing }): ReactElement {
  const [row, column] = pairing;
  const fixture = fixtureBetween(group, row.id, column.id);
  if (!fixture) return <View className="flex-1 border-l border-line bg-chip" />;
  const cell = gridCell(fixture, row.id);
  const onPress = actionOf(fixture, pairing);
  const outcome = cell?.won ? 'Won' : 'Lost';
  const state = cell ? `${outcome} ${cell.score}` : 'Not played';
  return (
    <Pressable
      role="button"
      aria-label={`${entrantName(row)} against ${entrantName(column)}: ${state}`}
      disabled={!onPress}
      onPress={onPress}
      className={`flex-1 items-center justify-center border-l border-line active:bg-chip ${cell?.won ? 'bg-primary-wash' : 'bg-surface'}`}
    >
      {cell && (
        <>
          <Text variant="label" numberOfLines={2} className="text-center leading-4">
            {cell.score}
          </Text>
          <Text variant="caption" className="text-xs">
            {outcome}
          </Text>
        </>
      )}
      {!cell && onPress && <Icon name="add" size={18} color={colors.muted} />}
    </Pressable>
  );
}

/** The table, best first, with everyone's result against everyone else beside it. */
export function GroupGrid(props: GroupGridProps): ReactElement {
  const { table } = props.group;
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const header = { height: HEADER * scale };
  const line = { height: ROW * scale };
  return (
    <Card className="flex-row gap-0 overflow-hidden p-0">
      <View testID="group-table" className="w-5/12 max-w-52">
        <View className="flex-row items-center justify-between px-3" style={header}>
          <Text variant="caption">Place</Text>
          <Text variant="caption">Points</Text>
        </View>
        {table.map((row) => (
          <View key={row.id} className="border-t border-line" style={line}>
            <Standing clubId={props.clubId} row={row} />
          </View>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow" style={{ width: table.length * CELL * scale }}>
          <View className="flex-row items-center" style={header}>
            {table.map(({ id, players }) => (
              <View key={id} className="flex-1 flex-row justify-center px-0.5">
                <NameText name={players[0]?.name ?? ''} variant="caption" className="text-xs" />
              </View>
            ))}
          </View>
          {table.map((row) => (
            <View key={row.id} className="flex-row border-t border-line" style={line}>
              {table.map((column) => (
                <Cell key={column.id} {...props} pairing={[row, column]} />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

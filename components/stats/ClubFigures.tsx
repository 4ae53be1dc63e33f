import {
  kingsOfQueen,
  leaderboard,
  SPORT_LABELS,
  WIN_RATE_MIN_MATCHES,
  winRateLabel,
  type LeaderboardOrder,
  type PlayerStats,
  type Sport,
  type SportStats,
  type Tally,
} from '@club-scoreboard/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGap, Section } from '@/components/layout';
import { ChoiceChips } from '@/components/shared';
import { Text } from '@/components/ui';
import { useAccount } from '@/stores/account';

import { Chemistry } from './Chemistry';
import { FigureRow } from './FigureRow';
import { TallyCard } from './TallyCard';

const FIRST_SHOWN = 10;

const ORDERS = [
  { value: 'wins', label: 'By wins' },
  { value: 'winRate', label: 'By win rate' },
] as const;
const MINIMUM = `Players with at least ${WIN_RATE_MIN_MATCHES} matches in this period.`;

function KingOfQueen({
  clubId,
  players,
}: {
  clubId: string;
  players: PlayerStats[];
}): ReactElement {
  const kings = kingsOfQueen(players).slice(0, FIRST_SHOWN);
  return (
    <Section title="King of Queen" testID="queens">
      <Text variant="caption">
        {kings.length > 0 ? 'Queens covered in finished matches.' : 'No queen is covered yet.'}
      </Text>
      {kings.map((king) => (
        <FigureRow
          key={king.playerId}
          clubId={clubId}
          players={[king]}
          rank={king.rank}
          figure={king.queens}
        />
      ))}
    </Section>
  );
}

function figuresOf(
  tally: Tally,
  order: LeaderboardOrder,
): { subtitle: string; figure: string | number; unit?: string } {
  const { wins, losses } = tally;
  return order === 'wins'
    ? { subtitle: `${losses} lost · ${winRateLabel(tally)} win rate`, figure: wins, unit: 'won' }
    : { subtitle: `${wins} won · ${losses} lost`, figure: winRateLabel(tally) };
}

interface ClubFiguresProps {
  clubId: string;
  sport: Sport;
  stats: SportStats;
  order: LeaderboardOrder;
  onOrder: (order: LeaderboardOrder) => void;
  /** Scrolls with the figures, above them. */
  children: ReactNode;
}

export function ClubFigures({
  clubId,
  sport,
  stats: { players, pairs },
  order,
  onOrder,
  children,
}: ClubFiguresProps): ReactElement {
  const myId = useAccount((account) => account.user?.id);
  const [showsAll, setShowsAll] = useState(false);
  const table = leaderboard(players, order);
  const toggle = {
    label: showsAll ? 'Show fewer' : `Show all ${table.length}`,
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <FlashList
      tabIndex={0}
      data={table.filter(({ userId }, index) => showsAll || index < FIRST_SHOWN || userId === myId)}
      keyExtractor={(player) => player.playerId}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowGap}
      renderItem={({ item }) => (
        <FigureRow
          testID="leaderboard-row"
          clubId={clubId}
          players={[item]}
          rank={item.rank}
          title={item.userId === myId ? `${item.name} (you)` : undefined}
          {...figuresOf(item, order)}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {children}
          <TallyCard
            title={`Your ${SPORT_LABELS[sport].toLowerCase()} here`}
            tally={players.find((player) => player.userId === myId)}
          />
          <Section title="Leaderboard" action={table.length > FIRST_SHOWN ? toggle : undefined}>
            {players.length > 0 && (
              <ChoiceChips
                hideLabel
                label="Order"
                hint={order === 'winRate' ? MINIMUM : undefined}
                options={ORDERS}
                value={order}
                onChange={onOrder}
              />
            )}
          </Section>
        </View>
      }
      ListEmptyComponent={
        <Text variant="caption">
          {players.length > 0 ? 'Nobody has that many yet.' : 'No games yet'}
        </Text>
      }
      ListFooterComponent={
        <View className="gap-2 pb-4 pt-2">
          <Chemistry pairs={pairs.map((pair) => ({ ...pair, sport, clubId }))} />
          {sport === 'carrom' && <KingOfQueen clubId={clubId} players={players} />}
        </View>
      }
    />
  );
}

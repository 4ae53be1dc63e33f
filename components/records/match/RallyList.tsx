import {
  gameNoun,
  nameAt,
  sideName,
  type Players,
  type Rally,
  type Setup,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { SIDE_COLORS } from '@/components/setup';
import { ChoiceChips } from '@/components/shared';
import { Text } from '@/components/ui';

function RallyLine({ rally, players }: { rally: Rally; players: Players }): ReactElement {
  const { side, server, scoredBy, scoreA, scoreB } = rally;
  return (
    <View accessible role="listitem" className="flex-row items-center gap-3 py-1.5">
      <Text variant="score" className="min-w-14 text-base">{`${scoreA}–${scoreB}`}</Text>
      <Text variant="label" className="min-w-0 flex-1" style={{ color: SIDE_COLORS[side] }}>
        {scoredBy ? nameAt(players, scoredBy) : sideName(players, side)}
      </Text>
      {server && (
        <Text variant="caption" className="max-w-[40%] text-right">
          {`${nameAt(players, server)} served`}
        </Text>
      )}
    </View>
  );
}

interface RallyListProps {
  setup: Setup;
  players: Players;
  rallies: readonly Rally[];
}

/** Who won each point and who served it, one game at a time. */
export function RallyList({ setup, players, rallies }: RallyListProps): ReactElement | null {
  const [chosen, setChosen] = useState<number>();
  const games = [...new Set(rallies.map((rally) => rally.game))];
  const game = games.find((played) => played === chosen) ?? games[0];
  if (game === undefined) return null;
  return (
    <Section title="Point by point" testID="rallies">
      {games.length > 1 && (
        <ChoiceChips
          hideLabel
          label={gameNoun(setup)}
          options={games.map((value) => ({ value, label: `${gameNoun(setup)} ${value + 1}` }))}
          value={game}
          onChange={setChosen}
        />
      )}
      <Card role="list" className="gap-0 py-2">
        {rallies
          .filter((rally) => rally.game === game)
          .map((rally) => (
            <RallyLine key={rally.scoreA + rally.scoreB} rally={rally} players={players} />
          ))}
      </Card>
    </Section>
  );
}

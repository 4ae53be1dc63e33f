import { shownScore } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { useGamesElsewhere } from '@/hooks/device/useGamesElsewhere';

import { GameRow, Points } from './GameRow';

export function GamesElsewhere(): ReactElement | null {
  const games = useGamesElsewhere();
  if (games.length === 0) return null;
  return (
    <Section title="On your other devices">
      {games.map((match) => (
        <GameRow
          key={match.id}
          match={match}
          state="watched"
          score={<Points {...shownScore(match.setup, match.score)} />}
        />
      ))}
    </Section>
  );
}

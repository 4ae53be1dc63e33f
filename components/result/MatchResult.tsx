import {
  countsInStats,
  headlineScore,
  matchWinner,
  rematchSetup,
  winnerLabel,
  type MatchStatus,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { leaveMatch, placeLabel } from '@/components/scoreboard/frame/place';
import { Screen, TwoColumns } from '@/components/layout';
import { NextMatchChoices } from '@/components/night/NextMatchChoices';
import { Button } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { play } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';
import { useTask } from '@/hooks/shared/useTask';
import { useAccount } from '@/stores/account';
import { scoreInThisTab, startCasualMatch } from '@/stores/matches';
import { showFailure } from '@/stores/toast';

import { FinalScore } from './FinalScore';
import { GameList } from './GameList';
import { LeadChart } from './LeadChart';
import { lengthLabel } from './lengthLabel';
import { ResultSync } from './ResultSync';

const TWO_COLUMNS = 700;
const MARKS: Partial<Record<MatchStatus, string>> = { corrected: 'corrected by staff' };

function CasualChoices({ match }: { match: MatchFacts }): ReactElement {
  const myId = useAccount((account) => account.user?.id);
  const rematch = useTask(() => {
    const id = startCasualMatch({
      setup: rematchSetup(match.setup),
      players: match.players.map(({ seat, name, userId }) => ({
        seat,
        name,
        isMe: userId === myId,
      })),
    });
    router.replace(`/match/${id}`);
  }, showFailure);
  return (
    <View className="flex-row gap-2">
      <Button variant="outline" label="Done" className="flex-1" onPress={() => leaveMatch(match)} />
      <Button label="Rematch" className="flex-1" onPress={rematch.run} />
    </View>
  );
}

export function MatchResult({ match }: { match: MatchFacts }): ReactElement | null {
  const { id, setup, players, club, role } = match;
  const held = useMatch(id, (whole) => whole);
  const { width, height } = useWindowDimensions();
  const twoColumns = width > height && width >= TWO_COLUMNS;
  const column = twoColumns ? Math.min(width, sizes.wide) / 2 : Math.min(width, sizes.column);
  const scoreBox = { width: column / 2 - 48, height: height * (twoColumns ? 0.32 : 0.18) };
  if (!held) return null;

  const { games, state, status } = held;
  const winner = countsInStats(status) ? matchWinner(setup, games) : null;
  const noResult = status === 'void' ? 'Result voided' : 'Match abandoned';
  const ownResult = status === 'finished' || status === 'abandoned';
  const undo = (): void => {
    const refusal = play(id, { type: 'undo' });
    if (refusal) showFailure(refusal);
  };
  const action =
    role === 'otherTab'
      ? { label: 'Score here', onPress: () => scoreInThisTab(id) }
      : role === 'scorer' && ownResult && { label: 'Undo', icon: 'undo' as const, onPress: undo };
  const chart = status !== 'corrected' && (
    <LeadChart
      setup={setup}
      state={state}
      players={players}
      height={twoColumns ? scoreBox.height : undefined}
    />
  );

  return (
    <Screen
      wide={twoColumns}
      testID="match-result"
      back={() => leaveMatch(match)}
      title={winner ? winnerLabel(setup, players, winner) : noResult}
      subtitle={[placeLabel(match), lengthLabel(held), MARKS[status]].filter(Boolean).join(' · ')}
      action={action ? { ...action, variant: 'outline' } : undefined}
      footer={club ? <NextMatchChoices matchId={id} /> : <CasualChoices match={match} />}
    >
      <TwoColumns of="cards" sideBySide={twoColumns}>
        <>
          <FinalScore
            players={players}
            score={headlineScore(setup, games)}
            winner={winner}
            box={scoreBox}
          />
          <ResultSync match={match} />
        </>
        <>
          {(games.length > 1 || setup.sport === 'carrom') && (
            <GameList setup={setup} players={players} games={games} />
          )}
          {chart}
          <Button
            variant="outline"
            icon="description"
            label="Match record"
            onPress={() => router.navigate(`/record/${id}`)}
          />
        </>
      </TwoColumns>
    </Screen>
  );
}

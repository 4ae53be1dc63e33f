import {
  countsInStats,
  headlineScore,
  matchWinner,
  rematchSetup,
  rulesOf,
  winnerLabel,
  type MatchStatus,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { leaveMatch, placeLabel } from '@/components/scoreboard/frame/place';
import { ScorerKey } from '@/components/scoreboard/frame/ScorerKey';
import { Screen, TwoColumns } from '@/components/layout';
import { NextMatchChoices } from '@/components/night/NextMatchChoices';
import { Button } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { play } from '@/hooks/scoreboard/play';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';
import { useTask } from '@/hooks/shared/useTask';
import { useClubScreen } from '@/stores/clubScreen';
import { scoreInThisTab, startCasualMatch } from '@/stores/matches';
import { showFailure } from '@/stores/toast';

import { FinalScore } from './FinalScore';
import { GameList } from './GameList';
import { sideNotes } from './gameWording';
import { LeadChart } from './LeadChart';
import { lengthLabel } from './lengthLabel';
import { ResultSync } from './ResultSync';

const TWO_COLUMNS = 700;
const MARKS: Partial<Record<MatchStatus, string>> = { corrected: 'corrected by staff' };

function CasualChoices({ match }: { match: MatchFacts }): ReactElement {
  const mySeat = useMatch(match.id, (held) => held.mySeat);
  const rematch = useTask(() => {
    const id = startCasualMatch({
      setup: rematchSetup(match.setup),
      players: match.players.map(({ seat, name }) => ({
        seat,
        name,
        isMe: seat === mySeat,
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
  const clubScreen = useClubScreen();
  const twoColumns = width > height && width >= TWO_COLUMNS;
  // On a tablet the score is read from the far end, as it was during play.
  const fills = Math.min(width, height) >= sizes.tablet;
  const stacked = fills && height > width;
  const column = twoColumns ? Math.min(width, sizes.wide) / 2 : Math.min(width, sizes.column);
  const scoreBox = fills
    ? { width: width / (stacked ? 1 : 2) - 2, height: height * (stacked ? 0.28 : 0.4) }
    : { width: column / 2 - 32, height: height * 0.18 };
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
  // Staff freed its station or closed the night, but nobody ended the match.
  const mayPlayOn = status === 'abandoned' && !state.abandoned && role !== 'otherTab';
  const played = games.some((game) => game.winner || game.scoreA + game.scoreB > 0);
  const listed =
    played && (games.length > 1 || setup.sport === 'carrom' || rulesOf(setup).bestOf > 1);
  const gameList = listed && <GameList setup={setup} players={players} games={games} />;
  const finalScore = (
    <FinalScore
      players={players}
      score={headlineScore(setup, games)}
      notes={sideNotes(setup, players, games)}
      winner={winner}
      box={scoreBox}
      stacked={stacked}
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
      {fills && (
        <View style={{ width, alignSelf: 'center' }} className="-mt-4">
          {finalScore}
        </View>
      )}
      <TwoColumns of="cards" sideBySide={twoColumns}>
        <>
          {!fills && finalScore}
          <ResultSync match={match} />
          {mayPlayOn && (
            <View className="flex-row">
              <ScorerKey match={match} tone="light" grow />
            </View>
          )}
          {fills && gameList}
        </>
        <>
          {!fills && gameList}
          {status !== 'corrected' && <LeadChart setup={setup} state={state} players={players} />}
          {!clubScreen && (
            <Button
              variant="outline"
              icon="description"
              label="Match record"
              onPress={() => router.navigate(`/record/${id}`)}
            />
          )}
        </>
      </TwoColumns>
    </Screen>
  );
}

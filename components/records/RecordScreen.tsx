import {
  countedWinner,
  gameScores,
  gamesPlayed,
  headlineScore,
  matchTitle,
  ralliesOf,
  replay,
  winnerLabel,
  type MatchStatus,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, Section, TwoColumns } from '@/components/layout';
import { FinalScore } from '@/components/result/FinalScore';
import { GameList } from '@/components/result/GameList';
import { LeadChart } from '@/components/result/LeadChart';
import { Banner, Pill, QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import { useMatchRecord, type RecordView } from '@/hooks/records/useMatchRecord';
import { useIsStaff } from '@/hooks/club/useClubs';

import { ChangeList } from './ChangeList';
import { MatchDetails } from './MatchDetails';
import { RallyList } from './RallyList';
import { SideBySide } from './SideBySide';
import { StaffActions } from './StaffActions';
import { statusPill } from './wording';

/** Fits each half of the narrowest phone. */
const SCORE_BOX = { width: 130, height: 110 };

const NO_RESULT: Partial<Record<MatchStatus, string>> = {
  live: 'Still being played',
  abandoned: 'It counts in no standings or stats',
  void: 'It counts in no standings or stats',
};

function RecordBody({ record }: { record: RecordView }): ReactElement {
  const { match, changes = [], headToHead, unsynced, lostState } = record;
  const { id, setup, players, club, status, games } = match;
  const staff = useIsStaff(club?.id ?? null);
  const state = replay(setup, match.events);
  const rallies = ralliesOf(setup, state);
  const replaced = status === 'corrected' || changes.some(({ kind }) => kind === 'corrected');

  return (
    <TwoColumns>
      <>
        <FinalScore
          players={players}
          score={headlineScore(setup, games)}
          winner={countedWinner(match)}
          box={SCORE_BOX}
        />
        {unsynced && (
          <Banner
            tone="warning"
            icon="cloud-off"
            text="Not synced: this score is only on this device."
          />
        )}
        {lostState && status !== 'corrected' && (
          <Banner text={`Scored elsewhere. This device had ${gameScores(lostState)}.`} />
        )}
        {status === 'live' && (
          <Button label="Open the scoreboard" onPress={() => router.replace(`/match/${id}`)} />
        )}
        {club && staff && <StaffActions clubId={club.id} record={record} />}
        {(games.length > 1 || setup.sport === 'carrom') && (
          <Section title="Games">
            <GameList setup={setup} players={players} games={gamesPlayed(games)} />
          </Section>
        )}
        <ChangeList changes={changes} players={players} />
        <MatchDetails match={match} />
      </>
      <>
        {replaced && rallies.length > 0 && (
          <Banner text="The points that follow are as they were scored, before the correction." />
        )}
        <LeadChart setup={setup} state={state} players={players} />
        <SideBySide players={players} rallies={rallies} headToHead={headToHead} />
        <RallyList setup={setup} players={players} rallies={rallies} />
      </>
    </TwoColumns>
  );
}

export function RecordScreen({ matchId }: { matchId: string }): ReactElement {
  const query = useMatchRecord(matchId);
  const match = query.data?.match;
  const winner = match && countedWinner(match);
  const pill = match && statusPill(match);
  return (
    <Screen
      wide
      back="/history"
      testID="record"
      title={match ? matchTitle(match.players) : 'Match record'}
      subtitle={
        match &&
        (winner ? winnerLabel(match.setup, match.players, winner) : NO_RESULT[match.status])
      }
      right={pill && <Pill {...pill} />}
    >
      <QueryState query={query}>{(record) => <RecordBody record={record} />}</QueryState>
    </Screen>
  );
}

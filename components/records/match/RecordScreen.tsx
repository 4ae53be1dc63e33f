import {
  correctedState,
  countedWinner,
  hasScore,
  headlineScore,
  matchTitle,
  nightLabel,
  playersOfSide,
  ralliesOf,
  replay,
  scoreLine,
  scoreSheet,
  SIDES,
  winnerLabel,
  type MatchState,
  type MatchStatus,
  type SheetLine,
} from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Screen, Section, TwoColumns } from '@/components/layout';
import { FinalScore } from '@/components/result/FinalScore';
import { GameList } from '@/components/result/GameList';
import { sideNotes } from '@/components/result/gameWording';
import { LeadChart } from '@/components/result/LeadChart';
import { Banner, Pill, QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import { useIsStaff } from '@/hooks/club/useClubs';
import { openPlayer } from '@/hooks/players/actions';
import { openNight } from '@/hooks/records/navigation';
import { useMatchRecord, type RecordView } from '@/hooks/records/useMatchRecord';
import { useAccount } from '@/stores/account';

import { statusPill } from '../wording';
import { CasualActions } from './CasualActions';
import { ChangeList } from './ChangeList';
import { MatchDetails } from './MatchDetails';
import { RallyList } from './RallyList';
import { ScoreSheet } from './ScoreSheet';
import { SideBySide } from './SideBySide';
import { StaffActions } from './StaffActions';

/** Fits each half of the narrowest phone. */
const SCORE_BOX = { width: 130, height: 110 };

const NO_RESULT: Partial<Record<MatchStatus, string>> = {
  live: 'Still being played',
  abandoned: 'It counts in no standings or stats',
  void: 'It counts in no standings or stats',
};

/** A correction holds no breaks, so each board keeps the one that it was scored with. */
function sheetOf(
  { setup, logSetup = setup, correction }: RecordView['match'],
  state: MatchState,
): SheetLine[] {
  const scored = scoreSheet(logSetup, state);
  if (!correction) return scored;
  return scoreSheet(setup, correctedState(correction)).map((line) => {
    const asScored = scored.find(({ set, board }) => set === line.set && board === line.board);
    return { ...line, breaker: line.breaker && (asScored?.breaker ?? null) };
  });
}

function Actions({ record }: { record: RecordView }): ReactElement {
  const { id, club, status, scorer } = record.match;
  const staff = useIsStaff(club?.id ?? null);
  const isScorer = useAccount((account) => account.user?.id === scorer?.userId);
  const mayPlayOn = status === 'abandoned' && (!club || staff || isScorer);
  return (
    <>
      {(status === 'live' || mayPlayOn || record.refusal !== null) && (
        <Button label="Open the scoreboard" onPress={() => router.replace(`/match/${id}`)} />
      )}
      {club ? (
        staff && <StaffActions club={club} record={record} />
      ) : (
        <CasualActions record={record} />
      )}
    </>
  );
}

function Links({ record: { match, night } }: { record: RecordView }): ReactElement | null {
  const { club, players } = match;
  if (!club || !night) return null;
  return (
    <>
      <View className="flex-row">
        {SIDES.map((side) => (
          <View key={side} className="flex-1">
            {playersOfSide(players, side).map(({ seat, playerId, name }) => (
              <Button
                key={seat}
                variant="text"
                icon="person"
                label={name}
                aria-label={`${name}'s page`}
                onPress={() => playerId && openPlayer(club.id, playerId)}
              />
            ))}
          </View>
        ))}
      </View>
      <Row
        chevron
        icon="event"
        title={nightLabel(night.date)}
        subtitle={night.clubName}
        onPress={() => openNight(club.id, club.sessionId, { sport: match.setup.sport })}
      />
    </>
  );
}

function RecordBody({ record }: { record: RecordView }): ReactElement {
  const { match, changes = [], headToHead, unsynced, refusal, lostState } = record;
  const { setup, logSetup = setup, players, games, correction } = match;
  const state = replay(logSetup, match.events);
  const rallies = ralliesOf(logSetup, state);

  return (
    <TwoColumns>
      <>
        {hasScore(games) ? (
          <FinalScore
            players={players}
            score={headlineScore(setup, games)}
            winner={countedWinner(match)}
            notes={sideNotes(setup, players, games)}
            box={SCORE_BOX}
          />
        ) : (
          <Banner text={scoreLine(setup, games)} />
        )}
        {unsynced && (
          <Banner
            tone="warning"
            icon="cloud-off"
            text={`Not synced: ${refusal ?? 'this score is only on this device.'}`}
          />
        )}
        {lostState && !correction && (
          <Banner
            text={`Scored elsewhere. This device had ${scoreLine(logSetup, lostState.games)}.`}
          />
        )}
        <Links record={record} />
        <Actions record={record} />
        {setup.sport === 'carrom' && hasScore(games) && (
          <ScoreSheet setup={setup} players={players} lines={sheetOf(match, state)} />
        )}
        {setup.sport === 'tt' && games.length > 1 && (
          <Section title="Games">
            <GameList setup={setup} players={players} games={games} />
          </Section>
        )}
        <ChangeList changes={changes} players={players} />
      </>
      <>
        <MatchDetails match={match} />
        {correction && rallies.length > 0 && (
          <Banner text="The points that follow are as they were scored, before the correction." />
        )}
        <LeadChart setup={logSetup} state={state} players={players} />
        <SideBySide players={players} rallies={rallies} headToHead={headToHead} />
        <RallyList setup={logSetup} players={players} rallies={rallies} />
      </>
    </TwoColumns>
  );
}

export function RecordScreen({ matchId }: { matchId: string }): ReactElement {
  const query = useMatchRecord(matchId);
  const signedIn = useAccount((account) => account.user !== null);
  const match = query.data?.match;
  const winner = match && countedWinner(match);
  const pill = match && statusPill(match);
  return (
    <Screen
      wide
      back={signedIn ? '/history' : '/'}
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

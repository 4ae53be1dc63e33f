import { isPointByPoint } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout';
import { MatchResult } from '@/components/result/MatchResult';
import { EmptyState, Spinner } from '@/components/shared';
import { Button } from '@/components/ui';
import { play } from '@/hooks/scoreboard/play';
import { useScoreboardKeys } from '@/hooks/scoreboard/useScoreboardKeys';
import { useLandscapeLock } from '@/hooks/scoreboard/useLandscapeLock';
import { useMatchFacts, type MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useOpenMatch } from '@/hooks/device/useOpenMatch';
import { useStayAwake } from '@/hooks/scoreboard/useStayAwake';
import { messageOf } from '@/hooks/shared/useTask';

import { Scoreboard } from './Scoreboard';
import { ScoreCall } from './ScoreCall';
import { useIsTablet } from './frame/useScoreboardLayout';

function OpenMatch({ match, focused }: { match: MatchFacts; focused: boolean }): ReactElement {
  const tablet = useIsTablet();
  useStayAwake(focused);
  useLandscapeLock(focused && tablet && match.setup.sport === 'tt');
  useScoreboardKeys(
    focused && match.role === 'scorer' && isPointByPoint(match.setup)
      ? { undo: () => play(match.id, { type: 'undo' }) }
      : {},
  );
  return (
    <View style={{ flex: 1 }}>
      {match.over ? <MatchResult match={match} /> : <Scoreboard match={match} focused={focused} />}
      {focused && <ScoreCall match={match} />}
    </View>
  );
}

interface MatchScreenProps {
  matchId: string;
  /** False while another screen lies on top. */
  focused: boolean;
}

/** A match's scoreboard while it is played, and its result afterwards. */
export function MatchScreen({ matchId, focused }: MatchScreenProps): ReactElement {
  const { phase, error, retry } = useOpenMatch(matchId, { board: true });
  const match = useMatchFacts(matchId);
  if (match && phase === 'ready') return <OpenMatch match={match} focused={focused} />;
  return (
    <Screen back title="Match">
      {phase === 'loading' && <Spinner />}
      {phase === 'error' && (
        <EmptyState icon="cloud-off" title="Could not load this match" message={messageOf(error)}>
          <Button variant="outline" label="Try again" onPress={retry} />
        </EmptyState>
      )}
      {(phase === 'missing' || phase === 'ready') && (
        <EmptyState
          icon="search-off"
          title="Match not found"
          message={error?.message ?? 'It may have been cancelled, or belong to another account.'}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { swapEnds, useFirstSide } from '@/hooks/scoreboard/useEnds';
import { useScoringKeys } from '@/hooks/scoreboard/useScoringKeys';

import { BarKey } from '../frame/BarKey';
import { ScoreboardFrame, type FrameProps } from '../frame/ScoreboardFrame';
import { NET } from '../frame/scoreboardLayout';
import { Halves } from '../Half';
import { NetCall } from './NetCall';
import { ScoreHalf } from '../ScoreHalf';
import { ScorerKey } from '../frame/ScorerKey';

/** Player mode: each half is one large button. */
export function TableTennisScoreboard(frame: FrameProps): ReactElement {
  const { match, layout, focused } = frame;
  const { sideBySide, callSize } = layout;
  const first = useFirstSide(match.id);
  useScoringKeys(match.id, first, focused && match.role === 'scorer');

  const scorerKey = <ScorerKey match={match} />;
  const endsKey = (
    <BarKey
      label="Ends"
      icon={sideBySide ? 'swap-horiz' : 'swap-vert'}
      onPress={() => swapEnds(match.id)}
    />
  );
  return (
    <ScoreboardFrame {...frame} first={first} keys={sideBySide ? [scorerKey, endsKey] : undefined}>
      <Halves sideBySide={sideBySide} first={first}>
        <ScoreHalf match={match} layout={layout} side="A" />
        {!sideBySide && (
          <View style={styles.net}>
            {scorerKey}
            <NetCall matchId={match.id} size={Math.min(callSize, 30)} />
            {endsKey}
          </View>
        )}
        <ScoreHalf match={match} layout={layout} side="B" />
      </Halves>
      {sideBySide && (
        <View style={[styles.overNet, { bottom: callSize * 0.35 }]}>
          <NetCall matchId={match.id} size={Math.round(callSize * 0.9)} />
        </View>
      )}
    </ScoreboardFrame>
  );
}

const styles = StyleSheet.create({
  net: {
    height: NET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: 8,
  },
  overNet: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});

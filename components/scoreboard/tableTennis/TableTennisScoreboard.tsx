import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { swapEnds, useFirstSide } from '@/hooks/scoreboard/useEnds';
import { useScoringKeys } from '@/hooks/scoreboard/useScoringKeys';

import { BarKey } from '../frame/BarKey';
import { ScoreboardFrame, type FrameProps } from '../frame/ScoreboardFrame';
import { halfZones, hasLongNames, NET } from '../frame/scoreboardLayout';
import { Half, Halves, type SideProps } from '../Half';
import { HalfCall } from './HalfCall';
import { NameTags } from './NameTags';
import { NetCall } from './NetCall';
import { Score } from '../Score';
import { ScorerKey } from '../frame/ScorerKey';

function PlayerHalf(props: SideProps): ReactElement {
  const { match, layout, side } = props;
  const longNames = hasLongNames(match.players);
  const zones = useMemo(() => halfZones(layout, longNames), [layout, longNames]);
  return (
    <Half {...props} scores={match.role === 'scorer'}>
      <NameTags {...props} zone={zones.names} />
      <Score matchId={match.id} side={side} box={zones.score} />
      <HalfCall {...props} height={zones.foot} />
    </Half>
  );
}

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
        <PlayerHalf match={match} layout={layout} side="A" />
        {!sideBySide && (
          <View style={styles.net}>
            {scorerKey}
            <NetCall matchId={match.id} size={Math.min(callSize, 30)} />
            {endsKey}
          </View>
        )}
        <PlayerHalf match={match} layout={layout} side="B" />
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

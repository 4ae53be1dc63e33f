import { progressLabel, rulesOf, type Side } from '@club-scoreboard/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UpNextKey } from '@/components/clubScreens/UpNextKey';
import { colors } from '@/constants/theme';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useFullScreen } from '@/hooks/scoreboard/useFullScreen';
import { useMatch } from '@/hooks/device/useMatch';
import { useClubScreen } from '@/stores/clubScreen';

import { SetClock } from '../carrom/SetClock';
import { BarIcon } from './BarKey';
import { BAR } from './scoreboardLayout';
import { ScoreboardMenu } from './ScoreboardMenu';
import { ScoreboardText } from '../text/ScoreboardText';
import { FingerSurface } from '../touch/FingerSurface';
import type { ScoreboardProps } from '../Half';
import { MatchSwitcher } from './MatchSwitcher';
import { leaveMatch, placeLabel } from './place';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { SyncKey } from '../syncStatus/SyncKey';
import { useIsTablet } from './useScoreboardLayout';

export interface FrameProps extends ScoreboardProps {
  focused: boolean;
  switcher: boolean;
}

interface TitleProps {
  match: MatchFacts;
  first: Side;
  /** There is room for one large line. */
  roomy: boolean;
}

function Title({ match, first, roomy }: TitleProps): ReactElement {
  const progress = useMatch(match.id, ({ setup, state }) => progressLabel(setup, state, first));
  const size = roomy ? 22 : 17;
  const minor = Boolean(progress) && !roomy;
  return (
    <View style={[styles.title, roomy && styles.oneLine]}>
      <ScoreboardText
        role="heading"
        aria-level={1}
        size={minor ? 13 : size}
        growth={1.2}
        color={progress ? colors.hall.muted : colors.surface}
        numberOfLines={minor ? 1 : 2}
      >
        {/* The progress gives the number of games. */}
        {placeLabel({ ...match, setup: { ...match.setup, bestOf: 1 } })}
      </ScoreboardText>
      {progress ? (
        <ScoreboardText testID="progress" size={size} growth={1.2}>
          {progress}
        </ScoreboardText>
      ) : null}
    </View>
  );
}

function FullScreenKey(): ReactElement | null {
  const { available, on, toggle } = useFullScreen();
  if (!available) return null;
  return (
    <BarIcon
      icon={on ? 'fullscreen-exit' : 'fullscreen'}
      label={on ? 'Exit full screen' : 'Full screen'}
      onPress={toggle}
    />
  );
}

interface ScoreboardFrameProps extends FrameProps {
  /** The side whose score the title gives first. */
  first?: Side;
  /** Keys for the bar's left and right. With keys, the bar is at the bottom, under the thumbs. */
  keys?: [ReactNode, ReactNode?];
  children: ReactNode;
}

/** What every scoreboard shares: its bar, its banner and the way to this device's other matches. */
export function ScoreboardFrame({
  match,
  layout,
  focused,
  switcher,
  first = 'A',
  keys,
  children,
}: ScoreboardFrameProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const tablet = useIsTablet();
  const clubScreen = useClubScreen();
  const { landscape } = layout;
  const timed = rulesOf(match.setup).minutes !== null;
  return (
    <FingerSurface
      role="main"
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        keys && styles.barBelow,
      ]}
    >
      {focused && <StatusBar style="light" hidden={tablet} />}
      <View style={styles.bar}>
        {!clubScreen && (
          <BarIcon icon="arrow-back" label="Back" onPress={() => leaveMatch(match)} />
        )}
        {keys?.[0]}
        <Title
          match={match}
          first={first}
          roomy={landscape && !switcher && !timed && !clubScreen && layout.half.width > 540}
        />
        {switcher && landscape && <MatchSwitcher matchId={match.id} />}
        {timed && landscape && <SetClock match={match} />}
        {keys?.[1]}
        <UpNextKey />
        {tablet && <FullScreenKey />}
        <SyncKey match={match} />
        <ScoreboardMenu match={match} />
      </View>
      {switcher && !landscape && (
        <View style={styles.bar}>
          <MatchSwitcher matchId={match.id} />
        </View>
      )}
      {timed && !landscape && (
        <View style={styles.bar}>
          <SetClock grow match={match} />
        </View>
      )}
      <View style={styles.body}>
        {children}
        <SyncBanner match={match} layout={layout} />
      </View>
    </FingerSurface>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.hall.DEFAULT },
  barBelow: { flexDirection: 'column-reverse' },
  bar: { height: BAR, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  title: { flex: 1, paddingHorizontal: 8 },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 20 },
  body: { flex: 1 },
});

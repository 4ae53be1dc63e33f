import { formatLabel, progressLabel, SPORT_LABELS, type Side } from '@club-scoreboard/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { MatchFacts } from '@/hooks/board/useMatchFacts';
import { goBack } from '@/hooks/goBack';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useMatch } from '@/hooks/useMatch';

import { BarIcon } from './BarKey';
import { BAR } from './boardLayout';
import { BoardMenu } from './BoardMenu';
import { BoardText } from './BoardText';
import type { BoardProps } from './Half';
import { MatchSwitcher } from './MatchSwitcher';
import { SyncBanner, SyncKey } from './SyncStatus';
import { useIsTablet } from './useBoardLayout';

export interface FrameProps extends BoardProps {
  focused: boolean;
  switcher: boolean;
}

export function placeLabel({ club, setup }: MatchFacts): string {
  return `${club?.stationLabel ?? SPORT_LABELS[setup.sport]} · ${formatLabel(setup)}`;
}

export function leaveMatch({ club }: MatchFacts): void {
  goBack(club ? '/club' : '/');
}

function Title({ match, first }: { match: MatchFacts; first: Side }): ReactElement {
  const progress = useMatch(match.id, ({ setup, state }) => progressLabel(setup, state, first));
  return (
    <View style={styles.title}>
      <BoardText
        role="heading"
        aria-level={1}
        size={progress ? 14 : 17}
        growth={1.2}
        color={progress ? colors.hall.muted : colors.surface}
        numberOfLines={progress ? 1 : 2}
      >
        {placeLabel(match)}
      </BoardText>
      {progress ? (
        <BoardText testID="progress" size={17} growth={1.2}>
          {progress}
        </BoardText>
      ) : null}
    </View>
  );
}

function FullScreenKey(): ReactElement | null {
  const { available, on, toggle } = useFullScreen();
  if (!available) return null;
  return (
    <BarIcon onPress={toggle}>
      <Icon
        name={on ? 'fullscreen-exit' : 'fullscreen'}
        label={on ? 'Exit full screen' : 'Full screen'}
        color={colors.surface}
      />
    </BarIcon>
  );
}

interface BoardFrameProps extends FrameProps {
  /** The side whose score the title gives first. */
  first?: Side;
  /** Keys for the bar's left and right. With keys, the bar is at the bottom, under the thumbs. */
  keys?: [ReactNode, ReactNode?];
  children: ReactNode;
}

/** What every board shares: its bar, its banner and the way to this device's other matches. */
export function BoardFrame({
  match,
  layout,
  focused,
  switcher,
  first = 'A',
  keys,
  children,
}: BoardFrameProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const tablet = useIsTablet();
  const { sideBySide } = layout;
  return (
    <View
      role="main"
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        keys && styles.barBelow,
      ]}
    >
      {focused && <StatusBar style="light" hidden={tablet} />}
      <View style={styles.bar}>
        <BarIcon onPress={() => leaveMatch(match)}>
          <Icon name="arrow-back" label="Back" color={colors.surface} />
        </BarIcon>
        {keys?.[0]}
        <Title match={match} first={first} />
        {switcher && sideBySide && <MatchSwitcher matchId={match.id} />}
        {keys?.[1]}
        {tablet && <FullScreenKey />}
        <SyncKey match={match} />
        <BoardMenu match={match} />
      </View>
      {switcher && !sideBySide && (
        <View style={styles.bar}>
          <MatchSwitcher matchId={match.id} />
        </View>
      )}
      <View style={styles.body}>
        {children}
        <SyncBanner match={match} layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.hall.DEFAULT },
  barBelow: { flexDirection: 'column-reverse' },
  bar: { height: BAR, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  title: { flex: 1, paddingHorizontal: 8 },
  body: { flex: 1 },
});

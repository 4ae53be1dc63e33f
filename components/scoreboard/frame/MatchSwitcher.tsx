import { boardScore, matchTitle } from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { NameText } from '@/components/shared';
import { Pressable } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';
import { useMatch } from '@/hooks/device/useMatch';

import { ScoreboardText } from '../text/ScoreboardText';

function MatchChip({ id, current }: { id: string; current: boolean }): ReactElement | null {
  const chip = useMatch(id, ({ club, players, setup, state }) => {
    const { A, B } = boardScore(setup, state);
    return { name: club?.stationLabel ?? matchTitle(players), score: current ? null : `${A}–${B}` };
  });
  if (!chip) return null;
  const ink = current ? colors.hall.DEFAULT : colors.surface;
  return (
    <Pressable
      role="button"
      aria-current={current}
      aria-label={current ? `${chip.name}, shown` : `Switch to ${chip.name}, ${chip.score}`}
      onPress={() => current || router.replace(`/match/${id}`)}
      className={`h-[48px] w-[64px] max-w-[180px] grow items-center justify-center rounded-[10px] px-[4px] ${current ? 'bg-hall-accent' : 'bg-hall-key active:bg-muted'}`}
    >
      <NameText
        name={chip.name}
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={{ color: ink, fontSize: 14, lineHeight: 18, maxWidth: '100%' }}
      />
      {chip.score && (
        <ScoreboardText size={13} growth={1.2} color={colors.hall.accent}>
          {chip.score}
        </ScoreboardText>
      )}
    </Pressable>
  );
}

/** The matches that this device scores, each one tap away and always in the same place. */
export function MatchSwitcher({ matchId }: { matchId: string }): ReactElement {
  const ids = useDeviceMatchIds('unfinished');
  return (
    <ScrollView
      horizontal
      testID="match-switcher"
      showsHorizontalScrollIndicator={false}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: 6 }}
    >
      {[...ids].reverse().map((id) => (
        <MatchChip key={id} id={id} current={id === matchId} />
      ))}
    </ScrollView>
  );
}

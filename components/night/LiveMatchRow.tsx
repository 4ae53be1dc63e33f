import { liveProgress, matchTitle, shownScore } from '@club-scoreboard/core';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { Menu, Pill, type PillTone } from '@/components/shared';
import { IconButton, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { openScoreboard } from '@/hooks/night/navigation';
import { useLiveMatch, type LiveMatch } from '@/hooks/night/useLiveMatch';

import { useReleaseActions } from './useReleaseActions';

function pillOf(match: LiveMatch): { label: string; tone: PillTone } {
  if (match.status === 'abandoned') return { label: 'Abandoned', tone: 'neutral' };
  if (match.status !== 'live') return { label: 'Finished', tone: 'neutral' };
  if (!match.scorer) return { label: 'Needs a scorer', tone: 'warning' };
  return { label: match.scoredHere ? 'You score' : 'Live', tone: 'live' };
}

interface LiveMatchRowProps {
  clubId: string;
  staff: boolean;
  matchId: string;
  label: string;
}

export const LiveMatchRow = memo(function LiveMatchRow({
  clubId,
  staff,
  matchId,
  label,
}: LiveMatchRowProps): ReactElement | null {
  const match = useLiveMatch(clubId, matchId);
  if (!match) return null;
  const { A, B } = shownScore(match.setup, match.score);
  const stage = liveProgress(match.setup, match.score);

  return (
    <Row
      whole
      testID={`station-${label}`}
      title={label}
      subtitle={[matchTitle(match.players), stage].filter(Boolean).join('\n')}
      onPress={() => openScoreboard(matchId)}
      trailing={
        <View className={`items-end gap-0.5 ${staff ? '-mr-4' : ''}`}>
          <Text variant="score" className="text-2xl leading-7" maxFontSizeMultiplier={1.4}>
            {A}–{B}
          </Text>
          <Pill {...pillOf(match)} />
        </View>
      }
      actions={staff && <StationMenu match={match} label={label} />}
    />
  );
});

interface StationMenuProps {
  match: LiveMatch;
  label: string;
}

function StationMenu({ match, label }: StationMenuProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { points, games } = match.score;
  const { items, dialogs } = useReleaseActions({
    match,
    started: points.A + points.B + games.A + games.B > 0,
    staff: true,
    scoredHere: match.scoredHere,
  });
  return (
    <>
      <IconButton
        icon="more-vert"
        label={`Options for ${label}`}
        color={colors.muted}
        className="-mr-2"
        onPress={() => setOpen(true)}
      />
      <Menu
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        items={[
          ...items,
          {
            label: 'Open the scoreboard',
            icon: 'scoreboard',
            hint: match.scorer ? `${match.scorer.name} keeps the score` : undefined,
            onPress: () => openScoreboard(match.id),
          },
        ]}
      />
      {dialogs}
    </>
  );
}

import { rulesOf, setIsUntouched } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useStationActions } from '@/components/night/useStationActions';
import { SERVE_ICONS } from '@/components/setup';
import { ConfirmDialog, Menu } from '@/components/shared';
import { callsScore } from '@/hooks/scoreboard/useSpeech';
import { playOrThrow } from '@/hooks/scoreboard/play';
import { swapEnds } from '@/hooks/scoreboard/useEnds';
import { useFullScreen } from '@/hooks/scoreboard/useFullScreen';
import type { MatchDialogProps, MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useClubScreen } from '@/stores/clubScreen';
import { getMatch } from '@/stores/matches';

import { FinalScoreDialog } from '../carrom/FinalScoreDialog';
import { TIME_UP, TimeUpDialog } from '../carrom/TimeUp';
import { BarIcon } from './BarKey';
import { RetireDialog } from './RetireDialog';
import { serveCorrectionLabel, ServeDialog } from './ServeDialog';

function AbandonDialog({ match, onClose }: MatchDialogProps): ReactElement {
  return (
    <ConfirmDialog
      open
      danger
      title="Abandon this match?"
      message="Nobody wins. The score stays in the record, and counts in no stats."
      confirmLabel="Abandon"
      onConfirm={() => playOrThrow(match.id, { type: 'abandon' })}
      onClose={onClose}
    />
  );
}

const DIALOGS = {
  serve: ServeDialog,
  time: TimeUpDialog,
  final: FinalScoreDialog,
  retire: RetireDialog,
  abandon: AbandonDialog,
};

export function ScoreboardMenu({ match }: { match: MatchFacts }): ReactElement {
  const { id, setup } = match;
  const [open, setOpen] = useState<'menu' | keyof typeof DIALOGS | null>(null);
  const close = (): void => setOpen(null);
  const station = useStationActions(id);
  const fullScreen = useFullScreen();
  const calling = callsScore.useValue();
  const clubScreen = useClubScreen();
  const scoring = match.role === 'scorer';
  // Read when the menu opens, so that no point redraws it.
  const pointsGame = scoring && rulesOf(setup).addsUp && getMatch(id)?.state;
  const OpenDialog = open && open !== 'menu' && DIALOGS[open];

  return (
    <>
      <BarIcon icon="more-vert" label="Match menu" onPress={() => setOpen('menu')} />
      <Menu
        open={open === 'menu'}
        title="This match"
        onClose={close}
        items={[
          scoring &&
            setup.mode !== 'quick' && {
              label: serveCorrectionLabel(setup),
              icon: SERVE_ICONS[setup.sport],
              onPress: () => setOpen('serve'),
            },
          pointsGame &&
            !pointsGame.timeUp && { label: TIME_UP, icon: 'timer', onPress: () => setOpen('time') },
          pointsGame &&
            setup.mode === 'advance' &&
            setIsUntouched(setup, pointsGame) && {
              label: 'Final score alone',
              icon: 'edit',
              onPress: () => setOpen('final'),
            },
          setup.mode === 'advance' && {
            label: 'Swap the halves',
            icon: 'swap-horiz',
            onPress: () => swapEnds(id),
          },
          {
            label: calling ? 'Stop calling the score' : 'Call the score',
            icon: calling ? 'volume-off' : 'volume-up',
            onPress: () => callsScore.set(!calling),
          },
          fullScreen.available && {
            label: fullScreen.on ? 'Exit full screen' : 'Full screen',
            icon: 'fullscreen',
            onPress: fullScreen.toggle,
          },
          !clubScreen && {
            label: 'Match record',
            icon: 'description',
            onPress: () => router.push(`/record/${id}`),
          },
          ...station.items,
          scoring && {
            label: 'Retire or walkover',
            icon: 'directions-walk',
            onPress: () => setOpen('retire'),
          },
          scoring && {
            label: 'Abandon match',
            icon: 'flag',
            danger: true,
            onPress: () => setOpen('abandon'),
          },
        ]}
      />
      {OpenDialog && <OpenDialog match={match} onClose={close} />}
      {station.dialogs}
    </>
  );
}

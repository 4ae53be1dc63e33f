import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useStationActions } from '@/components/night/useStationActions';
import { ConfirmDialog, Menu } from '@/components/shared';
import { playOrThrow } from '@/hooks/scoreboard/play';
import { swapEnds } from '@/hooks/scoreboard/useEnds';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useFullScreen } from '@/hooks/scoreboard/useFullScreen';

import { BarIcon } from './BarKey';
import { ServeDialog } from './ServeDialog';
import { useGuardOnClose } from '../touch/TapGuard';

export function ScoreboardMenu({ match }: { match: MatchFacts }): ReactElement {
  const { id, setup } = match;
  const [open, setOpen] = useState<'menu' | 'serve' | 'abandon' | null>(null);
  const close = (): void => setOpen(null);
  const station = useStationActions(id);
  const fullScreen = useFullScreen();
  useGuardOnClose(open !== null);
  const scoring = match.role === 'scorer';

  return (
    <>
      <BarIcon icon="more-vert" label="Match menu" onPress={() => setOpen('menu')} />
      <Menu
        open={open === 'menu'}
        title="This match"
        onClose={close}
        items={[
          scoring &&
            setup.mode === 'player' && {
              label: 'Correct the serve',
              icon: 'sports-tennis',
              onPress: () => setOpen('serve'),
            },
          setup.mode === 'advance' && {
            label: 'Swap the halves',
            icon: 'swap-horiz',
            onPress: () => swapEnds(id),
          },
          fullScreen.available && {
            label: fullScreen.on ? 'Exit full screen' : 'Full screen',
            icon: 'fullscreen',
            onPress: fullScreen.toggle,
          },
          {
            label: 'Match record',
            icon: 'description',
            onPress: () => router.push(`/record/${id}`),
          },
          ...station.items,
          scoring && {
            label: 'Abandon match',
            icon: 'flag',
            danger: true,
            onPress: () => setOpen('abandon'),
          },
        ]}
      />
      {open === 'serve' && <ServeDialog match={match} onClose={close} />}
      <ConfirmDialog
        danger
        open={open === 'abandon'}
        title="Abandon this match?"
        message="The score stays in the record, and counts in no stats."
        confirmLabel="Abandon"
        onConfirm={() => playOrThrow(id, { type: 'abandon' })}
        onClose={close}
      />
      {station.dialogs}
    </>
  );
}

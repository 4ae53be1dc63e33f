import { useState, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatchLater } from '@/hooks/device/useMatch';

import { BarIcon } from '../frame/BarKey';
import { SyncDialog } from './SyncDialog';
import { TONES, useSyncLook } from './syncLooks';

function SyncIcon({
  matchId,
  onPress,
}: {
  matchId: string;
  onPress: () => void;
}): ReactElement | null {
  const look = useMatchLater(matchId, useSyncLook(matchId));
  if (!look) return null;
  const color = look.tone ? TONES[look.tone].ground : colors.surface;
  return <BarIcon icon={look.icon} label={look.label} color={color} onPress={onPress} />;
}

/** Always says whether the score has synced, and explains on a tap. */
export function SyncKey({ match }: { match: MatchFacts }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SyncIcon matchId={match.id} onPress={() => setOpen(true)} />
      {open && <SyncDialog match={match} onClose={() => setOpen(false)} />}
    </>
  );
}

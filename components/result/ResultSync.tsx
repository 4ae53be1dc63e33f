import { useState, type ReactElement } from 'react';

import { SyncDialog } from '@/components/scoreboard/syncStatus/SyncDialog';
import { lostScore, useSyncLook } from '@/components/scoreboard/syncStatus/syncLooks';
import { Banner } from '@/components/shared';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMatch } from '@/hooks/device/useMatch';

/** Whether the result has reached the server. It is always there, so nothing below it moves. */
export function ResultSync({ match }: { match: MatchFacts }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const held = useMatch(match.id, (whole) => whole);
  const lookOf = useSyncLook(match.id);
  if (!held || held.role === 'watcher' || held.role === 'open') return null;

  const { icon, label, tone } = lookOf(held);
  const saved = held.club ? 'Saved to the club' : 'Saved to your account';
  const lost = lostScore(held);
  return (
    <>
      <Banner
        icon={icon}
        tone={tone}
        text={held.sync === 'synced' ? saved : lost ? `${label}. ${lost}.` : label}
        action={
          held.sync === 'refused' ? { label: 'See why', onPress: () => setOpen(true) } : undefined
        }
      />
      {open && <SyncDialog match={match} onClose={() => setOpen(false)} />}
    </>
  );
}

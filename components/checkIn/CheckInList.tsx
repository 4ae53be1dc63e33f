import type { Player } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { AddPlayersDialog } from '@/components/players/AddPlayersDialog';
import { PeopleChips, QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import { useCheckInList } from '@/hooks/night/useCheckInList';
import type { Night } from '@/hooks/night/useNight';
import { usePlayers } from '@/hooks/players/usePlayers';

/** The club's names. A tap checks one in, or out again. */
export function CheckInList({ night }: { night: Night }): ReactElement {
  return (
    <QueryState query={usePlayers(night.club.id)}>
      {(players) => <Names night={night} players={players} />}
    </QueryState>
  );
}

function Names({ night, players }: { night: Night; players: Player[] }): ReactElement {
  const { names, here, missingFromLastTime, toggle, checkInAll } = useCheckInList(night, players);
  const [adding, setAdding] = useState(false);
  return (
    <>
      {missingFromLastTime && (
        <Button
          needsConnection
          icon="history"
          label="Same as last time"
          disabled={missingFromLastTime.length === 0}
          onPress={() => checkInAll(missingFromLastTime)}
        />
      )}
      <PeopleChips keepOrder candidates={names} picked={here} onToggle={toggle} />
      <Button
        needsConnection
        variant="text"
        icon="group-add"
        label="Add players"
        onPress={() => setAdding(true)}
      />
      {adding && (
        <AddPlayersDialog
          clubId={night.club.id}
          onAdded={checkInAll}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

import { entrantName, GROUP_LIMITS, isHere, type Entrant, type Group } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog, Menu } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { addEntrant, deleteGroup, setWithdrawn } from '@/hooks/groups/actions';
import { useNight } from '@/hooks/night/useNight';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { EntrantPicker, inTeams } from './EntrantPicker';

/** What staff can change about a round robin. */
export function GroupMenu({ clubId, group }: { clubId: string; group: Group }): ReactElement {
  const [open, setOpen] = useState<'menu' | 'add' | 'withdraw' | 'delete' | null>(null);
  const [picked, setPicked] = useState<string[]>([]);
  const close = (): void => {
    setOpen(null);
    setPicked([]);
  };
  const ids = { clubId, groupId: group.id };
  const { teamSize } = group.setup;
  const night = useNight(clubId).data;
  const entered = group.table.flatMap(({ players }) => players.map(({ playerId }) => playerId));
  const hasRoom =
    night?.session?.id === group.sessionId && group.table.length < GROUP_LIMITS.mostEntrants;
  const toggleWithdrawn = useTask(
    ({ id, withdrawn }: Entrant) => setWithdrawn(ids, id, !withdrawn),
    showFailure,
  );
  const addPicked = async (): Promise<void> => {
    if (picked.length === 0) throw new Error('Choose who to add');
    for (const team of inTeams(picked, teamSize)) await addEntrant(ids, team);
  };

  return (
    <>
      <IconButton icon="more-vert" label={`Manage ${group.name}`} onPress={() => setOpen('menu')} />
      <Menu
        open={open === 'menu'}
        title={group.name}
        onClose={close}
        items={[
          hasRoom && {
            label: 'Add a late arrival',
            icon: 'person-add',
            needsConnection: true,
            onPress: () => setOpen('add'),
          },
          {
            label: 'Withdraw or bring back',
            icon: 'person-remove',
            needsConnection: true,
            onPress: () => setOpen('withdraw'),
          },
          {
            label: 'Delete',
            icon: 'delete',
            danger: true,
            needsConnection: true,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      <ConfirmDialog
        open={open === 'add'}
        needsConnection
        title="Add a late arrival"
        confirmLabel="Add"
        onConfirm={addPicked}
        onClose={close}
      >
        <EntrantPicker
          people={
            night?.people.filter((one) => isHere(one) && !entered.includes(one.playerId)) ?? []
          }
          teamSize={teamSize}
          picked={picked}
          onChange={setPicked}
        />
      </ConfirmDialog>
      <Menu
        open={open === 'withdraw'}
        title="Withdraw or bring back"
        onClose={close}
        items={group.table.map((row) => ({
          label: `${row.withdrawn ? 'Bring back' : 'Withdraw'} ${entrantName(row)}`,
          icon: row.withdrawn ? 'undo' : 'person-remove',
          onPress: () => toggleWithdrawn.run(row),
        }))}
      />
      <ConfirmDialog
        open={open === 'delete'}
        danger
        needsConnection
        title="Delete this round robin?"
        message="Its grid and table go. Its matches stay in the record and the stats."
        confirmLabel="Delete"
        onConfirm={() => deleteGroup(ids)}
        onClose={close}
      />
    </>
  );
}

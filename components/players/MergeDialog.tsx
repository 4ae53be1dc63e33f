import { keptInMerge, type Player } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog, QueryState } from '@/components/shared';
import { Text } from '@/components/ui';
import { mergePlayer } from '@/hooks/players/actions';
import { usePlayers } from '@/hooks/players/usePlayers';
import { showToast } from '@/stores/toast';

import { SamePersonPicker } from './SamePersonPicker';

interface MergeDialogProps {
  clubId: string;
  player: Player;
  /** Offers only members. */
  attaching: boolean;
  onClose: () => void;
}

export function MergeDialog({
  clubId,
  player,
  attaching,
  onClose,
}: MergeDialogProps): ReactElement {
  const players = usePlayers(clubId);
  const [otherId, setOtherId] = useState<string | null>(null);
  const other = players.data?.find(({ playerId }) => playerId === otherId);
  const isCandidate = ({ playerId, userId, archived }: Player): boolean =>
    attaching
      ? userId !== null && !archived
      : playerId !== player.playerId && !(userId && player.userId);

  const merge = async (): Promise<void> => {
    if (!otherId) throw new Error('Choose a name first');
    const kept = await mergePlayer(clubId, player.playerId, otherId);
    showToast(`${kept.name} now has the results of both`);
  };

  return (
    <ConfirmDialog
      open
      needsConnection
      title={attaching ? `Which member is ${player.name}?` : `Who else is ${player.name}?`}
      message="Their results add up under one name. You can undo this at any time."
      confirmLabel={attaching ? 'Attach' : 'Merge'}
      onConfirm={merge}
      onClose={onClose}
    >
      <QueryState query={players}>
        {(all) => (
          <SamePersonPicker
            name={player.name}
            candidates={all.filter(isCandidate)}
            value={otherId}
            onChange={setOtherId}
          />
        )}
      </QueryState>
      <Text variant="label">Name to keep: {other ? keptInMerge(player, other).name : '—'}</Text>
    </ConfirmDialog>
  );
}

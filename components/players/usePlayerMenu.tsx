import { unnumbered, type Player } from '@club-scoreboard/core';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog, Menu, type MenuItem } from '@/components/shared';
import { savePlayer, setArchived, undoMerge } from '@/hooks/players/actions';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure, showToast } from '@/stores/toast';

import { MergeDialog } from './MergeDialog';
import { RenameDialog } from './RenameDialog';

type Step = 'menu' | 'rename' | 'merge' | 'attach' | { undo: Player['merged'][number] };

/** What staff can do about a player. The caller draws `dialogs`. */
export function usePlayerMenu(clubId: string): {
  open: (player: Player) => void;
  dialogs: ReactNode;
} {
  const [shown, setShown] = useState<{ player: Player; step: Step } | null>(null);
  const change = useTask(async (saving: Promise<Player>, outcome: string) => {
    showToast(`${(await saving).name} ${outcome}`);
  }, showFailure).restart;
  const open = (player: Player): void => setShown({ player, step: 'menu' });
  if (!shown) return { open, dialogs: null };

  const { player, step } = shown;
  const { playerId, name, kind, archived } = player;
  const goTo = (next: Step) => (): void => setShown({ player, step: next });
  const onClose = (): void => setShown(null);
  const items: (MenuItem | false)[] = [
    kind === 'guest' && {
      label: 'Keep as a regular',
      icon: 'person-add',
      hint: 'Their results then count in the stats.',
      onPress: () =>
        change(savePlayer(clubId, playerId, unnumbered(name), name), 'is now a regular'),
    },
    kind === 'regular' && { label: 'Rename', icon: 'edit', onPress: goTo('rename') },
    kind !== 'member' && {
      label: 'Attach an account',
      icon: 'link',
      hint: 'They have joined as a member.',
      onPress: goTo('attach'),
    },
    {
      label: 'Merge with another player',
      icon: 'merge',
      hint: 'One person has two names here.',
      onPress: goTo('merge'),
    },
    ...player.merged.map((merged): MenuItem => {
      const label = `Undo the merge with ${merged.name}`;
      return { label, icon: 'call-split', onPress: goTo({ undo: merged }) };
    }),
    kind === 'regular' &&
      !archived && {
        label: 'Archive',
        icon: 'archive',
        hint: 'Off check-in and the leaderboard. Their matches stay.',
        onPress: () => change(setArchived(clubId, playerId, true), 'is archived'),
      },
    kind === 'regular' &&
      archived && {
        label: 'Bring back',
        icon: 'unarchive',
        onPress: () => change(setArchived(clubId, playerId, false), 'is back'),
      },
  ];

  const dialogs = (
    <>
      <Menu
        open={step === 'menu'}
        title={name}
        items={items.map((item) => item && { ...item, needsConnection: true })}
        onClose={onClose}
      />
      {step === 'rename' && <RenameDialog clubId={clubId} player={player} onClose={onClose} />}
      {(step === 'merge' || step === 'attach') && (
        <MergeDialog
          clubId={clubId}
          player={player}
          attaching={step === 'attach'}
          onClose={onClose}
        />
      )}
      {typeof step === 'object' && (
        <ConfirmDialog
          open
          needsConnection
          title="Undo the merge?"
          message={`${step.undo.name} becomes a player again, with the matches played under that name.`}
          confirmLabel="Undo the merge"
          onConfirm={() => undoMerge(clubId, step.undo.playerId)}
          onClose={onClose}
        />
      )}
    </>
  );
  return { open, dialogs };
}

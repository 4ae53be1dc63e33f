import { undoReach } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { undoOnce } from '@/hooks/scoreboard/play';
import { useMatch } from '@/hooks/device/useMatch';

import { BarKey, type KeyLook } from './BarKey';

export function UndoKey({ matchId, ...look }: KeyLook & { matchId: string }): ReactElement {
  const undo = useMatch(matchId, ({ setup, state }) => ({
    possible: state.last !== null,
    reach: undoReach(setup, state),
  }));
  return (
    <BarKey
      repeatable
      label="Undo"
      icon="undo"
      detail={undo?.reach}
      disabled={!undo?.possible}
      onPress={() => undoOnce(matchId)}
      {...look}
    />
  );
}

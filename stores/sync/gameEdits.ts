import type { Correction, Seat } from '@club-scoreboard/core';

import { ApiError } from '@/services/client/ApiError';

import { amendLog, scoringLog, type KnownMatch } from './knownMatch';
import type { GameEdit, MatchLog } from './log';
import type { DeviceParts } from './parts';
import type { Platform } from './platform';

export interface GameChanges {
  correction?: Correction;
  /** Sent with the correction. */
  names?: { seat: Seat; name: string }[];
  mySeat?: Seat | null;
}

/** Changes to the casual games that this device scored. They need no account and no network. */
export interface GameEdits {
  amendGame: (id: string, changes: GameChanges) => Promise<void>;
  deleteGame: (id: string) => Promise<void>;
}

export function createGameEdits(
  { tabLocks }: Platform,
  { matchStore, logStorage }: DeviceParts,
): GameEdits {
  function findGame(id: string): [KnownMatch, MatchLog] {
    const known = matchStore.find(id);
    const log = scoringLog(known);
    if (!log || log.club) throw new Error('This game was not scored on this device');
    if (tabLocks.holder(known.key) === 'other') throw new Error('Close its other tab first');
    return [known, log];
  }

  function apply(known: KnownMatch, changes: Partial<MatchLog>): Promise<void> {
    amendLog(known, { ...changes, refusal: null });
    known.generation += 1;
    known.urgent = true;
    return logStorage.save(known);
  }

  async function amendGame(id: string, changes: GameChanges): Promise<void> {
    const [known, log] = findGame(id);
    const { correction = log.correction, names = [], mySeat = log.mySeat } = changes;
    const edits = new Set<GameEdit>(log.unsentEdits);
    if (changes.correction) edits.add('correction');
    if (mySeat !== log.mySeat) edits.add('mySeat');
    await apply(known, {
      correction,
      mySeat,
      players: log.players.map((player) => ({
        ...player,
        name: names.find(({ seat }) => seat === player.seat)?.name ?? player.name,
        userId: player.seat === mySeat ? known.ownerId : null,
      })),
      marks: { ...log.marks, corrected: correction !== null },
      unsentEdits: known.ownerId ? [...edits] : [],
    });
  }

  async function deleteGame(id: string): Promise<void> {
    const [known] = findGame(id);
    matchStore.setFailure(id, new ApiError('not_found', 'This game was deleted.'));
    // Even a game that does not count as created may be on the server: the answer can be lost.
    await (known.ownerId ? apply(known, { unsentEdits: ['deletion'] }) : logStorage.erase(known));
  }

  return { amendGame, deleteGame };
}

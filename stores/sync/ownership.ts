import type { MatchPlayer } from '@club-scoreboard/core';

import { pause } from '@/services/platform/clock';

import { amendLog, replaceLog, type KnownMatch } from './knownMatch';
import type { MatchLog } from './log';
import type { DeviceParts } from './parts';
import type { Platform } from './platform';

const MOVES_PER_PAUSE = 5;

/** Games played signed out stay on the device. A sign-in offers once to add them to the account. */
export interface SignedOutGames {
  signedOutGamesToOffer: () => number;
  answerSignedOutGames: (add: boolean) => Promise<void>;
  /** Also takes games that were declined. */
  addToAccount: (ids: string[]) => Promise<void>;
}

export interface Ownership extends SignedOutGames {
  /** A restore can lose an account. Its owner then signs in to a new one, and the logs follow. */
  adoptFormerLogs: () => Promise<void>;
}

function ownedBy(log: MatchLog, userId: string): MatchLog {
  const asMe = (player: MatchPlayer): MatchPlayer => ({
    ...player,
    userId,
    playerId: log.club ? userId : null,
  });
  const players = log.players.map((player) => (player.seat === log.mySeat ? asMe(player) : player));
  return { ...log, players, created: false, ackedSeq: 0, refusal: null, declinedBy: null };
}

export function createOwnership(
  { clock }: Platform,
  { account, matchStore, logStorage }: DeviceParts,
): Ownership {
  const toOffer = (): KnownMatch[] =>
    matchStore.all().filter(({ ownerId, own }) => ownerId === null && own?.log.declinedBy === null);

  function decline(known: KnownMatch, userId: string): Promise<void> {
    amendLog(known, { declinedBy: userId });
    return logStorage.save(known);
  }

  /** A log has moved once the account's copy is on disk. There are never two copies to score. */
  async function move(from: KnownMatch, userId: string): Promise<void> {
    if (!from.own) return;
    const to = matchStore.get(userId, from.id);
    if (!to.own) replaceLog(to, ownedBy(from.own.log, userId));
    await logStorage.save(to);
    if (to.savedSeq >= 0) return logStorage.erase(from);
    from.own = to.own;
    void logStorage.erase(to);
    void logStorage.save(from);
    throw new Error('The games could not be added: the storage is full');
  }

  async function forAccount(matches: KnownMatch[], change: typeof move): Promise<void> {
    const userId = matchStore.userId();
    if (!userId) return;
    for (const [index, known] of matches.entries()) {
      if (index % MOVES_PER_PAUSE === MOVES_PER_PAUSE - 1) await pause(clock);
      await change(known, userId);
    }
  }

  return {
    signedOutGamesToOffer: () => toOffer().length,
    answerSignedOutGames: (add) => forAccount(toOffer(), add ? move : decline),
    addToAccount: (ids) =>
      forAccount(
        ids.map((id) => matchStore.get(null, id)),
        move,
      ),
    adoptFormerLogs() {
      const formerIds = account.formerIds();
      const former = matchStore.all().filter(({ ownerId }) => formerIds.includes(ownerId ?? ''));
      // With no room they stay where they are, until the next resync.
      return forAccount(former, move).catch(() => {});
    },
  };
}

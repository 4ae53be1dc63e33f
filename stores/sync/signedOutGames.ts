import { amendLog, replaceLog, type Entry } from './knownMatch';
import type { MatchStore } from './matchStore';
import type { LogStorage } from './logStorage';

/** Games played signed out stay on the device. A sign-in offers once to add them to the account. */
export interface SignedOutGames {
  signedOutGamesToOffer: () => number;
  answerSignedOutGames: (add: boolean) => Promise<void>;
}

export function createSignedOutGames(
  matchStore: MatchStore,
  logStorage: LogStorage,
): SignedOutGames {
  const toOffer = (): Entry[] =>
    matchStore.all().filter(({ ownerId, own }) => ownerId === null && own && !own.log.offered);

  function keep(entry: Entry): Promise<void> {
    amendLog(entry, { offered: true });
    return logStorage.save(entry);
  }

  /** A game has moved once the account's copy is on disk. There are never two copies to score. */
  async function move(from: Entry, userId: string): Promise<void> {
    if (!from.own) return;
    const to = matchStore.entry(userId, from.id);
    replaceLog(to, from.own.log);
    await logStorage.save(to);
    if (to.savedSeq < 0) {
      from.own = to.own;
      replaceLog(to, null);
      void logStorage.save(from);
      throw new Error('The games could not be added: the storage is full');
    }
    replaceLog(from, null);
    await logStorage.save(from);
  }

  return {
    signedOutGamesToOffer: () => toOffer().length,
    async answerSignedOutGames(add) {
      const userId = matchStore.userId();
      for (const entry of toOffer()) await (add && userId ? move(entry, userId) : keep(entry));
    },
  };
}

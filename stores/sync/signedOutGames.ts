import { amendLog, replaceLog, type Entry } from './entry';
import type { Ledger } from './ledger';
import type { Shelf } from './shelf';

/** Games played signed out stay on the device. A sign-in offers once to add them to the account. */
export interface SignedOutGames {
  signedOutGamesToOffer: () => number;
  answerSignedOutGames: (add: boolean) => Promise<void>;
}

export function createSignedOutGames(ledger: Ledger, shelf: Shelf): SignedOutGames {
  const toOffer = (): Entry[] =>
    ledger.all().filter(({ ownerId, own }) => ownerId === null && own && !own.log.offered);

  function keep(entry: Entry): Promise<void> {
    amendLog(entry, { offered: true });
    return shelf.save(entry);
  }

  /** A game has moved once the account's copy is on disk. There are never two copies to score. */
  async function move(from: Entry, userId: string): Promise<void> {
    if (!from.own) return;
    const to = ledger.entry(userId, from.id);
    replaceLog(to, from.own.log);
    await shelf.save(to);
    if (to.savedSeq < 0) {
      from.own = to.own;
      replaceLog(to, null);
      void shelf.save(from);
      throw new Error('The games could not be added: the storage is full');
    }
    replaceLog(from, null);
    await shelf.save(from);
  }

  return {
    signedOutGamesToOffer: () => toOffer().length,
    async answerSignedOutGames(add) {
      const userId = ledger.userId();
      for (const entry of toOffer()) await (add && userId ? move(entry, userId) : keep(entry));
    },
  };
}

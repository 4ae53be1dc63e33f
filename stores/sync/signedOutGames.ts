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

  /** The device's copy goes only once the account's is on disk. */
  async function move(from: Entry, userId: string): Promise<void> {
    const to = ledger.entry(userId, from.id);
    if (!to.own) replaceLog(to, from.own?.log ?? null);
    await shelf.save(to);
    if (to.saveFailed) return;
    replaceLog(from, null);
    await shelf.save(from);
  }

  return {
    signedOutGamesToOffer: () => toOffer().length,
    async answerSignedOutGames(add) {
      const userId = ledger.userId();
      for (const entry of toOffer()) {
        if (add && userId) await move(entry, userId);
        else {
          amendLog(entry, { offered: true });
          await shelf.save(entry);
        }
      }
    },
  };
}

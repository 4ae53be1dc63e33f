import { amendLog, replaceLog, type Entry } from './entry';
import type { Ledger } from './ledger';
import { startsWith } from './log';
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

  /** The device's copy goes only once the account's is on disk. */
  async function move(from: Entry, userId: string): Promise<void> {
    const to = ledger.entry(userId, from.id);
    const log = from.own?.log;
    if (!log) return;
    // An earlier move may have been cut short, and either copy may have been scored on since.
    const moved = to.own?.log.events;
    if (!moved || startsWith(log.events, moved)) replaceLog(to, log);
    else if (!startsWith(moved, log.events)) return keep(from);
    await shelf.save(to);
    if (to.saveFailed) throw new Error('The games could not be added: the storage is full');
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

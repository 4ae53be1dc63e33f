import { api, MATCHES_PER_CHECK, matchStatus, type MatchCheck } from '@club-scoreboard/core';

import type { ApiError } from '@/services/client/ApiError';
import { createRetry } from '@/services/platform/clock';
import { inTurn } from '@/services/platform/inTurn';

import { scoringLog, type KnownMatch } from './knownMatch';
import type { DeviceParts } from './parts';
import type { Platform } from './platform';

function agrees({ own }: KnownMatch, onServer: MatchCheck | undefined): boolean {
  // Erased to make room while the server was being asked.
  if (!own) return true;
  if (!onServer) return false;
  const { log, state } = own;
  // Each point raises the version too, so it is compared only where staff have been at work.
  const edited = onServer.status === 'corrected' || onServer.status === 'void';
  return (
    onServer.lastSeq === log.ackedSeq &&
    onServer.scorerTurn === log.scorerTurn &&
    onServer.status === matchStatus(state, log.marks) &&
    (!edited || onServer.version === log.version)
  );
}

/**
 * Compares the logs that were sent with what the server has now, and fetches those that differ.
 * That is how a device learns of a restored backup, or of what staff did while it was away. Only a
 * log that the server has just confirmed is erased for its age. The returned check never throws.
 */
export function createLogCheck(
  { client, clock }: Platform,
  { account, matchStore, logStorage, serverUpdates }: DeviceParts,
): () => Promise<void> {
  async function compare(matches: KnownMatch[]): Promise<void> {
    const body = { ids: matches.map(({ id }) => id) };
    const answer = await client.call(api.checkMatches, { body });
    const onServer = new Map(answer.map((match) => [match.id, match]));
    for (const known of matches) known.inDoubt = !agrees(known, onServer.get(known.id));
    await logStorage.eraseOld(matches);
    for (const known of matches.filter(({ inDoubt }) => inDoubt)) {
      await serverUpdates.refresh(known);
      const failure = matchStore.store.getState().failures.get(known.id);
      if (failure?.temporary && scoringLog(known)?.created) throw failure;
      known.inDoubt = false;
    }
  }

  const check = inTurn(async () => {
    if (account.store.getState().status !== 'signedIn') return;
    const sent = matchStore.ofAccount().filter((known) => scoringLog(known)?.created);
    try {
      for (let from = 0; from < sent.length; from += MATCHES_PER_CHECK) {
        await compare(sent.slice(from, from + MATCHES_PER_CHECK));
      }
      await logStorage.eraseOld(matchStore.ofAccount().filter((known) => !scoringLog(known)));
      retry.reset();
    } catch (error) {
      const { temporary, offline } = error as ApiError;
      // The end of an outage brings a check of its own.
      if (temporary && !offline) retry.later();
    }
  });
  const retry = createRetry(clock, check);

  return check;
}

import { type Game, shownName, WAITING_MATCHES, type WaitingMatch } from '@club-scoreboard/core';

import { tellClub } from '../../live/changes';
import type { Transaction } from '../../context';
import type { Database } from '../../database/open';
import type { WaitingMatchRow } from '../../database/tables/matches';
import type { Membership } from '../../http/access';
import { logChange } from '../../matches/changes';
import { newMatchRow } from '../../matches/insert';
import { findMatch } from '../../matches/rows';
import { updateMatch } from '../../matches/update';
import { lockNight } from '../../night/sessions';
import { findPlayers } from '../../players/find';
import { nameInClub } from '../../players/names';
import { Refusal } from '../../Refusal';
import { joinNight } from './join';
import { findOrMakeNight } from './nightPlayed';
import { checkedPlay, type TimedMatch } from './sentMatch';

type Shown = Pick<WaitingMatch, 'setup' | 'status' | 'games'> & Pick<TimedMatch, 'players'>;

function findWaiting(db: Database, id: string): Promise<WaitingMatchRow | undefined> {
  return db.selectFrom('waitingMatches').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Makes way for the copy that its sender sends again, unless staff have declined it. */
export async function stopWaiting(tx: Transaction, sender: Membership, id: string): Promise<void> {
  const waiting = await findWaiting(tx.db, id);
  if (!waiting) return;
  if (waiting.senderId !== sender.userId || waiting.clubId !== sender.clubId) {
    throw new Refusal('not_found', 'Match not found');
  }
  if (waiting.declinedAt !== null) throw new Refusal('forbidden', 'Club staff declined this match');
  await tx.db.deleteFrom('waitingMatches').where('id', '=', id).execute();
}

export async function keepWaiting(
  tx: Transaction,
  { clubId, userId, deviceId }: Membership & { deviceId: string },
  id: string,
  sent: TimedMatch,
  reason: string,
): Promise<void> {
  const { count } = await tx.db
    .selectFrom('waitingMatches')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ clubId, senderId: userId, declinedAt: null }))
    .executeTakeFirstOrThrow();
  if (count >= WAITING_MATCHES) {
    throw new Refusal('limit_reached', `${WAITING_MATCHES} of your matches wait for staff already`);
  }
  const { log, ...play } = checkedPlay(sent);
  const { status, games } = newMatchRow({ id, ...play }, log);
  const shown: Shown = {
    setup: play.setup,
    status,
    games: JSON.parse(games) as Game[],
    players: sent.players,
  };
  await tx.db
    .insertInto('waitingMatches')
    .values({
      id,
      clubId,
      senderId: userId,
      senderDevice: deviceId,
      startedAt: sent.startedAt,
      sent: JSON.stringify(sent),
      shown: JSON.stringify(shown),
      reason,
    })
    .execute();
  tellClub(tx, clubId, 'records');
}

export async function listWaitingMatches(db: Database, clubId: string): Promise<WaitingMatch[]> {
  const rows = await db
    .selectFrom('waitingMatches as waiting')
    .select(['id', 'startedAt', 'shown', 'reason'])
    .select(nameInClub('waiting.clubId', 'waiting.senderId').as('sender'))
    .where((eb) => eb.and({ clubId, declinedAt: null }))
    .orderBy('startedAt')
    .limit(WAITING_MATCHES)
    .execute();
  const matches = rows.map(({ shown, ...row }) => ({ ...row, ...(JSON.parse(shown) as Shown) }));
  const ids = matches.flatMap(({ players }) => players.map(({ playerId }) => playerId));
  const known = await findPlayers(db, clubId, ids);
  return matches.map((match) => ({
    ...match,
    sender: shownName(match.sender),
    // The club's own names, so that staff see whom the match would count for.
    players: match.players.map(({ seat, playerId, name }) => ({
      seat,
      name: known.get(playerId)?.shownName ?? `${shownName(name)} (new)`,
    })),
  }));
}

/** A repeat changes nothing. The other answer, from a list that was out of date, is refused. */
export async function decideWaitingMatch(
  tx: Transaction,
  staff: Membership,
  id: string,
  accepted: boolean,
): Promise<void> {
  const { clubId, userId } = staff;
  await lockNight(tx, clubId);
  const [joined, waiting] = [await findMatch(tx.db, id), await findWaiting(tx.db, id)];
  if ((waiting ?? joined)?.clubId !== clubId) throw new Refusal('not_found', 'Match not found');
  if (!waiting || waiting.declinedAt !== null) {
    if (accepted === !waiting) return;
    throw new Refusal(
      'changed_elsewhere',
      `This match was ${waiting ? 'declined' : 'accepted'} already`,
    );
  }

  tellClub(tx, clubId, 'records');
  const { senderId, senderDevice } = waiting;
  tx.afterCommit(() =>
    tx.live.toUser(senderId).emit('match:changed', { matchId: id, clubId, version: 0 }),
  );
  if (!accepted) {
    const declined = { declinedAt: tx.now(), sent: '', shown: '' };
    await tx.db.updateTable('waitingMatches').set(declined).where('id', '=', id).execute();
    return;
  }
  if (joined)
    throw new Refusal('rule_broken', 'Another match has its id, so it can only be declined');
  await tx.db.deleteFrom('waitingMatches').where('id', '=', id).execute();
  const sent = JSON.parse(waiting.sent) as TimedMatch;
  const night = await findOrMakeNight(tx, staff, sent);
  const match = await joinNight(tx, night, { userId: senderId, deviceId: senderDevice }, id, sent);
  await logChange(tx, {
    kind: 'accepted',
    userId,
    before: null,
    after: await updateMatch(tx, match),
  });
}

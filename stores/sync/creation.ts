import { api, LIMITS, localDateOf, type Match } from '@club-scoreboard/core';

import { NO_NIGHT, type MatchLog } from './log';
import type { Platform } from './platform';

/** Sends a match that the server lacks. Gives null for one that waits for staff to accept it. */
export async function createOnServer(
  { client, clock }: Platform,
  id: string,
  log: MatchLog,
): Promise<Match | null> {
  const { setup, players, club, startedAt, correction } = log;
  if (!club) {
    const seats = players.map(({ seat, name }) => ({ seat, name, isMe: seat === log.mySeat }));
    return client.call(api.createCasualMatch, {
      params: { id },
      body: { setup, players: seats, startedAt, correction },
    });
  }
  // A match that the server once had is dated by the server's clock, and any other by this one.
  const dating =
    club.sessionId === NO_NIGHT
      ? { sentAt: Math.max(0, Math.round(clock.now())) }
      : { sessionId: club.sessionId };
  const { match } = await client.call(api.sendOfflineMatch, {
    params: { clubId: club.id, matchId: id },
    body: {
      ...dating,
      setup,
      startedAt,
      correction,
      players: players.map(({ seat, playerId, name }) => ({
        seat,
        playerId: playerId ?? '',
        name,
      })),
      localDate: log.nightDate ?? localDateOf(startedAt),
      stationLabel: club.stationLabel,
      scorerTurn: log.scorerTurn,
      events: log.events.slice(0, LIMITS.eventsPerBatch),
      voided: log.marks.voided,
    },
  });
  return match;
}

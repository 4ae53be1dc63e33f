import {
  distinctName,
  type Game,
  type LiveScore,
  type Match,
  type MatchPlayer,
  type MatchSummary,
} from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { readEvents, setupOf } from './log';
import { isScoredBy, type Scorer } from './scorer';

async function readPlayers(db: Database, matchIds: string[]): Promise<Map<string, MatchPlayer[]>> {
  const rows = await db
    .selectFrom('matchPlayers as player')
    .leftJoin('checkIns', 'checkIns.id', 'player.checkInId')
    .leftJoin('users', 'users.id', 'player.userId')
    .selectAll('player')
    .select(['guestName', 'namesake', 'displayName'])
    .where('matchId', 'in', matchIds)
    .orderBy('seat')
    .execute();
  const players = new Map(matchIds.map((id) => [id, [] as MatchPlayer[]]));
  for (const { matchId, seat, userId, checkInId, ...names } of rows) {
    const name = names.typedName ?? names.guestName ?? names.displayName ?? '';
    players
      .get(matchId)
      ?.push({ seat, name: distinctName(name, names.namesake), userId, checkInId });
  }
  return players;
}

async function readScorerNames(db: Database, matchIds: string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('matches')
    .innerJoin('users', 'users.id', 'matches.scorerId')
    .leftJoin('memberships as member', (join) =>
      join.onRef('member.clubId', '=', 'matches.clubId').onRef('member.userId', '=', 'users.id'),
    )
    .select(['matches.id', 'displayName', 'namesake'])
    .where('matches.id', 'in', matchIds)
    .execute();
  return new Map(rows.map((row) => [row.id, distinctName(row.displayName, row.namesake)]));
}

function summarise(match: MatchRow, players: MatchPlayer[], scorerName = ''): MatchSummary {
  const { id, version, status, startedAt, endedAt, scorerId, scorerTurn } = match;
  const { clubId, sessionId, stationId, stationLabel } = match;
  return {
    id,
    version,
    setup: setupOf(match),
    players,
    club: clubId && sessionId ? { id: clubId, sessionId, stationId, stationLabel } : null,
    status,
    games: JSON.parse(match.games) as Game[],
    score: JSON.parse(match.score) as LiveScore,
    startedAt,
    endedAt,
    scorer: scorerId ? { userId: scorerId, name: scorerName } : null,
    scorerTurn,
  };
}

/** Two queries, however many matches there are. */
export async function presentSummaries(db: Database, matches: MatchRow[]): Promise<MatchSummary[]> {
  if (matches.length === 0) return [];
  const ids = matches.map((match) => match.id);
  const players = await readPlayers(db, ids);
  const scorerNames = await readScorerNames(db, ids);
  return matches.map((match) =>
    summarise(match, players.get(match.id) ?? [], scorerNames.get(match.id)),
  );
}

export async function presentMatch(db: Database, match: MatchRow, viewer: Scorer): Promise<Match> {
  const [summary] = (await presentSummaries(db, [match])) as [MatchSummary];
  return { ...summary, events: await readEvents(db, match), scoredHere: isScoredBy(match, viewer) };
}

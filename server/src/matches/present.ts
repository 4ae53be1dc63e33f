import {
  type Entry,
  type Game,
  type LiveScore,
  type Match,
  type MatchPlayer,
  type MatchSummary,
  shownName,
} from '@club-scoreboard/core';

import type { Database } from '../database/open';
import type { MatchRow } from '../database/tables';
import { nameInClub } from '../players/names';
import { readSeats } from '../players/seats';
import { logSetupOf, readEvents, setupOf } from './log';
import { isScoredBy, type Scorer } from './scorer';

interface Related {
  scorerName: string | null;
  date: string | null;
}

async function readRelated(db: Database, matchIds: string[]): Promise<Map<string, Related>> {
  const rows = await db
    .selectFrom('matches')
    .leftJoin('sessions', 'sessions.id', 'matches.sessionId')
    .select([
      'matches.id',
      'date',
      nameInClub('matches.clubId', 'matches.scorerId').as('scorerName'),
    ])
    .where('matches.id', 'in', matchIds)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

function summarise(match: MatchRow, players: MatchPlayer[], related?: Related): MatchSummary {
  const { id, version, status, startedAt, endedAt, scorerId, scorerTurn } = match;
  const { clubId, sessionId, stationId, stationLabel, origin, correctedAt } = match;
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
    scorer: scorerId ? { userId: scorerId, name: shownName(related?.scorerName ?? '') } : null,
    scorerTurn,
    ...(origin && { origin, nightDate: related?.date ?? undefined }),
    ...(correctedAt !== null && { correctedAt }),
  };
}

/** Two queries, however many matches there are. */
export async function presentSummaries(db: Database, matches: MatchRow[]): Promise<MatchSummary[]> {
  if (matches.length === 0) return [];
  const ids = matches.map((match) => match.id);
  const players = await readSeats(db, ids);
  const related = await readRelated(db, ids);
  return matches.map((match) =>
    summarise(match, players.get(match.id) ?? [], related.get(match.id)),
  );
}

export async function presentMatch(db: Database, match: MatchRow, viewer: Scorer): Promise<Match> {
  const [summary] = (await presentSummaries(db, [match])) as [MatchSummary];
  const entries = JSON.parse(match.correction ?? 'null') as Entry[] | null;
  return {
    ...summary,
    events: await readEvents(db, match),
    scoredHere: isScoredBy(match, viewer),
    correction: entries && { setup: summary.setup, entries },
    ...(match.logSetup !== null && { logSetup: logSetupOf(match) }),
  };
}

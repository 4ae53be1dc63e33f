import type { MatchScored } from '../api/live';
import type { Tonight } from '../api/tonight';

/**
 * The panel with a newer score, or the same object if the message is old or about another match.
 * The message carries no `games`, so read a live match from its `score`.
 */
export function applyScored(
  tonight: Tonight,
  { matchId, version, score, status }: MatchScored,
): Tonight {
  const stale = tonight.matches.find((match) => match.id === matchId && match.version < version);
  if (!stale) return tonight;
  const fresh = { ...stale, version, score, status };
  return { ...tonight, matches: tonight.matches.map((match) => (match === stale ? fresh : match)) };
}

/** The newer of two panels. Scores travel apart from panels, so each match keeps its newest. */
export function mergeTonight(held: Tonight | undefined, incoming: Tonight): Tonight {
  if (held?.clubId !== incoming.clubId) return incoming;
  const [older, newer] = incoming.version < held.version ? [incoming, held] : [held, incoming];
  const olderMatches = new Map(older.matches.map((match) => [match.id, match]));
  const matches = newer.matches.map((match) => {
    const other = olderMatches.get(match.id);
    return other && other.version > match.version ? other : match;
  });
  return { ...newer, matches };
}

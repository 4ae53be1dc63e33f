import type { MatchScored, MatchSummary, Person, Tonight } from '../api';
import { replay } from '../match/replay';
import { liveScore } from '../match/score';
import type { Side } from '../match/seats';
import type { Setup } from '../match/setup';

const SINGLES: Setup = { sport: 'tt', format: 'tt10', mode: 'player', teamSize: 1 };
export const EVENING = Date.UTC(2026, 5, 5, 19);

/** A valid id, the same for the same word. */
export function idOf(word: string): string {
  const digits = [...word].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1e12, 7);
  return `00000000-0000-4000-8000-${String(digits).padStart(12, '0')}`;
}

export const CLUB_ID = idOf('club');

/** A log in which each letter of `sides`, such as "AAB", is a point. */
export function pointsLog(sides: string) {
  return [...sides].map((side, index) => ({
    seq: index + 1,
    at: EVENING,
    type: 'point' as const,
    side: side as Side,
  }));
}

/** Asha against Ben on Table 1. */
export function matchAt(sides: string): MatchSummary {
  const state = replay(SINGLES, pointsLog(sides));
  return {
    id: idOf('match'),
    version: sides.length + 1,
    setup: SINGLES,
    players: (['A1', 'B1'] as const).map((seat) => {
      const name = seat === 'A1' ? 'Asha' : 'Ben';
      const userId = idOf(`user ${name}`);
      return { seat, name, userId, playerId: userId, guest: false, checkInId: idOf(name) };
    }),
    club: {
      id: CLUB_ID,
      sessionId: idOf('night'),
      stationId: idOf('Table 1'),
      stationLabel: 'Table 1',
    },
    status: state.finished ? 'finished' : 'live',
    games: [...state.games],
    score: liveScore(SINGLES, state),
    startedAt: EVENING,
    endedAt: state.finished ? EVENING : null,
    scorer: { userId: idOf('user Asha'), name: 'Asha' },
    scorerTurn: 0,
  };
}

export function scoreMessage(sides: string): MatchScored {
  const { id, version, score, status } = matchAt(sides);
  return { matchId: id, clubId: CLUB_ID, version, score, status, events: [] };
}

/** Asha, Ben, Chen and Dev at two tables, with `match` on the first and `waiting` in the queue. */
export function tonightWith(match: MatchSummary, waiting: string[] = []): Tonight {
  const live = match.status === 'live';
  const person = (name: string): Person => ({
    checkInId: idOf(name),
    playerId: idOf(`user ${name}`),
    userId: idOf(`user ${name}`),
    guest: false,
    name,
    avatarUrl: null,
    checkedInAt: EVENING,
    checkedOutAt: null,
    matchId: live && match.players.some((player) => player.name === name) ? match.id : null,
  });
  const table = (label: string) => ({
    id: idOf(label),
    sport: 'tt' as const,
    label,
    lastSetup: null,
  });
  return {
    clubId: CLUB_ID,
    clubName: 'Riverside',
    version: 1,
    serverTime: EVENING,
    session: { id: idOf('night'), date: '2026-06-05', openedAt: EVENING, closesAt: EVENING + 4e7 },
    reopenable: null,
    winnerStays: true,
    winnerStaysCap: null,
    rejoinQueue: false,
    usualGames: {},
    played: [],
    people: ['Asha', 'Ben', 'Chen', 'Dev'].map(person),
    stations: [
      { ...table('Table 1'), matchId: match.id, heldUntil: live ? null : EVENING + 60_000 },
      { ...table('Table 2'), matchId: null, heldUntil: null },
    ],
    matches: [match],
    queue: waiting.map((name) => ({
      id: idOf(`entry ${name}`),
      sport: 'tt',
      checkInIds: [idOf(name)],
      joinedAt: EVENING - 6 * 60_000,
      passedOver: 0,
    })),
  };
}

import { usualGame, type NightRules } from '../api/clubs';
import type { MatchSummary } from '../api/matches';
import type { Seating } from '../api/nights';
import type { SeatedPerson, Tonight, TonightStation } from '../api/tonight';
import { startState } from '../match/replay';
import { seatsOfSide, SIDES, type Seat, type Side } from '../match/seats';
import type { Setup } from '../match/setup';
import { usualGameOf } from '../match/setupChoices';
import { checkInIdsOf, freePeople, queueFor } from './availability';
import { nextTeam } from './nextTeam';

/** A seating without its station. It may have empty seats: `fillsEverySeat` tells. */
export interface LineUp {
  setup: Setup;
  players: SeatedPerson[];
  /** The queue entries that it draws on. */
  queueEntryIds: string[];
}

/** As much of tonight's panel as it takes to call people from the queue. */
export type Crowd = Pick<Tonight, 'people' | 'queue'> & Partial<Pick<Tonight, 'played'>>;

/** What a new seating starts from: the station's last game, or else the club's usual one. */
export function stationSetup(
  rules: Pick<NightRules, 'usualGames'>,
  { sport, lastSetup }: TonightStation,
): Setup {
  return usualGameOf(lastSetup ?? usualGame(rules, sport));
}

export function seatInOrder(seats: readonly Seat[], checkInIds: readonly string[]): SeatedPerson[] {
  return seats.flatMap((seat, index) => {
    const checkInId = checkInIds[index];
    return checkInId ? [{ seat, checkInId }] : [];
  });
}

/** The free people, longest wait first, so that those just off come last. */
function freeByWait(crowd: Crowd, justOff: readonly string[]): string[] {
  const played = (crowd.played ?? []).flatMap(({ players }) => checkInIdsOf(players));
  const lastSeen = new Map([...played, ...justOff].map((id, index) => [id, index]));
  const wait = (id: string): number => lastSeen.get(id) ?? -1;
  return checkInIdsOf(freePeople(crowd)).sort((first, second) => wait(first) - wait(second));
}

/** Calls the next team from the queue to one side's empty seats. */
export function fillSide(
  crowd: Crowd,
  { setup, players, queueEntryIds }: LineUp,
  side: Side,
  justOff: readonly string[] = [],
): LineUp {
  const empty = seatsOfSide(side, setup.teamSize).filter(
    (seat) => !players.some((player) => player.seat === seat),
  );
  const seated = checkInIdsOf(players);
  const queue = queueFor(crowd, setup.sport);
  const available = freeByWait(crowd, justOff).filter((id) => !seated.includes(id));
  const team = nextTeam(queue, available, empty.length);
  const called = queue.filter(({ checkInIds }) => checkInIds.some((id) => team.includes(id)));
  return {
    setup,
    players: [...players, ...seatInOrder(empty, team)],
    queueEntryIds: [...new Set([...queueEntryIds, ...called.map(({ id }) => id)])],
  };
}

/** Fills the empty seats from the head of the queue. */
export function fillFromQueue(crowd: Crowd, setup: Setup, seated: SeatedPerson[] = []): LineUp {
  const start: LineUp = { setup, players: seated, queueEntryIds: [] };
  return SIDES.reduce((lineUp, side) => fillSide(crowd, lineUp, side), start);
}

/**
 * The ids of the entries that a seating passes over: it calls one behind them, and leaves someone
 * of theirs waiting who is free and has not passed. A seating by hand calls nobody.
 */
export function entriesPassedOver(
  crowd: Crowd,
  { setup, players, queueEntryIds = [], passing = [] }: Omit<Seating, 'stationId'>,
): string[] {
  const left = new Set(checkInIdsOf(freePeople(crowd)));
  for (const id of [...checkInIdsOf(players), ...passing]) left.delete(id);
  const queue = queueFor(crowd, setup.sport);
  const places = queueEntryIds.map((called) => queue.findIndex(({ id }) => id === called));
  return queue
    .slice(0, Math.max(0, ...places))
    .filter(({ checkInIds }) => checkInIds.some((id) => left.has(id)))
    .map(({ id }) => id);
}

export function seatedIn({ players }: Pick<MatchSummary, 'players'>): SeatedPerson[] {
  return players.flatMap(({ seat, checkInId }) => (checkInId ? [{ seat, checkInId }] : []));
}

/** The same game again. Whoever received or broke second now goes first. */
export function rematchSetup(setup: Setup): Setup {
  const { server, receiver } = startState(setup);
  return {
    ...setup,
    firstServer: receiver,
    ...(setup.sport === 'tt' && { firstReceiver: server }),
  };
}

export function rematchLineUp(match: Pick<MatchSummary, 'setup' | 'players'>): LineUp {
  return { setup: rematchSetup(match.setup), players: seatedIn(match), queueEntryIds: [] };
}

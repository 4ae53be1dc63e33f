import type { Person, Tonight } from '../api/tonight';
import { SPORT_LABELS } from '../match/labels';
import { SPORTS, type Sport } from '../match/setup';
import { checkInIdsOf, freePeople, queueFor } from './availability';
import { nextTeam } from './nextTeam';

type Waiting = { kind: 'next' | 'waiting'; sport: Sport; place: number };
export type Turn = Waiting | { kind: 'on'; stationLabel: string | undefined };

type Room = Pick<Tonight, 'people' | 'queue' | 'stations'>;

function waitingFor(sport: Sport, room: Room, { checkInId }: Person): Waiting[] {
  const queue = queueFor(room, sport);
  const entry = queue.find(({ checkInIds }) => checkInIds.includes(checkInId));
  if (!entry) return [];
  // Who is next depends on whether singles or doubles are being played.
  const inPlay = room.stations.flatMap(({ matchId, lastSetup }) =>
    matchId && lastSetup?.sport === sport ? [lastSetup.teamSize] : [],
  );
  const sizes = inPlay.length > 0 ? new Set(inPlay) : [entry.checkInIds.length];
  const free = checkInIdsOf(freePeople(room));
  const isNext = [...sizes].some((size) => nextTeam(queue, free, size).includes(checkInId));
  return [{ kind: isNext ? 'next' : 'waiting', sport, place: queue.indexOf(entry) + 1 }];
}

/** Where a person stands: at a station, or in the queue that will call them first. */
export function turnOf(room: Room, person: Person): Turn | undefined {
  if (person.matchId) {
    const station = room.stations.find(({ matchId }) => matchId === person.matchId);
    return { kind: 'on', stationLabel: station?.label };
  }
  const turns = SPORTS.flatMap((sport) => waitingFor(sport, room, person));
  return (
    turns.find(({ kind }) => kind === 'next') ??
    turns.sort((first, second) => first.place - second.place)[0]
  );
}

export function turnLabel(turn: Turn): string {
  if (turn.kind === 'on') return `You are on${turn.stationLabel ? `: ${turn.stationLabel}` : ''}`;
  const sport = SPORT_LABELS[turn.sport].toLowerCase();
  return `You are ${turn.kind === 'next' ? 'next' : `no. ${turn.place}`} for ${sport}`;
}

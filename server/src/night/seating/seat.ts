import {
  isStaff,
  type Person,
  type Seating,
  SPORT_LABELS,
  stationState,
  type TonightStation,
} from '@club-scoreboard/core';

import type { Transaction } from '../../context';
import type { MatchRow } from '../../database/tables';
import { type Membership, requireMembership, requireStaff } from '../../http/access';
import { requireOwnStation } from '../../http/screenAccess';
import { insertMatch } from '../../matches/insert';
import { findMatch, readMatch } from '../../matches/rows';
import { isScoredBy } from '../../matches/scorer';
import { requirePresent } from '../people';
import { lockNight, requireOpen } from '../sessions';
import { listStations } from '../stations';
import { publishTonight } from '../tonight';
import { takePlaces } from '../queue/places';
import { Refusal } from '../../Refusal';
import { findSeating } from './cancel';
import { occupyStation, refillSeats } from './occupancy';

export type Seater = Membership & { deviceId: string };

/** The choice is the scorer's. Their other devices, and staff, can make it from the same result. */
function mayEndHold(seater: Seater, holder: MatchRow, { afterMatchId }: Seating): boolean {
  if (isScoredBy(holder, seater)) return true;
  return afterMatchId === holder.id && (isStaff(seater.role) || holder.scorerId === seater.userId);
}

async function requireStation(
  tx: Transaction,
  seater: Seater,
  seating: Seating,
): Promise<TonightStation> {
  const stations = await listStations(tx, seater.clubId);
  const station = stations.find(({ id }) => id === seating.stationId);
  if (!station) throw new Refusal('not_found', 'Station not found');
  const { label, sport, matchId } = station;
  if (sport !== seating.setup.sport) {
    throw new Refusal('rule_broken', `${label} is for ${SPORT_LABELS[sport].toLowerCase()}`);
  }
  if (stationState(station, tx.now()) === 'playing') {
    throw new Refusal('station_busy', `${label} is in use`);
  }
  if (matchId && !mayEndHold(seater, await readMatch(tx.db, matchId), seating)) {
    throw new Refusal('station_busy', `${label} is waiting for its scorer's choice`);
  }
  return station;
}

function requireFree(people: Person[]): void {
  const busy = people.find((person) => person.matchId !== null);
  if (busy) throw new Refusal('player_busy', `${busy.name} is already in a match`);
}

function matchNotFound(): Refusal {
  return new Refusal('not_found', 'Match not found');
}

async function seat(
  tx: Transaction,
  seater: Seater,
  ids: { id: string; sessionId: string },
  seating: Seating,
): Promise<MatchRow> {
  const { setup, players, afterMatchId = null } = seating;
  const { sessionId } = ids;
  const checkInIds = players.map((player) => player.checkInId);
  const station = await requireStation(tx, seater, seating);
  const queueChanges = await takePlaces(tx, sessionId, seating);
  const people = await requirePresent(tx.db, sessionId, checkInIds);
  requireFree(people);

  const match = await insertMatch(tx, {
    ...ids,
    setup,
    clubId: seater.clubId,
    stationId: station.id,
    stationLabel: station.label,
    startedAt: tx.now(),
    players: players.map((player, index) => ({ ...player, playerId: people[index]?.playerId })),
    ...(!seating.openScoring && { scorerId: seater.userId, scorerDevice: seater.deviceId }),
  });
  if (!match) throw matchNotFound();
  await occupyStation(tx, station.id, match);
  await refillSeats(tx, sessionId);
  await tx.db
    .insertInto('seatings')
    .values({ matchId: match.id, sessionId, afterMatchId, ...queueChanges })
    .execute();
  await tx.db
    .updateTable('stations')
    .set({ lastSetup: match.setup })
    .where('id', '=', station.id)
    .execute();
  return match;
}

/** The device makes the id, so a repeat after a lost reply finds its match and changes nothing. */
export async function seatPlayers(
  tx: Transaction,
  seater: Seater,
  id: string,
  seating: Seating,
): Promise<MatchRow> {
  const { clubId } = seater;
  requireOwnStation(seater.screen, seating.stationId);
  const night = await lockNight(tx, clubId);
  const existing = await findMatch(tx.db, id);
  if (existing && existing.clubId !== clubId) throw matchNotFound();
  if (existing) return existing;

  const session = requireOpen(night);
  // Asked again under the lock: a match must not be left with a scorer who was just removed.
  await requireMembership(tx.db, clubId, seater.userId);
  if (seating.openScoring) requireStaff(seater);
  if (await findSeating(tx, session.id, id)) {
    throw new Refusal('match_not_live', 'This seating was cancelled');
  }
  if (seating.afterMatchId && (await readMatch(tx.db, seating.afterMatchId)).clubId !== clubId) {
    throw matchNotFound();
  }
  const match = await seat(tx, seater, { id, sessionId: session.id }, seating);
  await publishTonight(tx, clubId);
  return match;
}

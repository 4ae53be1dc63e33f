import { api, type Endpoint } from '@club-scoreboard/core';

import type { Database } from '../database/open';
import { prepared } from '../database/prepared';
import type { ScreenRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { type ScreenPlace, signedOut } from './authenticate';

const WALL_ROUTES = new Set<Endpoint>([api.renewToken, api.getTonight, api.listGroups]);

/** Open to a station's screen only for a match at its station, or one that it played offline. */
const OWN_MATCH_ROUTES = new Set<Endpoint>([
  api.seatPlayers,
  api.cancelSeating,
  api.freeStation,
  api.markGone,
  api.getMatch,
  api.postEvents,
  api.takeOverMatch,
]);

const STATION_ROUTES = new Set<Endpoint>([
  ...WALL_ROUTES,
  ...OWN_MATCH_ROUTES,
  api.listPlayers,
  api.checkIn,
  api.joinQueue,
  api.leaveQueue,
  api.sendOfflineMatch,
  api.checkMatches,
]);

const findByUser = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('screens').selectAll().where('userId', '=', userId),
);

const findMatchPlace = prepared((db, { id }: { id: string }) =>
  db.selectFrom('matches').select(['stationId', 'scorerId']).where('id', '=', id),
);

/** Undefined if the user is a person. */
export async function findScreen(db: Database, userId: string): Promise<ScreenRow | undefined> {
  const [screen] = await findByUser(db, { userId });
  return screen;
}

/** Refuses a screen that names any station but its own. */
export function requireOwnStation(
  screen: Pick<ScreenRow, 'stationId'> | undefined,
  stationId: string | null,
): void {
  if (screen && screen.stationId !== stationId) {
    throw new Refusal('forbidden', 'This screen can use only its own station');
  }
}

/** A route that is not listed here is refused. One that is must still pass its own `access`. */
export async function admitScreen(
  db: Database,
  endpoint: Endpoint,
  screen: ScreenPlace & { userId: string },
  params: Record<string, string>,
): Promise<void> {
  if (!screen.clubId) throw signedOut();
  if (!(screen.stationId ? STATION_ROUTES : WALL_ROUTES).has(endpoint)) {
    throw new Refusal('forbidden', 'A club screen cannot do that');
  }
  if (!OWN_MATCH_ROUTES.has(endpoint)) return;
  const [match] = await findMatchPlace(db, { id: params.id ?? params.matchId ?? '' });
  if (match && match.scorerId !== screen.userId) requireOwnStation(screen, match.stationId);
}

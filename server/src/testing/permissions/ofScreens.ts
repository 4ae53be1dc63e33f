import type { api, RequestOf } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { pointsForA } from '../evening';
import { localDate } from '../night';
import type { ScreenCast } from '../roles';
import { recordPermissions } from './records';
import { bare, club, clubMatch, inClub, lineUp, type RouteName } from './shared';

export type ScreenKind = keyof ScreenCast['screens'];

type ScreenRequests = {
  [Name in RouteName]?: [
    may: ScreenKind[],
    request: (cast: ScreenCast) => RequestOf<(typeof api)[Name]>,
    what?: string,
  ][];
};

const BOTH: ScreenKind[] = ['station', 'wall'];
const STATION: ScreenKind[] = ['station'];
const NEITHER: ScreenKind[] = [];
const ELSEWHERE = 'at another station';

const point = { body: { events: pointsForA(1) } };
const firstTurn = { body: { scorerTurn: 0 } };
const ownMatch = (cast: ScreenCast) => ({ params: { id: cast.own.id } });
const otherClub = (cast: ScreenCast) => ({ params: { clubId: cast.otherClubId } });
const seating = (cast: ScreenCast, matchId: string, stationId: string) => ({
  ...inClub(cast, { matchId }),
  body: { ...lineUp(cast), stationId },
});
const checkingIn = (cast: ScreenCast, playerIds: string[]) => ({
  ...club(cast),
  body: { localDate, playerIds },
});

/** What a club screen may ask. A route with no row here must be refused to both kinds. */
export const SCREEN_REQUESTS: ScreenRequests = {
  renewToken: [[BOTH, bare]],
  getTonight: [
    [BOTH, club],
    [NEITHER, otherClub, 'of another club'],
  ],
  listGroups: [[BOTH, club]],
  listPlayers: [
    [STATION, club],
    [NEITHER, otherClub, 'of another club'],
  ],
  checkIn: [
    [STATION, (cast) => checkingIn(cast, [cast.roles.member.id, cast.regularId])],
    [NEITHER, (cast) => checkingIn(cast, [cast.others.players[0]!.checkInId!]), 'a guest'],
  ],
  joinQueue: [
    [
      STATION,
      (cast) => ({
        ...club(cast),
        body: { id: randomUUID(), sport: 'tt', checkInIds: [cast.checkInOf('Dev')] },
      }),
    ],
  ],
  leaveQueue: [[STATION, (cast) => inClub(cast, { entryId: cast.entryId })]],
  seatPlayers: [
    [STATION, (cast) => seating(cast, cast.own.id, cast.stationId)],
    [NEITHER, (cast) => seating(cast, randomUUID(), cast.club.stations[0]!.id), ELSEWHERE],
  ],
  cancelSeating: [
    [STATION, (cast) => cast.onMatch(cast.own)],
    [NEITHER, (cast) => cast.onMatch(cast.open), ELSEWHERE],
  ],
  freeStation: [
    [STATION, (cast) => cast.onMatch(cast.ownFinished)],
    [NEITHER, (cast) => cast.onMatch(cast.finished), ELSEWHERE],
  ],
  markGone: [
    [
      NEITHER,
      (cast) => ({
        ...cast.onMatch(cast.finished),
        body: { checkInIds: [cast.checkInOf('Chen')] },
      }),
      ELSEWHERE,
    ],
  ],
  checkMatches: [[STATION, (cast) => ({ body: { ids: [cast.own.id] } })]],
  sendOfflineMatch: [[STATION, recordPermissions.sendOfflineMatch[0]![1]]],
  getMatch: [
    [STATION, ownMatch],
    [NEITHER, clubMatch, ELSEWHERE],
  ],
  postEvents: [
    [STATION, (cast) => ({ ...ownMatch(cast), ...point })],
    [NEITHER, (cast) => ({ ...clubMatch(cast), ...point }), ELSEWHERE],
  ],
  takeOverMatch: [
    [STATION, (cast) => ({ ...ownMatch(cast), ...firstTurn })],
    [NEITHER, (cast) => ({ params: { id: cast.open.id }, ...firstTurn }), ELSEWHERE],
  ],
};

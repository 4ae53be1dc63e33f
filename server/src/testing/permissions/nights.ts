import type { nightApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { localDate } from '../night';
import {
  MEMBERS,
  PLAYERS,
  STAFF,
  club,
  inClub,
  thisNight,
  lineUp,
  type Permissions,
} from './shared';

const seating = (openScoring: boolean) => (cast: Cast) => ({
  ...inClub(cast, { matchId: randomUUID() }),
  body: { ...lineUp(cast), stationId: cast.club.stations[2]!.id, openScoring },
});
const queueing = (name: 'Asha' | 'Ben') => (cast: Cast) => ({
  ...club(cast),
  body: { id: randomUUID(), sport: 'carrom' as const, checkInIds: [cast.checkInOf(name)] },
});
const absentee = (cast: Cast) => ({ body: { checkInIds: [cast.checkInOf('Ben')] } });

export const nightPermissions: Permissions<typeof nightApi> = {
  getTonight: [[MEMBERS, club]],
  checkIn: [
    [MEMBERS, (cast) => ({ ...club(cast), body: { localDate } }), 'oneself'],
    [
      STAFF,
      (cast) => ({ ...club(cast), body: { localDate, userIds: [cast.bystander.id] } }),
      'someone else',
    ],
  ],
  checkInGuest: [
    [
      STAFF,
      (cast) => ({ ...club(cast), body: { localDate, checkInId: randomUUID(), name: 'Sam' } }),
    ],
  ],
  checkOut: [
    [PLAYERS, (cast) => inClub(cast, { checkInId: cast.checkInOf('Asha') }), 'the player'],
    [STAFF, (cast) => inClub(cast, { checkInId: cast.checkInOf('Ben') }), 'someone else'],
  ],
  closeNight: [[STAFF, thisNight]],
  reopenNight: [[STAFF, thisNight]],
  markGone: [
    [
      PLAYERS,
      (cast) => ({ ...cast.onMatch(cast.finished), ...absentee(cast) }),
      "after the player's match",
    ],
    [STAFF, (cast) => ({ ...cast.onMatch(cast.others), ...absentee(cast) }), "at someone else's"],
  ],
  seatPlayers: [
    [PLAYERS, seating(false), 'to score it'],
    [STAFF, seating(true), 'leaving the scoring open'],
  ],
  cancelSeating: [
    [PLAYERS, (cast) => cast.onMatch(cast.live), "the player's own"],
    [STAFF, (cast) => cast.onMatch(cast.others), "someone else's"],
  ],
  freeStation: [
    [PLAYERS, (cast) => cast.onMatch(cast.finished), "held for the player's choice"],
    [STAFF, (cast) => cast.onMatch(cast.live), 'in play'],
  ],
  joinQueue: [
    [PLAYERS, queueing('Asha'), "the player's team"],
    [STAFF, queueing('Ben'), "someone else's"],
  ],
  leaveQueue: [
    [PLAYERS, (cast) => inClub(cast, { entryId: cast.ownEntryId }), "the player's team"],
    [STAFF, (cast) => inClub(cast, { entryId: cast.otherEntryId }), "someone else's"],
  ],
  moveQueueEntry: [
    [STAFF, (cast) => ({ ...inClub(cast, { entryId: cast.ownEntryId }), body: { position: 1 } })],
  ],
};

import type { recordApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { SINGLES } from '../evening';
import {
  ACCOUNTS,
  ITS_SCORER,
  MEMBERS,
  STAFF,
  club,
  inClub,
  thisNight,
  clubMatch,
  casualMatch,
  lineUp,
  type Permissions,
} from './shared';

const entries = [{ type: 'final' as const, scoreA: 10, scoreB: 7 }];

const lastYear = { body: { date: '2026-01-06' } };
const offlineMatch = {
  setup: SINGLES,
  players: (['A1', 'B1'] as const).map((seat) => ({ seat, playerId: randomUUID(), name: seat })),
  startedAt: Date.parse('2027-01-05T19:00Z'),
  localDate: '2027-01-05',
  events: [],
};

export const recordPermissions: Permissions<typeof recordApi> = {
  listNights: [[MEMBERS, (cast) => ({ ...club(cast), query: {} })]],
  getNight: [[MEMBERS, thisNight]],
  listMyMatches: [[ACCOUNTS, () => ({ query: {} })]],
  listPlayerMatches: [
    [MEMBERS, (cast) => ({ ...inClub(cast, { playerId: cast.bystander.id }), query: {} })],
  ],
  getMatchRecord: [
    [MEMBERS, clubMatch, 'of a club'],
    [ITS_SCORER, casualMatch, 'casual'],
  ],
  addResult: [
    [
      STAFF,
      (cast) => ({
        ...inClub(cast, { sessionId: cast.sessionId, matchId: randomUUID() }),
        body: { ...lineUp(cast), entries },
      }),
    ],
  ],
  correctResult: [[STAFF, (cast) => ({ ...cast.onMatch(cast.finished), body: { entries } })]],
  setVoided: [[STAFF, (cast) => ({ ...cast.onMatch(cast.finished), body: { voided: true } })]],
  correctCasualMatch: [
    [ITS_SCORER, (cast) => ({ ...casualMatch(cast), body: { entries } })],
    [[], (cast) => ({ ...clubMatch(cast), body: { entries } }), 'of a club'],
  ],
  markMySeat: [
    [ITS_SCORER, (cast) => ({ ...casualMatch(cast), body: { seat: 'B1' } })],
    [[], (cast) => ({ ...clubMatch(cast), body: { seat: 'B1' } }), 'of a club'],
  ],
  deleteCasualMatch: [
    [ITS_SCORER, casualMatch],
    [[], clubMatch, 'of a club'],
  ],
  addPastNight: [[STAFF, (cast) => ({ ...club(cast), ...lastYear })]],
  changeNightDate: [[STAFF, (cast) => ({ ...thisNight(cast), ...lastYear })]],
  deleteEmptyNight: [[STAFF, (cast) => inClub(cast, { sessionId: randomUUID() })]],
  sendOfflineMatch: [
    [MEMBERS, (cast) => ({ ...inClub(cast, { matchId: randomUUID() }), body: offlineMatch })],
  ],
  listWaitingMatches: [[STAFF, club]],
  decideWaitingMatch: [
    [STAFF, (cast) => ({ ...cast.onMatch(cast.finished), body: { accepted: true } })],
  ],
  exportResults: [[STAFF, (cast) => ({ ...club(cast), query: {} })]],
};

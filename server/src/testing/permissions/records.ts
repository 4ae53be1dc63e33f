import type { recordApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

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

export const recordPermissions: Permissions<typeof recordApi> = {
  listNights: [[MEMBERS, (cast) => ({ ...club(cast), query: {} })]],
  getNight: [[MEMBERS, thisNight]],
  listMyMatches: [[ACCOUNTS, () => ({ query: {} })]],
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
  exportResults: [[STAFF, (cast) => ({ ...club(cast), query: {} })]],
};

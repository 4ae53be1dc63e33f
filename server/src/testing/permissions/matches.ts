import type { matchApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { pointsForA, SINGLES } from '../evening';
import {
  ACCOUNTS,
  ITS_SCORER,
  MEMBERS,
  PLAYERS,
  STAFF,
  bare,
  clubMatch,
  casualMatch,
  type Permissions,
} from './shared';

const point = { body: { events: pointsForA(1) } };
const firstTurn = { body: { scorerTurn: 0 } };
const newCasualMatch = (id: string) => ({
  params: { id },
  body: {
    setup: SINGLES,
    players: [
      { seat: 'A1' as const, name: 'Me' },
      { seat: 'B1' as const, name: 'You' },
    ],
  },
});

export const matchPermissions: Permissions<typeof matchApi> = {
  createCasualMatch: [
    [ACCOUNTS, () => newCasualMatch(randomUUID()), 'a new one'],
    [ITS_SCORER, (cast) => newCasualMatch(cast.casualId), 'a repeat'],
    [[], (cast) => newCasualMatch(cast.live.id), "under a club match's id"],
  ],
  getMatch: [
    [MEMBERS, clubMatch, 'of a club'],
    [ITS_SCORER, casualMatch, 'casual'],
  ],
  postEvents: [
    [ITS_SCORER, (cast) => ({ ...clubMatch(cast), ...point }), 'of a club'],
    [ITS_SCORER, (cast) => ({ ...casualMatch(cast), ...point }), 'casual'],
  ],
  takeOverMatch: [
    [PLAYERS, (cast) => ({ params: { id: cast.open.id }, ...firstTurn }), 'open to claim'],
    [PLAYERS, (cast) => ({ ...clubMatch(cast), ...firstTurn }), "the player's own"],
    [STAFF, (cast) => ({ params: { id: cast.others.id }, ...firstTurn }), "someone else's"],
    [ITS_SCORER, (cast) => ({ ...casualMatch(cast), ...firstTurn }), 'casual'],
  ],
  checkMatches: [[ACCOUNTS, (cast) => ({ body: { ids: [cast.live.id] } })]],
  listLiveCasualMatches: [[ACCOUNTS, bare]],
};

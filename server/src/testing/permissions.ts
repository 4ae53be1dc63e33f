import type { api, RequestOf } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { pointsForA, SINGLES } from './evening';
import { localDate } from './night';
import type { Cast, RoleName } from './roles';

const OWNER: RoleName[] = ['owner'];
const STAFF: RoleName[] = ['staff', ...OWNER];
const PLAYERS: RoleName[] = ['player', ...STAFF];
export const MEMBERS: RoleName[] = ['member', ...PLAYERS];
export const ACCOUNTS: RoleName[] = ['outsider', 'pending', 'removed', ...MEMBERS];
export const ANYONE: RoleName[] = ['nobody', ...ACCOUNTS];
const ITS_SCORER: RoleName[] = ['player'];

export type RouteName = keyof typeof api;

/** Who may make a request, the request, and what it is if the route has several. */
export type Permission<Name extends RouteName = RouteName> = [
  may: RoleName[],
  request: (cast: Cast) => RequestOf<(typeof api)[Name]>,
  what?: string,
];

const bare = () => ({});
const club = ({ params }: Cast) => ({ params });
const inClub = <Ids extends object>(cast: Cast, ids: Ids) => ({
  params: { ...cast.params, ...ids },
});
const bystander = (cast: Cast) => inClub(cast, { userId: cast.bystander.id });
const coOwner = (cast: Cast) => inClub(cast, { userId: cast.members[5].id });
const announcement = (cast: Cast) => inClub(cast, { announcementId: cast.announcementId });
const thisNight = (cast: Cast) => inClub(cast, { sessionId: cast.sessionId });
const clubMatch = (cast: Cast) => ({ params: { id: cast.live.id } });
const casualMatch = (cast: Cast) => ({ params: { id: cast.casualId } });
const entries = [{ type: 'final' as const, scoreA: 10, scoreB: 7 }];
const point = { body: { events: pointsForA(1) } };
const firstTurn = { body: { scorerTurn: 0 } };

const lineUp = (cast: Cast) => ({
  setup: SINGLES,
  players: [
    { seat: 'A1' as const, checkInId: cast.checkInOf('Asha') },
    { seat: 'B1' as const, checkInId: cast.checkInOf('Ben') },
  ],
});

const seating = (openScoring: boolean) => (cast: Cast) => ({
  ...inClub(cast, { matchId: randomUUID() }),
  body: { ...lineUp(cast), stationId: cast.club.stations[2]!.id, openScoring },
});

const queueing = (name: 'Asha' | 'Ben') => (cast: Cast) => ({
  ...club(cast),
  body: { id: randomUUID(), sport: 'carrom' as const, checkInIds: [cast.checkInOf(name)] },
});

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

/** Written from the club's rules, and not from the routes' `access`, which it checks. */
export const PERMISSIONS: { [Name in RouteName]: Permission<Name>[] } = {
  health: [[ANYONE, bare]],
  requestSignIn: [[ANYONE, () => ({ body: { email: `${randomUUID()}@example.org` } })]],
  verifySignIn: [[ANYONE, () => ({ body: { phone: '+447700900123', code: '000000' } })]],
  renewToken: [[ACCOUNTS, bare]],
  signOut: [[ACCOUNTS, bare]],
  getMe: [[ACCOUNTS, bare]],
  renameMe: [[ACCOUNTS, () => ({ body: { displayName: 'Renamed' } })]],
  deleteMe: [[ACCOUNTS, bare]],

  listMyClubs: [[ACCOUNTS, bare]],
  createClub: [[ACCOUNTS, () => ({ body: { name: 'New', sports: ['tt'], tableCount: 1 } })]],
  joinClub: [[ACCOUNTS, (cast) => ({ body: { code: cast.club.inviteCode! } })]],
  getClub: [[MEMBERS, club]],
  changeClub: [[STAFF, (cast) => ({ ...club(cast), body: { rulesText: 'Be kind' } })]],
  renewInviteCode: [[STAFF, club]],
  leaveClub: [[MEMBERS, club]],
  listMembers: [[MEMBERS, club]],
  approveMember: [[STAFF, (cast) => inClub(cast, { userId: cast.roles.pending.id })]],
  changeRole: [
    [STAFF, (cast) => ({ ...bystander(cast), body: { role: 'staff' } }), 'making staff'],
    [OWNER, (cast) => ({ ...bystander(cast), body: { role: 'owner' } }), 'making an owner'],
    [OWNER, (cast) => ({ ...coOwner(cast), body: { role: 'staff' } }), 'demoting an owner'],
  ],
  removeMember: [
    [STAFF, bystander, 'a member'],
    [OWNER, coOwner, 'an owner'],
  ],

  listAnnouncements: [[MEMBERS, club]],
  postAnnouncement: [
    [STAFF, (cast) => ({ ...club(cast), body: { id: randomUUID(), body: 'Hi', pinned: false } })],
  ],
  editAnnouncement: [[STAFF, (cast) => ({ ...announcement(cast), body: { pinned: true } })]],
  deleteAnnouncement: [[STAFF, announcement]],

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
  listLiveCasualMatches: [[ACCOUNTS, bare]],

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
  getMyStats: [[ACCOUNTS, bare]],
  getClubStats: [[MEMBERS, club]],
};

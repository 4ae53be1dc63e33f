import type { api, RequestOf } from '@club-scoreboard/core';

import { SINGLES } from '../evening';
import type { Cast, RoleName } from '../roles';

export const OWNER: RoleName[] = ['owner'];
export const STAFF: RoleName[] = ['staff', ...OWNER];
export const PLAYERS: RoleName[] = ['player', ...STAFF];
export const MEMBERS: RoleName[] = ['member', ...PLAYERS];
export const ACCOUNTS: RoleName[] = ['outsider', 'pending', 'removed', ...MEMBERS];
export const ANYONE: RoleName[] = ['nobody', ...ACCOUNTS];
export const ITS_SCORER: RoleName[] = ['player'];

export type RouteName = keyof typeof api;

/** Who may make a request, the request, and what it is if the route has several. */
export type Permission<Name extends RouteName = RouteName> = [
  may: RoleName[],
  request: (cast: Cast) => RequestOf<(typeof api)[Name]>,
  what?: string,
];

/** A row for each route of one part of the contract. */
export type Permissions<Part> = { [Name in keyof Part & RouteName]: Permission<Name>[] };

export const bare = () => ({});
export const club = ({ params }: Cast) => ({ params });
export const inClub = <Ids extends object>(cast: Cast, ids: Ids) => ({
  params: { ...cast.params, ...ids },
});
export const thisNight = (cast: Cast) => inClub(cast, { sessionId: cast.sessionId });
export const clubMatch = (cast: Cast) => ({ params: { id: cast.live.id } });
export const casualMatch = (cast: Cast) => ({ params: { id: cast.casualId } });
export const lineUp = (cast: Cast) => ({
  setup: SINGLES,
  players: [
    { seat: 'A1' as const, checkInId: cast.checkInOf('Asha') },
    { seat: 'B1' as const, checkInId: cast.checkInOf('Ben') },
  ],
});

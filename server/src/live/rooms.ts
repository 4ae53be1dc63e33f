import type { ClientMessages, ServerMessages } from '@club-scoreboard/core';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { SignIn } from '../accounts/signIns';

export type LiveServer = Server<ClientMessages, ServerMessages, DefaultEventsMap, SignIn>;
export type LiveSocket = Socket<ClientMessages, ServerMessages, DefaultEventsMap, SignIn>;
type Audience = Pick<ReturnType<LiveServer['to']>, 'emit'>;

/** Reaches sockets on every process. Call it from `afterCommit`. */
export interface Live {
  toClub: (clubId: string) => Audience;
  toUser: (userId: string) => Audience;
  dropMember: (clubId: string, userId: string) => void;
  dropSignIn: (signInId: string) => void;
}

export const CLUB_ROOM = 'club:';
export const clubRoom = (clubId: string): string => CLUB_ROOM + clubId;
export const userRoom = (userId: string): string => `user:${userId}`;
export const signInRoom = (signInId: string): string => `sign-in:${signInId}`;

export function createLive(io: LiveServer): Live {
  // The PostgreSQL adapter acts on its own sockets only once it has published, so do those first.
  const everywhere = (room: string): ReturnType<LiveServer['in']>[] => [
    io.local.in(room),
    io.in(room),
  ];
  return {
    toClub: (clubId) => io.to(clubRoom(clubId)),
    toUser: (userId) => io.to(userRoom(userId)),
    dropMember: (clubId, userId) =>
      everywhere(userRoom(userId)).forEach((sockets) => sockets.socketsLeave(clubRoom(clubId))),
    dropSignIn: (signInId) =>
      everywhere(signInRoom(signInId)).forEach((sockets) => sockets.disconnectSockets(true)),
  };
}

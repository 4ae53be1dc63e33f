import type { ClientMessages, ServerMessages } from '@club-scoreboard/core';
import type { Server, Socket } from 'socket.io';

import type { Caller } from '../http/authenticate';

type Message<Name extends keyof ServerMessages> = Parameters<ServerMessages[Name]>;

interface ProcessMessages {
  relay: (room: string, name: keyof ServerMessages, message: Message<keyof ServerMessages>) => void;
}

export type LiveServer = Server<ClientMessages, ServerMessages, ProcessMessages, Caller>;
export type LiveSocket = Socket<ClientMessages, ServerMessages, ProcessMessages, Caller>;

interface Audience {
  emit: <Name extends keyof ServerMessages>(name: Name, ...message: Message<Name>) => void;
}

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
/** Every club screen is in it, beside its own club's room. */
export const SCREENS_ROOM = 'screens';

const SCREENS_HEAR = new Set<keyof ServerMessages>([
  'club:tonight',
  'club:tonightChanged',
  'club:changed',
  'match:scored',
  'match:changed',
  'account:changed',
]);

/**
 * The PostgreSQL adapter acts on a process's own sockets only once it has published, which is late
 * and in any order. So each action is done here first, and then passed to the other processes.
 */
export function createLive(io: LiveServer, clustered: boolean): Live {
  const emitHere: ProcessMessages['relay'] = (room, name, message) => {
    const sockets = io.local.to(room);
    (SCREENS_HEAR.has(name) ? sockets : sockets.except(SCREENS_ROOM)).emit(name, ...message);
  };
  io.on('relay', emitHere);
  const audience = (room: string): Audience => ({
    emit(name, ...message) {
      emitHere(room, name, message);
      if (clustered) io.serverSideEmit('relay', room, name, message);
    },
  });
  const everywhere = (room: string): ReturnType<LiveServer['in']>[] => [
    io.local.in(room),
    io.in(room),
  ];
  return {
    toClub: (clubId) => audience(clubRoom(clubId)),
    toUser: (userId) => audience(userRoom(userId)),
    dropMember: (clubId, userId) =>
      everywhere(userRoom(userId)).forEach((sockets) => sockets.socketsLeave(clubRoom(clubId))),
    dropSignIn: (signInId) =>
      everywhere(signInRoom(signInId)).forEach((sockets) => sockets.disconnectSockets(true)),
  };
}

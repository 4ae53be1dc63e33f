import {
  LIVE_PATH,
  type ClientMessages,
  type EventsAck,
  type EventsPost,
  type ServerMessages,
} from '@club-scoreboard/core';
import { io, type Socket } from 'socket.io-client';
import { shallow } from 'zustand/vanilla/shallow';

import { createRetry, FIRST_RETRY_MS, LONGEST_RETRY_MS, systemClock } from '../platform/clock';
import { createSignal, type Unsubscribe } from '../platform/signal';

/** Well inside the limit on a message's size. */
const EVENTS_PER_MESSAGE = 20;
const ACK_WAIT_MS = 500;

interface LiveIdentity {
  serverUrl: string;
  token: string;
  deviceId: string;
}

const messages = createSignal<{ name: string; message: unknown }>();
const resync = createSignal();
const interruptions = createSignal<{ refused: boolean; hung: boolean }>();
const clubs = new Set<string>();

let socket: Socket<ServerMessages, ClientMessages> | null = null;
let connectedTo: LiveIdentity | null = null;
/** A socket takes long to notice that it is dead. Once it misses an answer, it must be heard first. */
let silent = false;

// socket.io reconnects by itself, except after the server has refused or dropped it on purpose.
const retry = createRetry(systemClock, () => socket?.connect());

export function onLive<Name extends keyof ServerMessages>(
  wanted: Name,
  listener: ServerMessages[Name],
): Unsubscribe {
  return messages.listen(({ name, message }) => {
    if (name === wanted) (listener as (message: unknown) => void)(message);
  });
}

/** Messages may have been missed: fetch again whatever they keep fresh. */
export const onResync = resync.listen;
export const requestResync = resync.emit;

/** The feed broke off or fell silent, or the server would not take its token. */
export const onInterruption = interruptions.listen;

/** What was fetched before the room was joined may be old by now, so a resync follows. */
async function join(clubIds: string[]): Promise<void> {
  const joining = socket;
  if (!joining?.connected) return;
  await Promise.allSettled(clubIds.map((clubId) => joining.emitWithAck('club:watch', { clubId })));
  if (joining.connected) resync.emit();
}

/** Hears that club from now until the account signs out. */
export function watchClub(clubId: string): void {
  if (clubs.has(clubId)) return;
  clubs.add(clubId);
  void join([clubId]);
}

/** The short way for a few events. Null unless the server has committed them. Never throws. */
export async function postLive(post: EventsPost): Promise<EventsAck | null> {
  if (!socket?.connected || silent || post.body.events.length > EVENTS_PER_MESSAGE) return null;
  try {
    const answer = await socket.timeout(ACK_WAIT_MS).emitWithAck('match:score', post);
    return 'code' in answer ? null : answer;
  } catch {
    silent = true;
    return null;
  }
}

export function connectLive({ serverUrl, token, deviceId }: LiveIdentity): void {
  if (shallow(connectedTo, { serverUrl, token, deviceId })) return;
  closeSocket();
  connectedTo = { serverUrl, token, deviceId };
  const opened: NonNullable<typeof socket> = io(serverUrl, {
    path: LIVE_PATH,
    auth: { token, deviceId },
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
  });
  const interrupted = (reason: Socket.DisconnectReason | Error): void => {
    if (socket !== opened) return;
    if (!opened.active) retry.later();
    interruptions.emit({ refused: !opened.active, hung: reason === 'ping timeout' });
  };
  socket = opened
    .onAny((name: string, message: unknown) => {
      silent = false;
      messages.emit({ name, message });
    })
    .on('connect', () => {
      silent = false;
      retry.reset();
      void join([...clubs]);
    })
    // A membership may have begun, so a room that was refused may now be open.
    .on('account:changed', () => void join([...clubs]))
    .on('disconnect', interrupted)
    .on('connect_error', interrupted);
}

/** Skips the wait before the next attempt, when the server is known to be back. */
export function reconnectLive(): void {
  if (!connectedTo || socket?.connected) return;
  const identity = connectedTo;
  closeSocket();
  connectLive(identity);
}

export function closeSocket(): void {
  const closing = socket;
  socket = null;
  connectedTo = null;
  retry.reset();
  closing?.disconnect();
}

export function unwatchClubs(): void {
  closeSocket();
  clubs.clear();
}

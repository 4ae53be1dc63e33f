import {
  type ClientMessages,
  type ErrorBody,
  LIVE_PATH,
  type ServerMessages,
} from '@club-scoreboard/core';
import { io, type Socket } from 'socket.io-client';

type Payload<Name extends keyof ServerMessages> = Parameters<ServerMessages[Name]>[0];

export interface TestSocket {
  socket: Socket<ServerMessages, ClientMessages>;
  watch: (clubId: string) => Promise<{ ok: true } | ErrorBody>;
  /** Every message of that name which this process of the server has sent so far. */
  heard: <Name extends keyof ServerMessages>(name: Name) => Promise<Payload<Name>[]>;
}

/** Rejects with the server's refusal in `data`. */
export async function connectSocket(
  url: string,
  token: string,
  deviceId?: string,
): Promise<TestSocket> {
  const socket: TestSocket['socket'] = io(url, {
    path: LIVE_PATH,
    auth: { token, deviceId },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const messages: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => messages.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  }).catch((error: unknown) => {
    socket.close();
    throw error;
  });
  const watch: TestSocket['watch'] = (clubId) => socket.emitWithAck('club:watch', { clubId });
  return {
    socket,
    watch,
    heard: async <Name extends keyof ServerMessages>(name: Name) => {
      // A socket keeps its order, so any reply comes after everything sent before it.
      if (socket.connected) await watch('');
      return messages.filter((sent) => sent.name === name).map((m) => m.payload as Payload<Name>);
    },
  };
}

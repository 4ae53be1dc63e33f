import { LIVE_PATH, liveAuthSchema, watchSchema } from '@club-scoreboard/core';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';

import { authenticate, requireSignIn } from '../accounts/signIns';
import type { Context } from '../context';
import { requireMembership } from '../http/access';
import { parseInput, toRefusal } from '../http/errors';
import { Refusal } from '../Refusal';
import {
  CLUB_ROOM,
  clubRoom,
  type LiveServer,
  type LiveSocket,
  signInRoom,
  userRoom,
} from './rooms';

const MESSAGE_BYTES = 8 * 1024;
const WATCHES_PER_MINUTE = 600;

export function createLiveServer(app: FastifyInstance): LiveServer {
  const io: LiveServer = new Server(app.server, {
    path: LIVE_PATH,
    serveClient: false,
    maxHttpBufferSize: MESSAGE_BYTES,
    cors: { origin: '*' },
  });
  // Ending the transports, and not the sockets, lets the apps reconnect by themselves.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });
  return io;
}

/** Takes a socket out of what it may no longer hear. */
export async function recheck(context: Context, socket: LiveSocket): Promise<void> {
  const onRefusal = (drop: () => unknown) => (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    drop();
  };
  await requireSignIn(context, socket.data).catch(onRefusal(() => socket.disconnect(true)));
  for (const room of [...socket.rooms].filter((name) => name.startsWith(CLUB_ROOM))) {
    await requireMembership(context.db, room.slice(CLUB_ROOM.length), socket.data.userId).catch(
      onRefusal(() => socket.leave(room)),
    );
  }
}

async function watch(context: Context, socket: LiveSocket, message: unknown): Promise<void> {
  const { clubId } = parseInput(watchSchema, message);
  await requireMembership(context.db, clubId, socket.data.userId);
  if (!socket.connected) return;
  await socket.join(clubRoom(clubId));
  // A removal that committed during the check above found no room to leave.
  await recheck(context, socket);
}

function listen(context: Context, socket: LiveSocket): void {
  void socket.join([userRoom(socket.data.userId), signInRoom(socket.data.signInId)]);
  let allowance = { used: 0, expiresAt: 0 };
  socket.on('club:watch', async (message, reply) => {
    const answer = typeof reply === 'function' ? reply : (): void => undefined;
    if (allowance.expiresAt <= context.now()) {
      allowance = { used: 0, expiresAt: context.now() + 60_000 };
    }
    try {
      if (++allowance.used > WATCHES_PER_MINUTE) {
        throw new Refusal('rate_limited', 'Too many messages. Wait a minute.');
      }
      await watch(context, socket, message);
      answer({ ok: true });
    } catch (error) {
      answer(toRefusal(error, context.log).body);
    }
  });
}

export function addLiveFeed(io: LiveServer, context: Context): void {
  io.use(async (socket, next) => {
    try {
      const token = liveAuthSchema.safeParse(socket.handshake.auth).data?.token ?? '';
      socket.data = await authenticate(context, token);
      next();
    } catch (error) {
      const { body, code, message } = toRefusal(error, context.log);
      // A client stops trying after a refusal, and goes on trying after a lost connection.
      if (code === 'server_error') socket.conn.close();
      else next(Object.assign(new Error(message), { data: body }));
    }
  });
  io.on('connection', (socket) => listen(context, socket));
}

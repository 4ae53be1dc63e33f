import { LIMITS, LIVE_PATH, liveAuthSchema } from '@club-scoreboard/core';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';

import { authenticate } from '../http/authenticate';
import type { Context } from '../context';
import { toRefusal } from '../http/errors';
import type { Route } from '../http/serve';
import { answerMessages, messageHandlers } from './messages';
import { type LiveServer, SCREENS_ROOM, signInRoom, userRoom } from './rooms';

export function createLiveServer(app: FastifyInstance): LiveServer {
  const io: LiveServer = new Server(app.server, {
    path: LIVE_PATH,
    serveClient: false,
    maxHttpBufferSize: LIMITS.messageBytes,
    // A watcher that hears nothing for the sum of these takes the network for lost.
    pingInterval: 2000,
    pingTimeout: 2500,
    cors: { origin: '*' },
  });
  // Ending the transports, and not the sockets, lets the apps reconnect by themselves.
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });
  return io;
}

export function addLiveFeed(io: LiveServer, context: Context, routes: Route[]): void {
  const handlers = messageHandlers(routes);
  io.use(async (socket, next) => {
    try {
      const { token = '', deviceId } = liveAuthSchema.safeParse(socket.handshake.auth).data ?? {};
      socket.data = { ...(await authenticate(context, token)), deviceId };
      if (socket.data.screen) await socket.join(SCREENS_ROOM);
      next();
    } catch (error) {
      const { body, code, message } = toRefusal(error, context.log);
      // A client stops trying after a refusal, and goes on trying after a lost connection.
      if (code === 'server_error') socket.conn.close();
      else next(Object.assign(new Error(message), { data: body }));
    }
  });
  io.on('connection', (socket) => {
    void socket.join([userRoom(socket.data.userId), signInRoom(socket.data.signInId)]);
    answerMessages(context, socket, handlers);
  });
}

import { api, type ClientMessages, watchSchema } from '@club-scoreboard/core';
import { z } from 'zod';

import { requireSignIn } from '../http/authenticate';
import type { Context } from '../context';
import { requireMembership } from '../http/access';
import { parseInput, toRefusal } from '../http/errors';
import { callRoute, OK, type Route } from '../http/serve';
import { Refusal } from '../Refusal';
import { recheck } from './recheck';
import { clubRoom, type LiveSocket } from './rooms';

/** Of each kind, so that scoring never uses up what watching needs. */
const MESSAGES_PER_MINUTE = 600;

const requestSchema = z.looseObject({});

type Handler = (context: Context, socket: LiveSocket, message: unknown) => Promise<unknown>;

type Handlers = Record<keyof ClientMessages, Handler>;

const watchClub: Handler = async (context, socket, message) => {
  const { clubId } = parseInput(watchSchema, message);
  await requireMembership(context.db, clubId, socket.data.userId);
  if (!socket.connected) return OK;
  await socket.join(clubRoom(clubId));
  // A removal that committed during the check above found no room to leave.
  await recheck(context, socket);
  return OK;
};

export function messageHandlers(routes: Route[]): Handlers {
  const eventsRoute = routes.find(({ endpoint }) => endpoint === api.postEvents);
  if (!eventsRoute) throw new Error('No route takes events');
  return {
    'club:watch': watchClub,
    async 'match:score'(context, { data, handshake }, message) {
      const { deviceId } = data;
      const caller = { deviceId, ...(await requireSignIn(context, data)) };
      const { params, query, body } = parseInput(requestSchema, message);
      const request = { params, query, body, deviceId, ip: handshake.address };
      return callRoute(context, eventsRoute, caller, request);
    },
  };
}

export function answerMessages(context: Context, socket: LiveSocket, handlers: Handlers): void {
  for (const [name, handle] of Object.entries(handlers)) {
    let allowance = { used: 0, expiresAt: 0 };
    const answerTo = async (message: unknown): Promise<unknown> => {
      if (allowance.expiresAt <= context.now()) {
        allowance = { used: 0, expiresAt: context.now() + 60_000 };
      }
      if (++allowance.used > MESSAGES_PER_MINUTE) {
        throw new Refusal('rate_limited', 'Too many messages. Wait a minute.');
      }
      return handle(context, socket, message);
    };
    socket.on(name as keyof ClientMessages, async (message: unknown, reply: unknown) => {
      const answer = await answerTo(message).catch((error) => toRefusal(error, context.log).body);
      if (typeof reply === 'function') reply(answer);
    });
  }
}

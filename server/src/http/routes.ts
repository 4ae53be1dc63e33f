import type { Endpoint } from '@club-scoreboard/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticate, type Caller } from '../accounts/signIns';
import type { Context } from '../context';
import { admit } from './access';
import { parseInput } from './errors';
import { describeEndpoint } from './openapi';
import type { Download, Route } from './serve';

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

async function identify(context: Context, request: FastifyRequest): Promise<Caller> {
  const signIn = await authenticate(context, tokenOf(request));
  return { ...signIn, deviceId: request.headers['x-device-id']?.toString() };
}

/** Access comes before the body, so that an outsider learns nothing from validation. */
async function prepareCall(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<object> {
  const caller = endpoint.access === 'public' ? null : await identify(context, request);
  const params = endpoint.params ? parseInput(endpoint.params, request.params) : {};
  const membership =
    caller && (await admit(context, endpoint, caller.userId, params as Record<string, string>));
  const query = endpoint.query && parseInput(endpoint.query, request.query);
  const body = endpoint.body && parseInput(endpoint.body, request.body);
  return { context, caller, membership, params, query, body, ip: request.ip };
}

export function addRoute(app: FastifyInstance, context: Context, route: Route): void {
  const { endpoint, handle } = route;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { swaggerTransform: (document) => describeEndpoint(endpoint, document) },
    handler: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const answer = await handle((await prepareCall(context, endpoint, request)) as never);
      if (!endpoint.download) return answer;
      const { filename, content } = answer as Download;
      const name = encodeURIComponent(filename).replace(/['()*]/g, '-');
      return reply
        .type(`${endpoint.download}; charset=utf-8`)
        .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
        .send(content);
    },
  });
}

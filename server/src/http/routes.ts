import type { FastifyInstance, FastifyRequest } from 'fastify';

import { authenticate, type Caller } from '../accounts/signIns';
import type { Context } from '../context';
import { describeEndpoint } from './openapi';
import { callRoute, type Download, type Route } from './serve';

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

async function identify(context: Context, request: FastifyRequest): Promise<Caller> {
  const signIn = await authenticate(context, tokenOf(request));
  return { ...signIn, deviceId: request.headers['x-device-id']?.toString() };
}

export function addRoute(app: FastifyInstance, context: Context, route: Route): void {
  const { endpoint } = route;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { swaggerTransform: (document) => describeEndpoint(endpoint, document) },
    handler: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const caller = endpoint.access === 'public' ? null : await identify(context, request);
      const answer = await callRoute(context, route, caller, request);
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

import { type Endpoint, UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@club-scoreboard/core';
import type { FastifyError, FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';

import type { Context } from '../context';
import { Refusal } from '../Refusal';
import { authenticate, type Caller } from './authenticate';
import { describeEndpoint } from './openapi';
import { admitRequest, callRoute, type Download, type Route } from './serve';

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function deviceIdOf(request: FastifyRequest): string | undefined {
  return request.headers['x-device-id']?.toString();
}

async function identify(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<Caller | null> {
  if (endpoint.access === 'public') return null;
  return { deviceId: deviceIdOf(request), ...(await authenticate(context, tokenOf(request))) };
}

function optionsOf(context: Context, route: Route): RouteOptions {
  const { endpoint } = route;
  return {
    method: endpoint.method,
    url: endpoint.path,
    config: { swaggerTransform: (document) => describeEndpoint(endpoint, document) },
    handler: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const { params, query, body, ip } = request;
      const caller = await identify(context, endpoint, request);
      const deviceId = deviceIdOf(request);
      const answer = await callRoute(context, route, caller, { params, query, body, ip, deviceId });
      if (!endpoint.download) return answer;
      const { filename, content } = answer as Download;
      const name = encodeURIComponent(filename).replace(/['()*]/g, '-');
      return reply
        .type(`${endpoint.download}; charset=utf-8`)
        .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
        .send(content);
    },
  };
}

/** Anything but JSON is the file itself. It is read only from someone who may send it. */
function addUploadRoute(app: FastifyInstance, context: Context, route: Route): void {
  const { endpoint } = route;
  void app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    const asBytes = { parseAs: 'buffer', bodyLimit: UPLOAD_BYTES } as const;
    scope.addContentTypeParser<Buffer>('*', asBytes, (_request, bytes, done) =>
      done(null, { file: bytes.toString('base64') }),
    );
    // Base64 takes a third more, and the other fields need room too.
    const asText = { parseAs: 'string', bodyLimit: UPLOAD_BYTES * 1.5 } as const;
    scope.addContentTypeParser(
      'application/json',
      asText,
      scope.getDefaultJsonParser('error', 'error'),
    );
    scope.route({
      ...optionsOf(context, route),
      preParsing: async (request) => {
        const caller = await identify(context, endpoint, request);
        await admitRequest(context, endpoint, caller, request.params);
      },
      errorHandler: (error: FastifyError) => {
        throw error.statusCode === 413 ? new Refusal('too_large', UPLOAD_TOO_LARGE) : error;
      },
    });
  });
}

export function addRoute(app: FastifyInstance, context: Context, route: Route): void {
  if (route.endpoint.upload) addUploadRoute(app, context, route);
  else app.route(optionsOf(context, route));
}

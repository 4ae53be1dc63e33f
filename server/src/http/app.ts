import { api, API_VERSION, API_VERSION_HEADER, LIMITS } from '@club-scoreboard/core';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { constants } from 'node:zlib';

import type { Context } from '../context';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import { toRefusal } from './errors';
import { addOpenApi } from './openapi';
import { addRoute, tokenOf } from './routes';
import type { Route } from './serve';
import { addWebApp } from './web';

/** Scores have an allowance of their own, so that nothing else an account does can hold them up. */
const SCORE_ALLOWANCE_FACTOR = 20;

export interface LogStream {
  write: (line: string) => void;
}

function refuse(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request.log);
  // Closing under a client that is still sending would reset it before it reads the refusal.
  reply.removeHeader('connection');
  void reply.code(refusal.status).type('application/json').send(refusal.body);
}

export function createApp(settings: Settings, stream?: LogStream): FastifyInstance {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 60_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: refuse,
    logger: {
      level: settings.logLevel,
      stream,
      // The query stays out of the log, since a sign-in link carries its token there.
      serializers: { req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }) },
    },
  });
  app.setErrorHandler(refuse);
  // HTTP clients label a POST that has no body in many ways.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) =>
    text ? void parseJson(request, text, done) : done(null),
  );
  return app;
}

async function addHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const secure = settings.publicUrl?.startsWith('https:') ?? false;
  // Fastify's plugin for it works the headers out again at every request.
  const setHeaders = helmet({
    // A club's own Wi-Fi is plain HTTP, where these break the page or fill the console.
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        connectSrc: ["'self'", 'http:', 'https:', 'ws:', 'wss:'],
        mediaSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(API_VERSION_HEADER, API_VERSION);
    setHeaders(request.raw, reply.raw, () => done());
  });
  // Any origin may call: there are no cookies, so a page has only the token that it was given.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Disposition', 'Retry-After', API_VERSION_HEADER],
    maxAge: 7200,
  });
}

/** Counts by account where there is one, since a whole club shares one network address. */
async function addRateLimit(app: FastifyInstance, { settings, signer }: Context): Promise<void> {
  const hidden = {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  };
  await app.register(rateLimit, {
    timeWindow: 60_000,
    cache: 50_000,
    addHeadersOnExceeding: hidden,
    allowList: (request) => !request.routeOptions.url?.startsWith('/api/'),
    keyGenerator: (request) => {
      const userId = signer.readToken(tokenOf(request))?.userId;
      if (!userId) return request.ip;
      return request.routeOptions.url === api.postEvents.path ? `scores ${userId}` : userId;
    },
    max: (_request, key) =>
      settings.requestsPerMinute * (key.startsWith('scores ') ? SCORE_ALLOWANCE_FACTOR : 1),
    errorResponseBuilder: () => new Refusal('rate_limited', 'Too many requests. Wait a minute.'),
  });
}

export async function addHttp(
  app: FastifyInstance,
  context: Context,
  routes: Route[],
): Promise<void> {
  await addHeaders(app, context.settings);
  await addRateLimit(app, context);
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    // The fastest settings: more effort takes longer than the bytes that it saves.
    zlibOptions: { level: 1, chunkSize: 64 * 1024 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 64 * 1024 },
  });
  await addOpenApi(app);
  for (const route of routes) addRoute(app, context, route);
  await addWebApp(app, context.settings.webDir);
}

import { type Endpoint, errorBodySchema, UPLOAD_BYTES, UPLOAD_TYPE } from '@club-scoreboard/core';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../../package.json';

export function describeEndpoint(
  { summary, access, params, query, body, response, download, upload }: Endpoint,
  document: Parameters<SwaggerTransform>[0],
): ReturnType<SwaggerTransform> {
  const content = { [download ?? 'application/json']: { schema: response } };
  return jsonSchemaTransform({
    ...document,
    schema: {
      summary,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ token: [], device: [] }],
      params,
      querystring: query,
      body,
      ...(upload && { consumes: [UPLOAD_TYPE], body: z.file().max(UPLOAD_BYTES) }),
      response: { 200: { content }, default: errorBodySchema },
    },
  });
}

export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Club Scoreboard', version },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          device: { type: 'apiKey', in: 'header', name: 'X-Device-Id' },
        },
      },
    },
  });
  app.get('/api/openapi.json', { schema: { summary: 'This document' } }, () => app.swagger());
}

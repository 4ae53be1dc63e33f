import { type Endpoint, errorBodySchema, UPLOAD_BYTES, UPLOAD_TYPE } from '@club-scoreboard/core';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';

export function describeEndpoint(
  { summary, access, params, query, body, response, download, upload }: Endpoint,
  document: Parameters<SwaggerTransform>[0],
): ReturnType<SwaggerTransform> {
  const content = { [download ?? 'application/json']: { schema: response } };
  const described = jsonSchemaTransform({
    ...document,
    schema: {
      summary,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ token: [], device: [] }],
      params,
      querystring: query,
      body,
      response: { 200: { content }, default: errorBodySchema },
    },
  });
  if (upload) {
    const bytes = { schema: { type: 'string', format: 'binary', maxLength: UPLOAD_BYTES } };
    const json = { schema: described.schema.body };
    described.schema.body = { content: { [UPLOAD_TYPE]: bytes, 'application/json': json } };
  }
  return described;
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

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';

import { Refusal } from '../Refusal';

// Expo puts a hash of the content in the names of bundles and assets.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build. Any other address that is not a file's or the API's opens the app. */
export async function addWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(staticFiles, {
      root,
      schemaHide: true,
      cacheControl: false,
      dotfiles: 'ignore',
      preCompressed: true,
      setHeaders: (reply, path) => {
        const lasting = HASHED_NAME.test(path.replace(/\.(br|gz)$/, ''));
        reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage = /^(GET|HEAD)$/.test(request.method) && !/^\/api(\/|$)/.test(path);
    if (root && isPage && !extname(path)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address');
  });
}

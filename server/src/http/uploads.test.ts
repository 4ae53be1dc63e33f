import { api, pathOf, UPLOAD_BYTES, UPLOAD_TYPE } from '@club-scoreboard/core';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';

import { testServer } from '../testing';
import { openNight } from '../testing/night';

/** Announces a file, and reads the answer without sending a byte of it. */
async function announce({ url, token }, params, bytes) {
  const sending = request(`${url}${pathOf(api.previewImport, params)}?sport=tt`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': UPLOAD_TYPE,
      'content-length': bytes,
    },
  });
  sending.flushHeaders();
  const [answer] = await once(sending, 'response');
  return json(answer).finally(() => sending.destroy());
}

test('a file is refused unread from someone who may not send it, or if it is too large', async () => {
  const server = await testServer();
  const { owner, members, params } = await openNight(server);
  expect(await announce(server.anonymous, params, 1000)).toMatchObject({ code: 'unauthorized' });
  expect(await announce(members[0], params, 1000)).toMatchObject({ code: 'forbidden' });
  const tooLarge = { code: 'too_large', message: 'A file can be 10 MB at most' };
  expect(await announce(owner, params, UPLOAD_BYTES + 1)).toEqual(tooLarge);
  const file = new Uint8Array(UPLOAD_BYTES + 1);
  expect((await owner.send(api.previewImport, { params, file })).body).toEqual(tooLarge);
});

test('the OpenAPI document gives both ways to send a file', async () => {
  const { url } = await testServer();
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  const { content } = paths['/api/clubs/{clubId}/imports/preview'].post.requestBody;
  expect(content[UPLOAD_TYPE].schema).toMatchObject({ maxLength: UPLOAD_BYTES });
  expect(content['application/json'].schema.properties).toHaveProperty('file');
});

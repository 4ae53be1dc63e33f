import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createTestClub, testServer } from '../testing';
import { PATIENT } from '../testing/process';

function post({ owner, params }, body, id = randomUUID()) {
  return owner.call(api.postAnnouncement, { params, body: { id, body, pinned: false } });
}

test('posts list pinned first, then newest first, through edits and deletions', async () => {
  const server = await testServer();
  const club = await createTestClub(server, ['Asha']);
  const params = [];
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    params.push({ ...club.params, announcementId: (await post(club, text)).id });
    server.clock.advance(1);
  }
  await club.owner.call(api.editAnnouncement, { params: params[0], body: { pinned: true } });
  await club.owner.call(api.editAnnouncement, { params: params[0], body: { body: '<b>1</b>' } });
  await club.owner.call(api.deleteAnnouncement, { params: params[2] });
  expect(await club.members[0].call(api.listAnnouncements, { params: club.params })).toMatchObject([
    { body: '<b>1</b>', pinned: true, authorName: 'Olive' },
    { body: 'Four' },
    { body: 'Two' },
  ]);
});

test('members are told once of a post that is sent twice', async () => {
  const club = await createTestClub(await testServer(), ['Asha']);
  const feed = await club.members[0].connect();
  await feed.watch(club.clubId);
  const first = await post(club, 'Finals on Friday');
  expect(await post(club, 'Finals on Friday', first.id)).toEqual(first);
  await expect
    .poll(() => feed.heard('club:announced'), PATIENT)
    .toEqual([{ clubId: club.clubId, authorId: club.owner.id, text: 'Finals on Friday' }]);
});

test('a post holds 1,000 characters, emoji included', async () => {
  const club = await createTestClub(await testServer(), []);
  expect(await post(club, '🏓'.repeat(1000))).toMatchObject({ body: '🏓'.repeat(1000) });
  await expect(post(club, 'x'.repeat(1001))).rejects.toThrow('1000 characters at most');
});

test("another club's post cannot be read, edited or deleted by its id", async () => {
  const server = await testServer();
  const [mine, theirs] = [await createTestClub(server, []), await createTestClub(server, [])];
  const secret = await post(theirs, 'Secret');
  const params = { ...mine.params, announcementId: secret.id };
  const missing = { status: 404 };
  await expect(post(mine, 'Mine', secret.id)).rejects.toMatchObject(missing);
  await expect(mine.owner.call(api.editAnnouncement, { params, body: {} })).rejects.toMatchObject(
    missing,
  );
  await expect(mine.owner.call(api.deleteAnnouncement, { params })).rejects.toMatchObject(missing);
  expect(await theirs.owner.call(api.listAnnouncements, { params: theirs.params })).toEqual([
    secret,
  ]);
});

test("an edit from an old form does not undo another's", async () => {
  const { owner, params } = await createTestClub(await testServer(), []);
  const id = randomUUID();
  await owner.call(api.postAnnouncement, { params, body: { id, body: 'At 7', pinned: false } });
  const edit = (changes) =>
    owner.call(api.editAnnouncement, {
      params: { ...params, announcementId: id },
      body: { ...changes, was: { body: 'At 7' } },
    });
  await edit({ body: 'At 8' });
  await expect(edit({ body: 'At 9' })).rejects.toMatchObject({ code: 'changed_elsewhere' });
  expect(await edit({ pinned: true })).toMatchObject({ body: 'At 8', pinned: true });
});

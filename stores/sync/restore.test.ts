import { api } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { FINISH, setUp, setUpClubMatch } from './testing/setUp';

const ON_DISK = { onDisk: true };

test('club matches that a restore lost come back by themselves, with their void and correction', async () => {
  const { world, phone, id, seat, owner, params, wait, onServer } = await setUpClubMatch(ON_DISK);
  phone.tap(id, 'BB');
  await wait();
  const restore = await world.backUp();
  const ids = [id];
  for (const next of [true, true, true, false]) {
    phone.tap(ids.at(-1), FINISH);
    await wait();
    if (next) ids.push(await seat(phone, ids.at(-1)));
  }
  const entries = [{ type: 'final' as const, scoreA: 4, scoreB: 10 }];
  await owner.call(api.setVoided, {
    params: { ...params, matchId: ids[2] },
    body: { voided: true },
  });
  await owner.call(api.correctResult, {
    params: { ...params, matchId: ids[3] },
    body: { entries },
  });
  await world.time.until(phone.device.resync());
  await wait();

  await restore();
  await phone.launch();
  await wait();
  const copies = await Promise.all(ids.map((each) => world.serverCopy(owner.user, each)));
  expect(copies.map(({ status }) => status)).toEqual(['finished', 'finished', 'void', 'corrected']);
  expect(copies[3].games).toMatchObject([{ scoreA: 4, scoreB: 10 }]);
  expect(new Set(copies.map(({ club }) => club.sessionId)).size).toBe(1);
  expect(await onServer(id, owner.user)).toBe(`BB${FINISH}`);
  expect(phone.device.countUnsent()).toBe(0);
});

test('what the server cannot take back stays as not synced, across a new sign-in', async () => {
  const { world, phone, id, seat, owner, member, params, wait } = await setUpClubMatch(ON_DISK);
  phone.tap(id, FINISH);
  await wait();
  const restore = await world.backUp();
  const lost = await seat(phone, id);
  phone.tap(lost, FINISH);
  await wait();
  await world.time.until(phone.device.signOut());

  await restore();
  await (
    await world.as(owner.user)
  )(api.removeMember, { params: { ...params, userId: member.id } });
  await phone.signIn(member.user);
  await wait();
  const refused = { sync: 'refused', onServer: false, games: [{ scoreA: 10 }] };
  expect(phone.match(lost)).toMatchObject(refused);
  await world.time.until(phone.device.signOut());
  phone.fate = 'dropped';
  await (await phone.launch()).signIn(member.user);
  expect(phone.match(lost)).toMatchObject(refused);
});

test('a take-over that a restore undid is made again', async () => {
  const { world, phone, signedInPhone, wait, onServer } = await setUp(ON_DISK);
  const spare = await signedInPhone();
  const id = phone.play('A');
  await wait();
  const restore = await world.backUp();
  await world.time.until(spare.device.takeOver(id));
  spare.tap(id, 'BB');
  await wait();

  await restore();
  await spare.launch();
  await wait();
  expect(await onServer(id)).toBe('ABB');
  expect(spare.match(id)).toMatchObject({ role: 'scorer', sync: 'synced' });
});

test('if the earlier scorer has played on since the restore, both logs are kept', async () => {
  const { world, phone, signedInPhone, wait, onServer } = await setUp(ON_DISK);
  const spare = await signedInPhone();
  const id = phone.play('A');
  await wait();
  const restore = await world.backUp();
  await world.time.until(spare.device.takeOver(id));
  spare.tap(id, 'BB');
  await wait();

  await restore();
  phone.tap(id, 'A');
  await wait();
  await spare.launch();
  await wait();
  expect(await onServer(id)).toBe('AA');
  expect(spare.match(id)).toMatchObject({ sync: 'refused', games: [{ scoreA: 1, scoreB: 2 }] });
});

test('games follow their owner to a new account, when a restore lost the old one', async () => {
  const { world, signedInPhone, wait, onServer } = await setUp(ON_DISK);
  const restore = await world.backUp();
  const phone = await signedInPhone(await world.newUser('Ben', 'ben@example.org'));
  const id = phone.play('AB');
  await wait();

  await restore();
  await phone.launch();
  await phone.signIn(await world.newUser('Chen', 'chen@example.org'));
  expect(phone.matches.size).toBe(0);
  const ben = await world.newUser('Ben', 'ben@example.org');
  await phone.signIn(ben);
  await wait();
  expect(await onServer(id, ben)).toBe('AB');
  expect(phone.match(id).players[0].userId).toBe(ben.id);
});

test('games do not follow when the old account was deleted on another device', async () => {
  const { world, signedInPhone, wait } = await setUp();
  const ben = await world.newUser('Ben', 'ben@example.org');
  const phone = await signedInPhone(ben);
  phone.play('AB');
  await wait();
  await (
    await world.as(ben)
  )(api.deleteMe);
  await phone.launch();
  await wait();
  await phone.signIn(await world.newUser('Ben', 'ben@example.org'));
  expect(phone.matches.size).toBe(0);
});

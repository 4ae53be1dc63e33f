import { allUsualGames, api, LIMITS } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createTestClub, testServer } from '../testing';
import { PATIENT } from '../testing/process';
import { playEvening } from '../testing/evening';

const labels = ({ stations }) => stations.map(({ label }) => label);

test('a new club has stations for its chosen sports only, and both options off', async () => {
  const { club } = await createTestClub(await testServer(), [], {
    sports: ['carrom'],
    tableCount: 0,
  });
  expect(club).toMatchObject({ sports: ['carrom'], autoApprove: false, winnerStays: false });
  expect(labels(club)).toEqual(['Board 1', 'Board 2']);
  expect(club.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
});

test.each([
  [{ name: ' x ' }, 'at least 2 characters'],
  [{ name: 'x'.repeat(41) }, '40 characters at most'],
  [{ sports: [] }, 'Choose at least one sport'],
  [{ tableCount: 31 }, 'from 1 to 30'],
])('a club with %j is refused', async (details, message) => {
  await expect(createTestClub(await testServer(), [], details)).rejects.toThrow(message);
});

test('a change touches only what it names, and members hear of it', async () => {
  const { owner, members, club, params } = await createTestClub(await testServer(), ['Asha']);
  const feed = await members[0].connect();
  await feed.watch(club.id);
  await owner.call(api.changeClub, { params, body: { winnerStays: true, rulesText: 'A\r\nB' } });
  const changed = { ...club, winnerStays: true, rulesText: 'A\nB' };
  expect(await owner.call(api.changeClub, { params, body: {} })).toEqual(changed);
  expect(await members[0].call(api.getClub, { params })).toEqual({
    ...changed,
    myRole: 'member',
    inviteCode: null,
    inviteLink: undefined,
  });
  await expect
    .poll(() => feed.heard('club:changed'), PATIENT)
    .toContainEqual({ ...params, topic: 'details' });
});

test('stations are added, renamed, reordered and removed, and the panel follows', async () => {
  const { owner, club, params } = await createTestClub(await testServer(), []);
  const [first, second] = club.stations;
  const stations = [
    second,
    { ...first, label: 'Window' },
    { ...first, id: randomUUID(), label: 'New' },
  ];
  const changed = await owner.call(api.changeClub, { params, body: { stations } });
  expect(changed).toMatchObject({ sports: ['tt'], stations });
  expect(labels(await owner.call(api.getTonight, { params }))).toEqual([
    'Table 2',
    'Window',
    'New',
  ]);
});

test('a station in use stays, and the rest of that change is not made', async () => {
  const { owner, club, params } = await playEvening(await testServer());
  const body = { name: 'Renamed', stations: club.stations.slice(2) };
  await expect(owner.call(api.changeClub, { params, body })).rejects.toMatchObject({
    code: 'station_busy',
  });
  expect(await owner.call(api.getClub, { params })).toEqual(club);
});

test("another club's station, a repeated one and a change of sport are refused", async () => {
  const server = await testServer();
  const { owner, club, params } = await createTestClub(server, []);
  const other = await createTestClub(server, []);
  const [mine] = club.stations;
  const taken = { ...other.club.stations[0], label: 'Mine' };
  for (const stations of [[taken], [mine, mine], [{ ...mine, sport: 'carrom' }]]) {
    await expect(owner.call(api.changeClub, { params, body: { stations } })).rejects.toMatchObject({
      status: 400,
    });
  }
  expect(await other.owner.call(api.getClub, { params: other.params })).toEqual(other.club);
});

test('two stations cannot have one label', async () => {
  const { owner, club, params } = await createTestClub(await testServer(), []);
  const stations = [club.stations[0], { ...club.stations[3], label: ' table  1' }];
  await expect(owner.call(api.changeClub, { params, body: { stations } })).rejects.toThrow(
    'Two stations are called table 1',
  );
});

test('edits from old forms add up, and only a real conflict is refused', async () => {
  const { owner, club, params } = await createTestClub(await testServer(), [], { sports: ['tt'] });
  const { name, rulesText, stations } = club;
  const was = { name, rulesText, stations, usualGames: allUsualGames(club) };
  const save = (changes) => owner.call(api.changeClub, { params, body: { ...changes, was } });
  const [first, second, third] = stations;
  const another = () => ({ id: randomUUID(), sport: 'tt', label: 'Table 4' });
  const usual = (format) => ({ usualGames: { tt: { ...was.usualGames.tt, format } } });

  await save({ stations: [...stations, another()], rulesText: 'Be kind', ...usual('tt11') });
  const edit = { name: 'Hall', stations: [{ ...first, label: 'Window' }, second] };
  const saved = await save(edit);
  expect(labels(saved)).toEqual(['Window', 'Table 2', 'Table 4']);
  expect(await save(edit)).toEqual(saved);

  for (const changes of [
    { name: 'Annexe' },
    { rulesText: 'Be quick' },
    usual('tt21'),
    { stations: [{ ...first, label: 'Door' }, second, third] },
    { stations: [first, second, { ...third, label: 'Door' }] },
    { stations: [...stations, another()] },
  ]) {
    await expect(save(changes)).rejects.toMatchObject({ code: 'changed_elsewhere' });
  }
  expect(await owner.call(api.getClub, { params })).toEqual(saved);
});

test('a name that is refused today can still be replaced', async () => {
  const server = await testServer();
  const { owner, params } = await createTestClub(server, []);
  const was = { name: '\u3164\u3164' };
  await server.context.db.updateTable('clubs').set(was).execute();
  const body = { name: 'Hall', was };
  expect(await owner.call(api.changeClub, { params, body })).toMatchObject({ name: 'Hall' });
});

test('a new club has no cap and rejoins the queue, and keeps a usual game for each sport', async () => {
  const { owner, club, params } = await createTestClub(await testServer(), []);
  expect(club).toMatchObject({ winnerStaysCap: null, rejoinQueue: true, usualGames: {} });
  const save = (body) => owner.call(api.changeClub, { params, body });
  const tt = { sport: 'tt', format: 'tt11', mode: 'quick', teamSize: 2 };
  const carrom = { sport: 'carrom', format: 'pts29', mode: 'simple', teamSize: 1 };
  await save({ usualGames: { tt }, winnerStaysCap: 2 });
  expect(await save({ usualGames: { carrom } })).toMatchObject({
    usualGames: { tt, carrom },
    winnerStaysCap: 2,
  });
  await expect(save({ usualGames: { tt: carrom } })).rejects.toThrow('the other sport');
});

test('creating a club again with its id makes no second one, and shows it to nobody else', async () => {
  const server = await testServer();
  const [asha, ben] = [await server.signIn('Asha'), await server.signIn('Ben')];
  const body = { id: randomUUID(), name: 'Hall', sports: ['tt'], tableCount: 1 };
  const [club, again] = await Promise.all([1, 2].map(() => asha.call(api.createClub, { body })));
  expect(again).toEqual(club);
  expect(await asha.call(api.listMyClubs)).toHaveLength(1);
  await expect(ben.call(api.createClub, { body })).rejects.toMatchObject({ status: 403 });
});

test('Home shows who is here, until the night is 12 hours old', async () => {
  const server = await testServer();
  const { owner, members } = await playEvening(server);
  expect(await members[0].call(api.listMyClubs)).toMatchObject([
    { checkedIn: true, peopleHere: 3 },
  ]);
  expect(await owner.call(api.listMyClubs)).toMatchObject([{ checkedIn: false, peopleHere: 3 }]);
  server.clock.advance(12 * 60 * 60_000);
  expect(await members[0].call(api.listMyClubs)).toMatchObject([
    { checkedIn: false, peopleHere: null },
  ]);
});

test('an account has a limit on clubs', async () => {
  const asha = await (await testServer()).signIn('Asha');
  const create = () =>
    asha.call(api.createClub, { body: { name: 'Hall', sports: ['tt'], tableCount: 1 } });
  for (let made = 0; made < LIMITS.clubsPerAccount; made++) await create();
  await expect(create()).rejects.toMatchObject({ code: 'limit_reached' });
});

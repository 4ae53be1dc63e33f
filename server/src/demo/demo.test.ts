import { api, checkAction, applyAction, startState, stationState } from '@club-scoreboard/core';
import { expect, it } from 'vitest';

import { TestUser, testServer } from '../testing';
import { PROGRAMME, REGULARS } from './cast';
import { playOut } from './play';
import { seededRandom } from './random';
import { demoGuide, seedDemo } from './seed';

it.each(PROGRAMME.flat())('plays $format in $mode mode to its end, within the rules', (setup) => {
  const random = seededRandom(7);
  for (let run = 0; run < 20; run += 1) {
    let state = startState(setup);
    for (const action of playOut({ setup, edge: 0.5, random })) {
      expect(checkAction(setup, state, action)).toBeNull();
      state = applyAction(setup, state, action);
    }
    expect(state.finished).toBe(true);
  }
});

it('seeds a club in mid-evening, for the people that its guide names', async () => {
  const { url, context, anonymous, clock } = await testServer({ mode: 'demo' });
  await seedDemo(context);
  const users = [];
  for (const email of demoGuide().match(/\S+@\S+/g) ?? []) {
    await anonymous.call(api.requestSignIn, { body: { email } });
    const body = { email, code: '000000' };
    users.push(new TestUser(url, await anonymous.call(api.verifySignIn, { body })));
  }
  const clubs = (await Promise.all(users.map((user) => user.call(api.listMyClubs)))).flat();
  expect(clubs.map(({ role, checkedIn }) => [role, checkedIn])).toEqual([
    ['owner', true],
    ['staff', true],
    ['member', true],
    ['member', false],
  ]);

  const tonight = await users[0]!.call(api.getTonight, { params: { clubId: clubs[0]!.id } });
  expect(tonight.stations.map((station) => stationState(station, clock.now()))).toEqual([
    'playing',
    'playing',
    'free',
    'playing',
    'playing',
  ]);
  expect(tonight.matches.filter((match) => match.scorer === null)).toHaveLength(1);
  expect(tonight.queue).toHaveLength(4);
  const { tt } = await users[0]!.call(api.getClubStats, { params: { clubId: clubs[0]!.id } });
  expect(tt.players.filter(({ userId }) => userId === null)).toHaveLength(REGULARS.length);
  const statuses = await context.db.selectFrom('matches').select('status').execute();
  expect(statuses.filter(({ status }) => status === 'finished')).toHaveLength(130);
}, 120_000);

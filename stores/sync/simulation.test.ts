import { api } from '@club-scoreboard/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { testFolder } from '@/server/src/testing';

import { Evening, type Tally } from './testing/Evening';
import { FAULTS } from './testing/network';
import { World } from './testing/World';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIME_LIMIT = 0;

async function simulate(firstSeed, runs, adapt?): Promise<Tally> {
  const world = await new World(testFolder()).start();
  onTestFinished(() => world.server.close());
  const tally = {};
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    await new Evening(world, seed, tally, adapt).play().catch((error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
  }
  return tally;
}

test(
  `no point is lost or counted twice, and no station is stuck, in ${RUNS} bad evenings`,
  async () => {
    const tally = await simulate(FIRST_SEED, RUNS);
    if (process.env.SIMULATION_RUNS) console.log(tally);
    if (RUNS < 200) return;
    const mix = ['undos', 'seatings', 'takeOvers', 'finishedMatches', 'serverRestarts', ...FAULTS];
    expect(Object.keys(tally)).toEqual(expect.arrayContaining(mix));
  },
  NO_TIME_LIMIT,
);

test('a seed always plays the same evening', async () => {
  expect(await simulate(7, 2)).toEqual(await simulate(7, 2));
});

describe('the simulation catches a outbox that', () => {
  const withPost = (post) => (platform) => {
    const { call } = platform.client;
    const broken = (endpoint, request) =>
      endpoint === api.postEvents
        ? post((body) => call(endpoint, { ...request, body }), request.body)
        : call(endpoint, request);
    return { ...platform, client: { ...platform.client, call: broken } };
  };

  const sabotage = {
    'takes silence for an acknowledgement': withPost((send, body) =>
      send(body).catch((error) => (error.offline ? { ackedSeq: Infinity } : Promise.reject(error))),
    ),
    'sends a retry as new points': withPost((send, body) =>
      send(body).catch(() =>
        send({
          ...body,
          events: body.events.map((event) => ({ ...event, seq: event.seq + body.events.length })),
        }),
      ),
    ),
    'hides a failed write': ({ storage, ...platform }) => ({
      ...platform,
      storage: { ...storage, write: (key, value) => storage.write(key, value).catch(() => {}) },
    }),
    'never retries': ({ clock, ...platform }) => ({
      ...platform,
      clock: { ...clock, after: (ms, task) => (ms > 0 ? () => {} : clock.after(ms, task)) },
    }),
  };

  test.each(Object.keys(sabotage))(
    '%s',
    async (name) => {
      await expect(simulate(1, 200, sabotage[name])).rejects.toMatchObject({
        code: 'ERR_ASSERTION',
      });
    },
    NO_TIME_LIMIT,
  );
});

import { api } from '@club-scoreboard/core';
import { rmSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { testFolder } from '@/server/src/testing';

import { Evening, type Tally } from './testing/Evening';
import { FAULTS } from './testing/network';
import { playOfflineEvening } from './testing/offlineEvening';
import { World } from './testing/World';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 100);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const NO_TIME_LIMIT = 0;

/** A new database keeps backups small. */
const RUNS_PER_SERVER = 10;

async function forSeeds(firstSeed, runs, play) {
  for (let from = firstSeed; from < firstSeed + runs; from += RUNS_PER_SERVER) {
    const folder = testFolder();
    const world = await new World(folder).start();
    let seed = from;
    try {
      for (; seed < Math.min(from + RUNS_PER_SERVER, firstSeed + runs); seed++)
        await play(world, seed);
    } catch (error) {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    } finally {
      await world.server.close();
      rmSync(folder, { recursive: true });
    }
  }
}

async function simulate(firstSeed, runs, adapt?): Promise<Tally> {
  const tally = {};
  await forSeeds(firstSeed, runs, (world, seed) => new Evening(world, seed, tally, adapt).play());
  return tally;
}

test(
  `no point is lost or counted twice, and no station is stuck, in ${RUNS} bad evenings`,
  async () => {
    const tally = await simulate(FIRST_SEED, RUNS);
    if (process.env.SIMULATION_RUNS) console.log(tally);
    if (RUNS < 100) return;
    const mix = [
      'undos',
      'seatings',
      'takeOvers',
      'finishedMatches',
      'serverRestarts',
      'restores',
      ...FAULTS,
    ];
    expect(Object.keys(tally)).toEqual(expect.arrayContaining(mix));
  },
  NO_TIME_LIMIT,
);

test(
  'one phone scores 30 matches with no signal, and the standings are right next morning',
  () => forSeeds(FIRST_SEED, Math.ceil(RUNS / 25), playOfflineEvening),
  NO_TIME_LIMIT,
);

test.each([
  ['a panel keeps no score from before a restore', 2570],
  ['a log that a restore cut short is not erased to make room', 4879],
])('%s', async (_, seed) => {
  await expect(simulate(seed, 1)).resolves.toHaveProperty('restores');
});

test('a seed always plays the same evening', async () => {
  expect(await simulate(7, 2)).toEqual(await simulate(7, 2));
});

describe('the simulation catches an outbox that', () => {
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
    'never looks for a restore': ({ client, ...platform }) => ({
      ...platform,
      client: {
        ...client,
        call: (endpoint, request) =>
          endpoint === api.checkMatches
            ? Promise.reject(new Error())
            : client.call(endpoint, request),
      },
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

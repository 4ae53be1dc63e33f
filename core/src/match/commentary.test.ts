import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { anySetup } from '../testing/arbitraries';
import { callScore, umpireCall } from './calls';
import { progressLabel, undoReach } from './commentary';
import { leadsByGame } from './leads';
import { replay } from './replay';
import { seatsFor } from './seats';
import { setupSchema } from './setup';
import { defaultSetup, tossForServe, withFirstServer, withTeamSize } from './setupChoices';

const singles = [
  { seat: 'A1', name: 'Asha' },
  { seat: 'B1', name: 'Chen' },
] as const;
const doubles = [...singles, { seat: 'A2', name: 'Ben' }, { seat: 'B2', name: 'Dev' }] as const;
const single = defaultSetup('tt');
const bestOf3 = { ...single, bestOf: 3 } as const;
const to29 = { ...defaultSetup('carrom'), format: 'pts29', mode: 'advance' } as const;

const points = (sides: string) =>
  [...sides].map((side) => ({ type: 'point', side: side === 'A' ? 'A' : 'B' }) as const);
const boardToA = [
  { type: 'queen', by: 'A1' },
  { type: 'end', winner: 'A' },
] as const;

describe('the call for a screen reader', () => {
  it.each([
    ['', 'Asha 0, Chen 0. Asha to serve.'],
    ['AB', 'Asha 1, Chen 1. Chen to serve.'],
    ['AB'.repeat(9), 'Asha 9, Chen 9. Deuce. Chen to serve.'],
    ['AB'.repeat(9) + 'B', 'Asha 9, Chen 10. Deuce. Match point, Chen. Asha to serve.'],
    ['AB'.repeat(9) + 'BB', 'Chen wins, 11 to 9.'],
  ])('after "%s"', (rallies, call) => {
    expect(callScore(single, singles, replay(single, points(rallies)))).toBe(call);
  });

  it('names the game just won, the change of ends and the receiver', () => {
    const setup = withTeamSize(bestOf3, 2);
    expect(callScore(setup, doubles, replay(setup, points('B' + 'A'.repeat(10))))).toBe(
      'Game to Asha & Ben, 10 to 1. Asha & Ben 0, Chen & Dev 0. Change ends. Chen to serve to Asha.',
    );
  });

  it('asks for the queen once 29 is reached', () => {
    expect(callScore(to29, singles, replay(to29, points('A'.repeat(29))))).toBe(
      'Asha wins, 29 to 0. Who covered the queen?',
    );
  });
});

describe("the umpire's call", () => {
  it.each([
    ['', '0 all. Asha to serve.'],
    ['B', '0, 1.'],
    ['BB', '2, 0. Chen to serve.'],
    ['AB'.repeat(9), '9 all. Deuce. Chen to serve.'],
    ['AB'.repeat(9) + 'B', '9, 10. Game point, Chen. Asha to serve.'],
    ['A'.repeat(10), 'Game to Asha, 10 to 0. 0 all. Change ends. Chen to serve.'],
    ['A'.repeat(20), 'Asha wins, 2 to 0.'],
  ])('after "%s"', (rallies, call) => {
    expect(umpireCall(bestOf3, singles, replay(bestOf3, points(rallies)))).toBe(call);
  });

  it("gives carrom's totals and who breaks", () => {
    expect(umpireCall(to29, singles, replay(to29, [...points('AAB'), ...boardToA]))).toBe(
      'Board to Asha, 2 to 1. Asha 2, Chen 1. Chen to break.',
    );
  });

  it('names who gave up, and not a score that they may lead', () => {
    const log = [...points('BB'), { type: 'retire', side: 'B' } as const];
    expect(umpireCall(single, singles, replay(single, log))).toBe('Chen retired. Asha wins.');
  });
});

it('gives the match score in the order of the halves', () => {
  const state = replay(bestOf3, points('A'.repeat(10)));
  expect(progressLabel(bestOf3, state)).toBe('Game 2 of 3 · 1–0');
  expect(progressLabel(bestOf3, state, 'B')).toBe('Game 2 of 3 · 0–1');
  expect(progressLabel(single, replay(single, []))).toBeNull();
  expect(progressLabel(to29, replay(to29, [...points('AAB'), ...boardToA]))).toBe('Board 2 · 2–1');
});

it('says so only when Undo would reopen the game before', () => {
  const reach = (rallies: number) =>
    undoReach(bestOf3, replay(bestOf3, points('A'.repeat(rallies))));
  expect([0, 9, 10, 11].map(reach)).toEqual([null, null, 'into game 1', null]);
});

it('charts the lead game by game, without undone points, and the 29-point game as one', () => {
  const log = [...points('A'.repeat(10) + 'BBA'), { type: 'undo' } as const];
  expect(leadsByGame(bestOf3, replay(bestOf3, log))).toEqual([
    { game: 1, leads: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] },
    { game: 2, leads: [-1, -2] },
  ]);
  expect(leadsByGame(to29, replay(to29, [...points('AA'), ...boardToA, ...points('B')]))).toEqual([
    { game: 1, leads: [1, 2, 1] },
  ]);
});

it('keeps a setup valid whatever is picked', () => {
  fc.assert(
    fc.property(
      anySetup,
      fc.constantFrom(1 as const, 2 as const),
      fc.nat(99),
      (start, size, draw) => {
        const setup = withTeamSize(start, size);
        const picks = seatsFor(size).map((seat) => withFirstServer(setup, seat));
        for (const picked of [setup, tossForServe(setup, () => draw / 100), ...picks]) {
          expect(setupSchema.safeParse(picked).error).toBeUndefined();
        }
      },
    ),
    { seed: 1 },
  );
});

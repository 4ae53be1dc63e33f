import fc from 'fast-check';

import type { MatchAction } from '../match/events';
import { otherSide, SEATS, seatsFor, seatsOfSide, sideOf, SIDES } from '../match/seats';
import {
  BEST_OF,
  CARROM_FORMATS,
  CARROM_VARIANTS,
  MODES_BY_SPORT,
  TABLE_TENNIS_FORMATS,
  type Setup,
} from '../match/setup';

const teamSize = fc.constantFrom(1, 2) as fc.Arbitrary<1 | 2>;
const seat = fc.constantFrom(...SEATS);

export const anySide = fc.constantFrom(...SIDES);

const between = (min: number, max: number): fc.Arbitrary<number> => fc.integer({ min, max });

/** One of the given sets of fields, or none. */
function maybe(...choices: Record<string, fc.Arbitrary<unknown>>[]): fc.Arbitrary<Partial<Setup>> {
  return fc.oneof(fc.constant({}), ...choices.map((fields) => fc.record(fields)));
}

function merged(...parts: fc.Arbitrary<Partial<Setup>>[]): fc.Arbitrary<Setup> {
  return fc.tuple(...parts).map((fields) => Object.assign({}, ...fields));
}

const anyOpening = teamSize.chain((size) =>
  fc.constantFrom(...seatsFor(size)).chain((firstServer) =>
    fc.record({
      teamSize: fc.constant(size),
      firstServer: fc.constant(firstServer),
      firstReceiver: fc.constantFrom(...seatsOfSide(otherSide(sideOf(firstServer)), size)),
    }),
  ),
);

export const anyTableTennisSetup = merged(
  anyOpening,
  fc.record({
    sport: fc.constant('tt'),
    format: fc.constantFrom(...TABLE_TENNIS_FORMATS),
    mode: fc.constantFrom(...MODES_BY_SPORT.tt),
    bestOf: fc.constantFrom(...BEST_OF),
  }),
  maybe({ headStart: fc.record({ side: anySide, points: between(1, 8) }) }),
);

const anyPointsGame = merged(
  fc.record({
    format: fc.constant('points'),
    target: between(5, 99),
    bestOf: fc.constantFrom(1, 3),
  }),
  maybe({ boardLimit: between(1, 8) }),
  maybe({ minutes: between(1, 60) }),
);

export const anyCarromSetup = merged(
  anyOpening,
  fc.record({
    sport: fc.constant('carrom'),
    mode: fc.constantFrom(...MODES_BY_SPORT.carrom),
    carromVariant: fc.constantFrom(...CARROM_VARIANTS),
  }),
  fc.oneof(
    anyPointsGame,
    fc.record({
      format: fc.constantFrom(...CARROM_FORMATS.filter((format) => format !== 'points')),
    }),
  ),
  maybe({ queenPoints: between(0, 5) }, { queenPoints: between(0, 5), queenUpTo: between(0, 24) }),
);

export const anySetup = fc.oneof(anyTableTennisSetup, anyCarromSetup);

const score = between(0, 23);

function action(type: MatchAction['type'], fields: object = {}): fc.Arbitrary<MatchAction> {
  return fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<MatchAction>;
}

/** Any action of any mode, legal or not, weighted so that matches do get finished. */
export const anyAction: fc.Arbitrary<MatchAction> = fc.oneof(
  { weight: 60, arbitrary: action('point', { side: anySide }) },
  { weight: 10, arbitrary: action('point', { side: anySide, seat }) },
  { weight: 10, arbitrary: action('undo') },
  { weight: 3, arbitrary: action('serve', { server: seat }) },
  { weight: 3, arbitrary: action('serve', { server: seat, receiver: seat }) },
  { weight: 20, arbitrary: action('final', { scoreA: score, scoreB: score }) },
  { weight: 10, arbitrary: action('queen', { by: fc.constantFrom(...SEATS, 'none') }) },
  { weight: 5, arbitrary: action('board', { winner: anySide, points: score }) },
  { weight: 5, arbitrary: action('end', { winner: anySide }) },
  { weight: 5, arbitrary: action('board', { winner: anySide, coins: between(0, 9) }) },
  { weight: 3, arbitrary: action('point', { side: anySide, count: between(1, 12) }) },
  { weight: 2, arbitrary: action('time', { afterBoard: fc.boolean() }) },
  { weight: 1, arbitrary: fc.oneof(action('abandon'), action('retire', { side: anySide })) },
);

export const anyLog = fc.array(anyAction, { maxLength: 300, size: 'max' });

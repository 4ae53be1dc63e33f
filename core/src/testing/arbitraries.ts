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

export const anyTableTennisSetup: fc.Arbitrary<Setup> = teamSize.chain((size) =>
  fc.constantFrom(...seatsFor(size)).chain((firstServer) =>
    fc.record({
      sport: fc.constant('tt' as const),
      format: fc.constantFrom(...TABLE_TENNIS_FORMATS),
      mode: fc.constantFrom(...MODES_BY_SPORT.tt),
      teamSize: fc.constant(size),
      bestOf: fc.constantFrom(...BEST_OF),
      firstServer: fc.constant(firstServer),
      firstReceiver: fc.constantFrom(...seatsOfSide(otherSide(sideOf(firstServer)), size)),
    }),
  ),
);

export const anyCarromSetup: fc.Arbitrary<Setup> = fc.record({
  sport: fc.constant('carrom' as const),
  format: fc.constantFrom(...CARROM_FORMATS),
  mode: fc.constantFrom(...MODES_BY_SPORT.carrom),
  teamSize,
  carromVariant: fc.constantFrom(...CARROM_VARIANTS),
});

export const anySetup = fc.oneof(anyTableTennisSetup, anyCarromSetup);

const score = fc.integer({ min: 0, max: 23 });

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
  { weight: 5, arbitrary: action('queen', { by: fc.constantFrom(...SEATS, 'none') }) },
  { weight: 5, arbitrary: action('board', { winner: anySide, points: score }) },
  { weight: 5, arbitrary: action('end', { winner: anySide }) },
  { weight: 1, arbitrary: action('abandon') },
);

export const anyLog = fc.array(anyAction, { maxLength: 300, size: 'max' });

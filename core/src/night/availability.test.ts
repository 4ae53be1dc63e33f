import { expect, it } from 'vitest';

import { stationState } from './availability';

it.each([
  [null, null, 0, 'free'],
  ['match', null, 0, 'playing'],
  ['match', 60_000, 59_999, 'held'],
  ['match', 60_000, 60_000, 'free'],
])('a station with %s, held until %s, is at %s %s', (matchId, heldUntil, now, state) => {
  expect(stationState({ matchId, heldUntil }, now)).toBe(state);
});

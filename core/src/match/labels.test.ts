import { expect, it } from 'vitest';

import { matchTitle } from './labels';

const titleOf = (a, b) =>
  matchTitle([
    { seat: 'A1', name: a },
    { seat: 'B1', name: b },
  ]);

it('keeps side A on the left whatever the script of its name', () => {
  expect(titleOf('Asha', 'محمد')).toBe('Asha vs محمد');
  expect(titleOf('محمد', 'Asha')).toBe('\u200Eمحمد vs Asha');
  expect(titleOf('🏓 דוד', 'Asha')).toBe('\u200E🏓 דוד vs Asha');
});

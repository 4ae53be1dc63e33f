import { expect, it } from 'vitest';

import { matchTitle } from './labels';

const titleOf = (a, b) =>
  matchTitle([
    { seat: 'A1', name: a },
    { seat: 'B1', name: b },
  ]);

it('keeps side A on the left whatever the script of its name', () => {
  expect(titleOf('Asha', 'محمد')).toBe('Asha vs \u200E\u2068محمد\u2069');
  expect(titleOf('محمد', 'Asha')).toBe('\u200E\u2068محمد\u2069 vs Asha');
  expect(titleOf('🏓 דוד', 'Asha')).toBe('\u200E\u2068🏓 דוד\u2069 vs Asha');
});

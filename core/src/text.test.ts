import { expect, test } from 'vitest';

import { isolated, numberIn, plainDigits } from './text';

test.each(['deva', 'beng', 'arab', 'arabext', 'tamldec', 'thai', 'fullwide', 'mathmono'])(
  'digits in the %s numbering system are read',
  (numberingSystem) => {
    const typed = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(typed).not.toMatch(/\d/);
    expect(plainDigits(`+${typed} x`)).toBe('+1234567890 x');
  },
);

test('a field holds a whole number or none', () => {
  expect([' 25 ', '२५', '0', '', ' ', '2.5', '-1', '1e3'].map(numberIn)).toEqual([
    25,
    25,
    0,
    NaN,
    NaN,
    NaN,
    NaN,
    NaN,
  ]);
});

test('only a right-to-left name is wrapped', () => {
  expect(isolated('Asha')).toBe('Asha');
  expect(isolated('سارة')).toBe('\u200E\u2068سارة\u2069');
});

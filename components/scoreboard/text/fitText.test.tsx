import { fitText } from './fitText';

const KEY = { width: 150, height: 150 };

test('a name shrinks a little rather than break', () => {
  const size = fitText(['Priya Raghunathan breaks'], KEY, 40);
  // The word is 6.4 ems wide in bold Arial.
  expect(size * 6.4).toBeLessThanOrEqual(KEY.width);
  expect(size).toBeGreaterThanOrEqual(20);
});

test('a word that would have to be tiny breaks instead', () => {
  expect(fitText(['Venkatanarasimha'], KEY, 40)).toBeGreaterThanOrEqual(24);
});

test('a short name keeps the largest size', () => {
  expect(fitText(['Ben'], KEY, 40)).toBe(40);
});

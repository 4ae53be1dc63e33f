import { fitText, linesOf } from './fitText';

const KEY = { width: 150, height: 150 };

test('a name shrinks a little rather than break', () => {
  const size = fitText(['Priya Raghunathan breaks'], KEY, 40);
  expect(linesOf('Raghunathan', KEY.width, size)).toBe(1);
  expect(size).toBeGreaterThanOrEqual(20);
});

test('a word that would have to be tiny breaks instead', () => {
  expect(fitText(['Venkatanarasimha'], KEY, 40)).toBeGreaterThanOrEqual(24);
});

test('a short name keeps the largest size', () => {
  expect(fitText(['Ben'], KEY, 40)).toBe(40);
});

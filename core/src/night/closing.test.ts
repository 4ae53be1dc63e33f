import { expect, it } from 'vitest';

import { closingTime, localDateOf } from './closing';

it('closes 12 elapsed hours after opening', () => {
  expect(closingTime(Date.parse('2027-03-27T19:00Z'))).toBe(Date.parse('2027-03-28T07:00Z'));
});

it('dates a night by the local clock, up to midnight', () => {
  expect(localDateOf(new Date(2027, 0, 6, 23, 59).getTime())).toBe('2027-01-06');
  expect(localDateOf(new Date(2027, 0, 7, 0, 0).getTime())).toBe('2027-01-07');
});

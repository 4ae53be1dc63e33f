import { expect, test } from 'vitest';

import { serverUrlFrom } from './serverAddress';

test.each([
  [' 192.168.1.20:3000 ', 'http://192.168.1.20:3000'],
  ['１９２.168.1.20 : 3000', 'http://192.168.1.20:3000'],
  ['Clubhouse.local:3000/', 'http://clubhouse.local:3000'],
  ['[fd00::20]:3000', 'http://[fd00::20]:3000'],
  ['Scores.Example.org', 'https://scores.example.org'],
  ['HTTP://scores.example.org/sign-in?linkToken=x', 'http://scores.example.org'],
  ['', null],
  ['ftp://example.org', null],
  ['asha@example.org', null],
])('%j means %j', (typed, url) => {
  expect(serverUrlFrom(typed)).toBe(url);
});

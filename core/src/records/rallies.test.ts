import { expect, test } from 'vitest';

import { defaultSetup, replay } from '../match';
import { pointsLog } from '../testing/tonight';
import { ralliesOf } from './rallies';

const to11 = { ...defaultSetup('tt'), format: 'tt11', bestOf: 3 };

test("a game's rallies follow a corrected serve from its start, and earlier games stay", () => {
  const log = [...pointsLog('A'.repeat(14)), { type: 'serve', server: 'B1' }, ...pointsLog('AA')];
  const servers = ralliesOf(to11, replay(to11, log)).map(({ server }) => server[0]);
  expect(servers.join('')).toBe('AABBAABBAAB' + 'AABBA');
});

import { expect, it } from 'vitest';

import type { MatchScored } from '../api/live';
import type { Tonight } from '../api/tonight';
import { applyScored, mergeTonight } from './updates';

const scoreAt = (version: number) => ({ points: { A: version, B: 0 } });

function panel(version: number, matchVersion: number, clubId = 'club') {
  const match = {
    id: 'match',
    version: matchVersion,
    score: scoreAt(matchVersion),
    status: 'live',
  };
  return { clubId, version, matches: [match] } as Tonight;
}

function scored(version: number, matchId = 'match') {
  return { matchId, version, score: scoreAt(version), status: 'live' } as MatchScored;
}

it('takes a newer score, even after a gap', () => {
  expect(applyScored(panel(1, 2), scored(5))).toEqual(panel(1, 5));
});

it('is untouched by a late score or by an unknown match', () => {
  const held = panel(1, 5);
  expect(applyScored(held, scored(4))).toBe(held);
  expect(applyScored(held, scored(9, 'other'))).toBe(held);
});

it('keeps the newest panel and the newest score, in whichever order they come', () => {
  expect(mergeTonight(panel(1, 7), panel(2, 6))).toEqual(panel(2, 7));
  expect(mergeTonight(panel(2, 6), panel(1, 7))).toEqual(panel(2, 7));
});

it("never mixes two clubs' panels", () => {
  expect(mergeTonight(panel(9, 9), panel(1, 1, 'other'))).toEqual(panel(1, 1, 'other'));
});

import { api } from '@club-scoreboard/core';
import { describe, expect, it } from 'vitest';

import { openNight, WIN_FOR_A } from '../testing/night';

const HOUR = 3_600_000;
const UNDO = { type: 'undo' };

async function finishedBy(who) {
  const night = await openNight();
  const by = who === 'staff' ? night.owner : night.members[0];
  const match = await night.seat(0, ['Asha', 'Ben'], { by });
  await night.score(match, WIN_FOR_A, by);
  return {
    ...night,
    match,
    send: (actions) => night.score(match, actions, by),
    record: () => by.call(api.getMatchRecord, { params: { id: match.id } }),
  };
}

describe('reopening a result', () => {
  it('is logged, also when the same batch finishes the match again', async () => {
    const { send, record } = await finishedBy('member');
    await send([UNDO, ...Array(11).fill({ type: 'point', side: 'B' })]);
    await send([UNDO]);
    expect((await record()).changes).toMatchObject([
      {
        kind: 'reopened',
        by: 'Asha',
        before: { games: [{ winner: 'A' }] },
        after: { games: [{ winner: 'B' }] },
      },
      { kind: 'reopened', after: { status: 'live' } },
    ]);
  });

  it.each([
    ['member', 'open', 3 * HOUR],
    ['member', 'closed', HOUR - 1],
    ['staff', 'closed', 480 * HOUR],
  ])('is open to %s while the night is %s, after %i ms', async (who, state, wait) => {
    const { send, close, server, record } = await finishedBy(who);
    if (state === 'closed') await close();
    server.clock.advance(wait);
    await send([UNDO]);
    expect((await record()).match.events).toHaveLength(11);
  });

  it.each(['by staff', 'by the clock'])(
    'is refused to a member after an hour, once the night is closed %s',
    async (how) => {
      const { send, close, server, record } = await finishedBy('member');
      if (how === 'by staff') await close();
      server.clock.advance(how === 'by staff' ? HOUR : 12 * HOUR);
      await expect(send([UNDO])).rejects.toMatchObject({
        body: { code: 'result_final', ackedSeq: 10 },
      });
      expect(await record()).toMatchObject({ match: { status: 'finished' }, changes: [] });
    },
  );

  it('has its hour from when a late finish arrives', async () => {
    const night = await openNight();
    const [by] = night.members;
    const match = await night.seat(0, ['Asha', 'Ben'], { by });
    await night.close();
    night.server.clock.advance(48 * HOUR);
    const events = WIN_FOR_A.map((point, index) => ({
      ...point,
      seq: index + 1,
      at: match.startedAt,
    }));
    for (const batch of [events, [{ ...UNDO, seq: 11, at: match.startedAt }]]) {
      await by.call(api.postEvents, { params: { id: match.id }, body: { events: batch } });
    }
    expect((await night.read(match)).status).toBe('abandoned');
  });
});

it('lets staff take over and finish a match whose night has closed', async () => {
  const night = await openNight();
  const { id } = await night.seat(0, ['Asha', 'Ben'], { by: night.members[0] });
  await night.close();
  const taken = await night.owner.call(api.takeOverMatch, {
    params: { id },
    body: { scorerTurn: 0 },
  });
  await night.score(taken, WIN_FOR_A);
  expect((await night.read(taken)).status).toBe('finished');
});

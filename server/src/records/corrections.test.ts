import { api, gameScores, QUEEN_NEEDED, RESULT_UNFINISHED } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { riverside } from './testing/riverside';
import { board, final, PLAYER, QUICK, rallies, SIMPLE } from './testing/scoreNight';

describe('a correction', () => {
  it('replaces the result, keeps the log, says who changed what, and moves the stats', async () => {
    const { night, leaderboard, members, clubId, server } = await riverside();
    const id = await night.play(PLAYER, ['Asha', 'Ben'], rallies('A'.repeat(11)));
    const socket = await members[0].connect();
    await socket.watch(clubId);

    const { match, changes, headToHead } = await night.correct(id, [final(9, 11)]);
    expect([match.status, gameScores(match), match.events.length]).toEqual([
      'corrected',
      '9–11',
      11,
    ]);
    expect(changes).toMatchObject([
      {
        kind: 'corrected',
        by: 'Olive',
        at: server.clock.now(),
        before: { status: 'finished', games: [{ scoreA: 11, scoreB: 0 }] },
        after: { status: 'corrected', games: [{ scoreA: 9, scoreB: 11 }] },
      },
    ]);
    expect(headToHead).toEqual({ wins: 0, losses: 1 });
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);
    expect(await socket.heard('club:changed')).toContainEqual({ clubId, topic: 'records' });
  });

  it.each([
    [QUICK, [final(11, 10)], 'Win by two'],
    [{ ...QUICK, bestOf: 3 }, [final(11, 3)], RESULT_UNFINISHED],
    [QUICK, board('A', 5), 'A match in quick mode has no "queen" event'],
    [SIMPLE, board('A', 5).slice(1), QUEEN_NEEDED],
    [SIMPLE, board('A', 5, 'A2'), 'Nobody is in that seat'],
  ])(
    'is refused by the rules of its sport, and changes nothing (%#)',
    async (setup, entries, message) => {
      const { night } = await riverside();
      const id = await night.play(setup, ['Asha', 'Ben'], []);
      const before = await night.read();
      const refusal = { code: 'rule_broken', message };
      await expect(night.correct(id, entries)).rejects.toMatchObject(refusal);
      await expect(night.add(setup, ['Asha', 'Ben'], entries)).rejects.toMatchObject(refusal);
      expect(await night.read()).toEqual(before);
    },
  );

  it('counts once when it is sent twice at the same time', async () => {
    const { night, leaderboard } = await riverside();
    const id = await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]);
    const answers = await Promise.all([1, 2].map(() => night.correct(id, [final(2, 11)])));
    expect(answers.map(({ changes }) => changes.length)).toEqual([1, 1]);
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);
  });

  it("frees a live match's players, and outlasts its scorer's late finish", async () => {
    const { night, leaderboard, owner, params } = await riverside();
    const id = await night.seat(PLAYER, ['Asha', 'Ben']);
    await night.correct(id, [final(5, 11)]);
    const { people, stations } = await owner.call(api.getTonight, { params });
    expect([...people, ...stations].filter(({ matchId }) => matchId)).toEqual([]);

    await night.score(id, rallies('A'.repeat(11)));
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);
  });
});

describe('a void result', () => {
  it('counts nowhere until it is restored or corrected', async () => {
    const { night, leaderboard } = await riverside();
    const id = await night.play(SIMPLE, ['Asha', 'Ben'], board('A', 8, 'B1'));
    const { match } = await night.setVoided(id, true);
    expect([match.status, gameScores(match)]).toEqual(['void', '8–0']);
    expect(await leaderboard('carrom')).toEqual([]);

    await night.setVoided(id, true);
    await night.setVoided(id, false);
    expect(await leaderboard('carrom')).toEqual(['Asha 1-0', 'Ben 0-1']);

    await night.setVoided(id, true);
    const { changes } = await night.correct(id, board('B', 0));
    expect(changes.map(({ kind }) => kind)).toEqual(['voided', 'restored', 'voided', 'corrected']);
    expect(await leaderboard('carrom')).toEqual(['Ben 1-0', 'Asha 0-1']);
  });

  it('is refused while the match is being played', async () => {
    const { night } = await riverside();
    const id = await night.seat(PLAYER, ['Asha', 'Ben']);
    await expect(night.setVoided(id, true)).rejects.toMatchObject({ code: 'rule_broken' });
    await expect(night.setVoided(randomUUID(), true)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('an added result', () => {
  it('joins a closed night once, however often it is sent', async () => {
    const { night, leaderboard, server } = await riverside();
    await night.close();
    server.clock.advance(3 * 86_400_000);
    const id = randomUUID();
    await Promise.all([1, 2].map(() => night.add(PLAYER, ['Sam', 'Asha'], [final(3, 11)], id)));
    const { changes } = await night.add(PLAYER, ['Sam', 'Asha'], [final(3, 11)], id);

    expect(changes).toMatchObject([{ kind: 'added', by: 'Olive', before: null }]);
    const { matches, closedAt } = await night.read();
    expect(matches).toMatchObject([{ id, startedAt: closedAt, setup: { mode: 'quick' } }]);
    expect(await leaderboard()).toEqual(['Asha 1-0']);
  });

  it("takes only that night's people", async () => {
    const { night, nextNight, owner } = await riverside();
    await night.close();
    const later = await nextNight('2027-01-12');
    const body = { ...later.lineUp(QUICK, ['Asha', 'Ben']), entries: [final(11, 0)] };
    const params = { ...night.params, matchId: randomUUID() };
    await expect(owner.call(api.addResult, { params, body })).rejects.toMatchObject({
      code: 'player_absent',
    });
  });
});

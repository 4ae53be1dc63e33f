import { api, scoreLine, QUEEN_NEEDED, RESULT_UNFINISHED } from '@club-scoreboard/core';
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
    expect([match.status, scoreLine(match.setup, match.games), match.events.length]).toEqual([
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

  it('is refused on an old version, unless it is a retry of the last one', async () => {
    const { night, leaderboard } = await riverside();
    const id = await night.play(QUICK, ['Asha', 'Ben'], [final(11, 2)]);
    const [{ version }] = (await night.read()).matches;
    await night.correct(id, [final(2, 11)], { version });
    await night.correct(id, [final(2, 11)], { version });
    await expect(night.correct(id, [final(11, 3)], { version })).rejects.toMatchObject({
      code: 'changed_elsewhere',
    });
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);
  });

  it('leaves no mark where it changes nothing', async () => {
    const { night } = await riverside();
    const id = await night.play(PLAYER, ['Asha', 'Ben'], rallies('A'.repeat(11)));
    expect(await night.correct(id, [final(11, 0)])).toMatchObject({
      match: { status: 'finished' },
      changes: [],
    });
  });

  it.each([
    [
      'bo3',
      [
        [8, 5],
        [7, 6],
      ],
    ],
    [
      'pts29',
      [
        [12, 8],
        [9, 11],
        [8, 5],
      ],
    ],
  ])("of a queen keeps both sides' and each player's points (%s)", async (format, boards) => {
    const { night } = await riverside();
    const pocket = (seat, count) => Array(count).fill({ type: 'point', side: seat[0], seat });
    const scored = boards.flatMap(([a, b]) => [
      ...pocket('B2', b),
      ...pocket('A1', 1),
      ...pocket('A2', a - 1),
      { type: 'queen', by: 'none' },
      { type: 'end', winner: a > b ? 'A' : 'B' },
    ]);
    const setup = { ...SIMPLE, format, mode: 'advance' };
    // Reaching 29 ends the last board.
    const id = await night.play(
      setup,
      ['Asha', 'Ben', 'Chen', 'Dev'],
      format === 'bo3' ? scored : scored.slice(0, -1),
    );
    const [{ games }] = (await night.read()).matches;

    const typed = boards.flatMap(([a, b]) => [
      { type: 'queen', by: 'B1' },
      {
        type: 'board',
        winner: a > b ? 'A' : 'B',
        points: Math.max(a, b),
        loserPoints: Math.min(a, b),
      },
    ]);
    const { match } = await night.correct(id, typed);
    expect(match.games).toEqual(games.map((game) => ({ ...game, queen: 'B1' })));
  });

  it('changes the format and a wrongly seated player, and says who was there', async () => {
    const { night, members, leaderboard, owner } = await riverside();
    const id = await night.play(PLAYER, ['Asha', 'Ben'], rallies('A'.repeat(11)));
    const seatB = ({ id: playerId }) => ({ players: [{ seat: 'B1', playerId }] });
    await expect(night.correct(id, [final(11, 0)], seatB(members[0]))).rejects.toThrow(
      'only one seat',
    );
    await expect(night.correct(id, board('A', 1), { setup: SIMPLE })).rejects.toThrow(
      'keeps the sport',
    );

    const setup = { ...PLAYER, format: 'tt21' };
    const { match, changes } = await night.correct(id, [final(21, 0)], { setup, ...seatB(owner) });
    expect(match).toMatchObject({ setup, logSetup: PLAYER });
    expect(changes).toMatchObject([
      {
        before: { setup: PLAYER, players: [{ name: 'Asha' }, { name: 'Ben' }] },
        after: { setup, players: [{ name: 'Asha' }, { name: 'Olive' }] },
      },
    ]);
    await night.score(id, [{ type: 'undo' }]);
    expect(await leaderboard()).toEqual(['Asha 1-0', 'Olive 0-1']);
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
    expect([match.status, scoreLine(match.setup, match.games)]).toEqual(['void', '8–0']);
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
    server.clock.advance(3 * 86_400_000);
    const id = randomUUID();
    await Promise.all([1, 2].map(() => night.add(PLAYER, ['Sam', 'Asha'], [final(3, 11)], id)));
    const { changes } = await night.add(PLAYER, ['Sam', 'Asha'], [final(3, 11)], id);

    expect(changes).toMatchObject([{ kind: 'added', by: 'Olive', before: null }]);
    const { matches, openedAt } = await night.read();
    expect(matches).toMatchObject([
      { id, startedAt: openedAt, origin: 'added', setup: { mode: 'quick' } },
    ]);
    expect(await leaderboard()).toEqual(['Asha 1-0']);
  });

  it('takes a changed score on a retry, but never over a later correction', async () => {
    const { night, leaderboard } = await riverside();
    const id = randomUUID();
    const add = (scoreA, scoreB) => night.add(QUICK, ['Asha', 'Ben'], [final(scoreA, scoreB)], id);
    await add(11, 3);
    expect((await add(3, 11)).match.correctedAt).toBeUndefined();
    expect(await leaderboard()).toEqual(['Ben 1-0', 'Asha 0-1']);

    await night.correct(id, [final(11, 9)]);
    await add(3, 11);
    await expect(add(4, 11)).rejects.toMatchObject({ code: 'changed_elsewhere' });
    expect(await leaderboard()).toEqual(['Asha 1-0', 'Ben 0-1']);
  });

  it("takes only that night's check-ins", async () => {
    const { night, nextNight, owner } = await riverside();
    await night.close();
    const later = await nextNight();
    const body = { ...later.lineUp(QUICK, ['Asha', 'Ben']), entries: [final(11, 0)] };
    const params = { ...night.params, matchId: randomUUID() };
    await expect(owner.call(api.addResult, { params, body })).rejects.toMatchObject({
      code: 'player_absent',
    });
  });
});

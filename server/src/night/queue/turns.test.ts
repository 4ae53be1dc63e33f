import { api, type Match, type NightRules, winnerStaysLineUp } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { type Night, openNight, WIN_FOR_A } from '../../testing/night';

async function nightWith(rules: Partial<NightRules>) {
  const night = await openNight();
  const body = { winnerStays: true, ...rules };
  await night.owner.call(api.changeClub, { params: night.params, body });
  return night;
}

/** Side A wins, and the next match is seated as the app would. */
async function winAndStay(night: Night, match: Match) {
  await night.score(match, WIN_FOR_A);
  night.server.clock.advance(1000);
  const lineUp = winnerStaysLineUp(await night.tonight(), match, 'A');
  return night.seat(0, ['Asha', 'Ben'], { ...lineUp, afterMatchId: match.id });
}

const namesIn = ({ players }: Match) => players.map(({ name }) => name);
const passedOver = async (night: Night) => (await night.tonight()).queue.map((e) => e.passedOver);

test('the losers rejoin when a member scores, and an Undo takes them out again', async () => {
  const night = await nightWith({});
  const by = night.members[5];
  await night.queue(['Elif']);
  const match = await night.seat(0, ['Asha', 'Ben', 'Chen', 'Dev'], { by });
  await night.score(match, WIN_FOR_A, by);
  expect((await night.hall()).tt).toEqual(['Elif', 'Chen+Dev']);
  await night.score(match, [{ type: 'undo' }], by);
  expect((await night.hall()).tt).toEqual(['Elif']);
});

test.each([{ winnerStays: false }, { rejoinQueue: false }])(
  'with %j nobody rejoins, but the scorer may queue those who came off',
  async (rules) => {
    const night = await nightWith(rules);
    const by = night.members[5];
    const match = await night.seat(0, ['Asha', 'Ben'], { by });
    await night.score(match, WIN_FOR_A, by);
    expect((await night.hall()).tt).toEqual([]);
    const queue = (name: 'Ben' | 'Chen') =>
      by.call(api.joinQueue, {
        params: night.params,
        body: {
          id: randomUUID(),
          sport: 'tt',
          checkInIds: [night.checkInOf(name)],
          afterMatchId: match.id,
        },
      });
    await expect(queue('Chen')).rejects.toMatchObject({ code: 'forbidden' });
    await queue('Ben');
    expect((await night.hall()).tt).toEqual(['Ben']);
  },
);

test('at the cap the winner comes off, behind the loser', async () => {
  const night = await nightWith({ winnerStaysCap: 2 });
  for (const name of ['Chen', 'Dev', 'Elif'] as const) await night.queue([name]);
  const second = await winAndStay(night, await night.seat(0, ['Asha', 'Ben']));
  expect(namesIn(second)).toEqual(['Asha', 'Chen']);
  const third = await winAndStay(night, second);
  expect(namesIn(third)).toEqual(['Elif', 'Dev']);
  expect((await night.hall()).tt).toEqual(['Ben', 'Chen', 'Asha']);
  expect(namesIn(await winAndStay(night, third))).toEqual(['Elif', 'Ben']);
});

test('a pair that singles have passed over twice is called, one at a time', async () => {
  const night = await nightWith({});
  await night.queue(['Elif', 'Farhan']);
  await night.queue(['Chen']);
  let match = await night.seat(0, ['Asha', 'Ben']);
  const challengers = [];
  for (let turn = 0; turn < 5; turn += 1) {
    match = await winAndStay(night, match);
    challengers.push(namesIn(match)[1]);
  }
  expect(challengers.join()).toMatch(/^Chen,Ben,(Elif,Farhan|Farhan,Elif),Chen$/);
});

test('a pass, a seating by hand and a cancelled seating pass nobody over', async () => {
  const night = await nightWith({});
  await night.queue(['Chen']);
  await night.queue(['Dev']);
  const queueEntryIds = [await night.queue(['Ben'])];
  for (const [options, counts] of [
    [{}, [0, 0]],
    [{ queueEntryIds, passing: [night.checkInOf('Chen')] }, [0, 1]],
  ]) {
    const match = await night.seat(0, ['Asha', 'Ben'], options);
    expect(await passedOver(night)).toEqual(counts);
    await night.owner.call(api.cancelSeating, night.onMatch(match));
    expect(await passedOver(night)).toEqual([0, 0, 0]);
  }
});

test('Gone checks out a waiting team, and nobody else', async () => {
  const night = await nightWith({ rejoinQueue: false });
  const by = night.members[0];
  await night.queue(['Chen']);
  const match = await night.seat(0, ['Asha', 'Ben'], { by });
  await night.score(match, WIN_FOR_A, by);
  const checkInIds = [night.checkInOf('Chen'), night.checkInOf('Dev')];
  const { people, queue } = await by.call(api.markGone, {
    ...night.onMatch(match),
    body: { checkInIds },
  });
  expect(people.filter((person) => person.checkedOutAt)).toMatchObject([{ name: 'Chen' }]);
  expect(queue).toEqual([]);
});

import { expect, test } from 'vitest';

import { idOf, matchAt, tonightWith } from '../testing/tonight';
import { continueOffline, playersIn, seatedAmong } from './offlineNight';
import { winnerStaysLineUp } from './winnerStays';

const WON = matchAt('A'.repeat(10));

/** Side A wins every match. The panel was last seen while the first was live. */
function playOn(rules, count) {
  const lastKnown = { ...tonightWith(matchAt('A'), ['Chen', 'Dev']), ...rules };
  const matches = [WON];
  while (matches.length <= count) {
    const night = continueOffline(lastKnown, matches);
    const last = matches.at(-1);
    const played = {
      ...last,
      club: { stationId: null },
      players: seatedAmong(night.people, last.players),
    };
    const players = playersIn(night.people, winnerStaysLineUp(night, played, 'A').players);
    matches.push({ ...WON, id: idOf(`match ${matches.length}`), players });
  }
  return matches.slice(1).map(({ players }) =>
    players
      .map(({ name }) => name)
      .sort()
      .join(),
  );
}

test('the last known queue gives each next team, until it is empty', () => {
  expect(playOn({}, 3)).toEqual(['Asha,Chen', 'Asha,Dev', 'Asha']);
});

test("those who come off rejoin, and winners are capped, by the club's rules", () => {
  expect(playOn({ rejoinQueue: true }, 4)).toEqual([
    'Asha,Chen',
    'Asha,Dev',
    'Asha,Ben',
    'Asha,Chen',
  ]);
  expect(playOn({ rejoinQueue: true, winnerStaysCap: 2 }, 2)).toEqual(['Asha,Chen', 'Ben,Dev']);
});

test('a new name is one person in all their matches', () => {
  const esi = {
    seat: 'B1',
    name: 'Esi',
    playerId: idOf('Esi'),
    userId: null,
    checkInId: null,
    guest: true,
  };
  const matches = ['first', 'second'].map((word) => ({
    ...WON,
    id: idOf(word),
    players: [WON.players[0], esi],
  }));
  const { people, played } = continueOffline(tonightWith(matchAt('')), matches);
  expect(people.map(({ name }) => name)).toEqual(['Asha', 'Ben', 'Chen', 'Dev', 'Esi']);
  expect(played.map(({ players }) => players[1].checkInId)).toEqual([esi.playerId, esi.playerId]);
});

import { api, STATION_HOLD_MS, winnerStaysLineUp } from '@club-scoreboard/core';
import { expect, test } from 'vitest';

import { startCasualMatch } from '../../testing/evening';
import { CARROM, openNight, WIN_FOR_A } from '../../testing/night';

test('a seating takes the station and the people, and the station remembers its setup', async () => {
  const night = await openNight();
  const match = await night.seat(3, ['Asha', 'Ben', 'Chen', 'Dev']);
  expect(match).toMatchObject({ scoredHere: true, club: { stationLabel: 'Board 1' } });
  expect(match.players.map(({ userId }) => userId)).toEqual(
    night.members.slice(0, 4).map((m) => m.id),
  );
  expect(await night.hall()).toMatchObject({
    stations: 'free free free playing free',
    busy: ['Asha', 'Ben', 'Chen', 'Dev'],
  });
  expect((await night.tonight()).stations[3]?.lastSetup).toEqual(match.setup);
});

test("the wrong sport, and ids that are another club's or private, change nothing", async () => {
  const night = await openNight();
  const other = await openNight(night.server);
  const theirs = await other.seat(0, ['Asha', 'Ben']);
  const casualId = await startCasualMatch(other.owner);
  await night.queue(['Asha']);
  const before = await night.tonight();
  const players = theirs.players.map(({ seat, checkInId }) => ({ seat, checkInId: checkInId! }));
  for (const [change, code] of [
    [{ setup: CARROM }, 'rule_broken'],
    [{ stationId: other.club.stations[1]!.id }, 'not_found'],
    [{ players }, 'player_absent'],
    [{ afterMatchId: theirs.id }, 'not_found'],
    [{ queueEntryIds: [await other.queue(['Chen'])] }, 'queue_changed'],
    [{ id: casualId }, 'not_found'],
  ] as const) {
    await expect(night.seat(0, ['Asha', 'Ben'], change)).rejects.toMatchObject({ code });
  }
  expect(await night.tonight()).toEqual(before);
});

test("a finish frees the players at once, and holds the station for its scorer's minute", async () => {
  const night = await openNight();
  const [asha, ben] = night.members;
  const match = await night.seat(0, ['Asha', 'Ben'], { by: asha });
  await night.score(match, WIN_FOR_A, asha);
  night.server.clock.advance(STATION_HOLD_MS - 1);
  expect(await night.hall()).toMatchObject({ stations: 'held free free free free', busy: [] });
  expect((await night.tonight()).matches).toMatchObject([{ id: match.id, status: 'finished' }]);
  for (const attempt of [{ by: ben }, { by: ben, afterMatchId: match.id }, { by: night.owner }]) {
    await expect(night.seat(0, ['Chen', 'Dev'], attempt)).rejects.toThrow(
      "Table 1 is waiting for its scorer's choice",
    );
  }

  night.server.clock.advance(1);
  expect((await night.tonight()).matches).toEqual([]);
  expect((await night.seat(0, ['Chen', 'Dev'], { by: ben })).status).toBe('live');
});

test('Winner Stays seats the winner against the head of the queue', async () => {
  const night = await openNight();
  const match = await night.seat(0, ['Asha', 'Ben']);
  await night.queue(['Chen']);
  await night.queue(['Dev']);
  await night.score(match, WIN_FOR_A);
  const lineUp = winnerStaysLineUp(await night.tonight(), match, 'A');
  await night.seat(0, ['Elif', 'Farhan'], { ...lineUp, afterMatchId: match.id });
  expect(await night.hall()).toMatchObject({ busy: ['Asha', 'Chen'], tt: ['Dev'] });
});

test('open scoring goes to the first checked-in member who claims it', async () => {
  const night = await openNight();
  const [asha, ben] = night.members;
  const match = await night.seat(0, ['Asha', 'Ben'], { openScoring: true });
  expect(match).toMatchObject({ scorer: null, scoredHere: false });
  await expect(night.score(match, WIN_FOR_A)).rejects.toMatchObject({ code: 'scored_elsewhere' });

  const claim = { params: { id: match.id }, body: { scorerTurn: 0 } };
  expect((await asha.call(api.takeOverMatch, claim)).scoredHere).toBe(true);
  await expect(ben.call(api.takeOverMatch, claim)).rejects.toMatchObject({
    code: 'scored_elsewhere',
  });
  expect((await night.tonight()).matches[0]?.scorer?.name).toBe('Asha');
});

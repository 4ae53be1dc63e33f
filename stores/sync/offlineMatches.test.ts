import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { SINGLES } from './testing/Phone';
import { FINISH, setUpClubMatch } from './testing/setUp';

test("a member's match with new names waits for staff, who accept or decline it", async () => {
  const { phone, owner, params, wait } = await setUpClubMatch();
  const players = SINGLES.players.map(({ seat, name }) => {
    return { seat, name, playerId: randomUUID(), userId: null, checkInId: null, guest: true };
  });
  const ids = [1, 2].map(() =>
    phone.device.startOfflineMatch(params.clubId, SINGLES.setup, players),
  );
  for (const id of ids) phone.tap(id, FINISH);
  await wait();
  expect(ids.map((id) => phone.match(id).sync)).toEqual(['waiting', 'waiting']);
  phone.requests.length = 0;
  await wait(60_000);
  expect(phone.requests).toEqual([]);

  for (const matchId of ids) {
    const body = { accepted: matchId === ids[0] };
    await owner.call(api.decideWaitingMatch, { params: { ...params, matchId }, body });
    phone.device.hearChanged({ matchId });
  }
  await wait();
  phone.fate = 'dropped';
  await phone.launch();
  expect(ids.map((id) => phone.match(id))).toMatchObject([
    { status: 'finished', unsent: false, refusal: null },
    { status: 'finished', sync: 'refused', refusal: 'Club staff declined this match' },
  ]);
});

import { api, type Sport } from '@club-scoreboard/core';

import { createTestClub, testServer } from '../../testing';
import { scoreNight } from './scoreNight';

/** Asha, Ben, Chen and Dev at an open night that the owner scores. Time moves at each look. */
export async function riverside(guests = ['Sam']) {
  const server = await testServer();
  const made = await createTestClub(server, ['Asha', 'Ben', 'Chen', 'Dev']);
  const { owner, club, members, params } = made;
  const now = () => {
    server.clock.advance(1000);
    return server.clock.now();
  };
  const nextNight = (present = members as readonly { id: string }[], date?: string) =>
    scoreNight(owner, club, present, { guests, date, now });
  return {
    ...made,
    server,
    nextNight,
    night: await nextNight(members, '2025-01-05'),
    /** Such as "Asha 2-1". */
    async leaderboard(sport: Sport = 'tt') {
      const { players } = (await owner.call(api.getClubStats, { params }))[sport];
      return players.map(({ name, wins, losses }) => `${name} ${wins}-${losses}`);
    },
  };
}

import { api, localDateOf, periodNamed } from '@club-scoreboard/core';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { StatsScreen } from '@/components/stats/StatsScreen';
import { call } from '@/services/client/api';
import { queryClient } from '@/services/client/queries';
import { accountStore } from '@/stores/account';
import { press, renderWithOverlay, type } from '@/test/render';

import { PlayerScreen } from './PlayerScreen';
import { PlayersScreen } from './PlayersScreen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useFocusEffect() {} }));
jest.mock('@/services/client/api', () => ({
  ...jest.requireActual('@/services/client/api'),
  call: jest.fn(),
}));
jest.mock('@/services/client/live', () => ({
  ...jest.requireActual('@/services/client/live'),
  watchClub() {},
}));
jest.mock('@/hooks/night/useNight', () => ({
  useNight: () => ({ data: { club: { name: 'Riverside', sports: ['tt', 'carrom'] } } }),
}));

const player = (name, kind) => ({
  playerId: name,
  name,
  kind,
  userId: kind === 'member' ? name : null,
  guestOn: kind === 'guest' ? '2027-01-05' : null,
  archived: false,
  merged: [],
});
const [asha, rita, sam] = [
  player('Asha', 'member'),
  player('Rita', 'regular'),
  player('Sam', 'guest'),
];
const tally = { wins: 4, losses: 1, queens: 0 };
const unplayed = { wins: 0, losses: 0, queens: 0, lastResults: [], partners: [], opponents: [] };
const tt = {
  ...unplayed,
  ...tally,
  lastResults: [{ matchId: 'match', date: '2027-01-05', won: true }],
  opponents: [{ ...asha, ...tally }],
};
const leaders = [
  { ...asha, wins: 6, losses: 6, queens: 0 },
  { ...rita, ...tally },
];
const stats = { tt: { players: leaders, pairs: [] }, carrom: { players: [], pairs: [] } };

const ANSWERS = new Map([
  [api.getClub, { id: 'club', name: 'Riverside', myRole: 'staff' }],
  [api.listPlayers, [asha, rita, player('Rita Rao', 'member'), sam]],
  [api.getPlayer, { ...rita, sports: { tt, carrom: unplayed } }],
  [api.listPlayerMatches, { items: [], nextCursor: null }],
  [api.getMyStats, stats],
  [api.getClubStats, stats],
]);

const sent = (endpoint) =>
  call.mock.calls.filter(([to]) => to === endpoint).map(([, request]) => request);

beforeEach(() => {
  accountStore.setState({ user: { id: 'Asha', displayName: 'Asha' } });
  call.mockReset().mockImplementation(async (endpoint) => ANSWERS.get(endpoint) ?? rita);
});
afterEach(() => queryClient.clear());

async function openPlayers() {
  renderWithOverlay(<PlayersScreen clubId="club" />);
  await screen.findByRole('button', { name: 'Manage Sam' });
}

it('adds the new names of a pasted list, with the same ids on a retry', async () => {
  await openPlayers();
  await press('Add players');
  await type('Names', '1. Bo\n2. rita\n\n3. Cy\n4. bo');
  call.mockRejectedValueOnce(new Error('No connection'));
  await press('Add');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await press('Add');
  const [first, second] = sent(api.addRegulars);
  expect(first.body.players.map(({ name }) => name)).toEqual(['Bo', 'Cy']);
  expect(second).toEqual(first);
});

it('finds an earlier guest, and keeps them as a regular', async () => {
  await openPlayers();
  await type('Search players', 'sa');
  expect(screen.getAllByTestId('player-row')).toHaveLength(1);
  await press('Manage Sam');
  await press(/Keep as a regular/);
  expect(sent(api.savePlayer)).toMatchObject([{ params: { playerId: 'Sam' } }]);
});

it('suggests a like name for an account, and attaches none until it is chosen', async () => {
  await openPlayers();
  await press('Manage Rita');
  await press(/Attach an account/);
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Rita Rao/);
  await press('Attach');
  expect(sent(api.mergePlayer)).toEqual([]);
  await press('Rita Rao', 'checkbox');
  await press('Attach');
  expect(sent(api.mergePlayer)).toMatchObject([{ body: { into: 'Rita Rao' } }]);
});

it("shows only the sports that a player has played, and leads to an opponent's page", async () => {
  renderWithOverlay(<PlayerScreen clubId="club" playerId="Rita" />);
  expect(await screen.findByLabelText('Won on Tue 5 Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Carrom')).toBeNull();
  await press(/Asha/, 'link');
  expect(router.push).toHaveBeenCalledWith('/clubs/club/players/Asha');
});

it('shares the leaderboard for the period and the order on screen', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  renderWithOverlay(<StatsScreen clubId="club" />);
  await press('Club', 'radio');
  await press('Period: All time');
  await press('Last month');
  await screen.findByRole('radio', { name: 'By win rate' });
  await press('By win rate', 'radio');
  expect(screen.getByText(/at least 5 matches/)).toBeOnTheScreen();
  expect(screen.queryByText('Carrom')).toBeNull();
  expect(sent(api.getClubStats).at(-1).query).toEqual(
    periodNamed('lastMonth', localDateOf(Date.now())),
  );
  await press('Share the leaderboard');
  expect(share.mock.calls[0][0].message).toContain('1. Rita: 4 won, 1 lost (80%)\n2. Asha');
});

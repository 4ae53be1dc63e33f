import { api, liveScore, matchStatus, replay } from '@club-scoreboard/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { HistoryScreen } from '@/components/history/HistoryScreen';
import { StatsScreen } from '@/components/stats/StatsScreen';
import { call } from '@/services/client/api';
import { queryClient } from '@/services/client/queries';
import { accountStore } from '@/stores/account';
import { recordAction, startCasualMatch } from '@/stores/matches';
import { renderWithOverlay } from '@/test/render';

import { NightRecordScreen } from './NightRecordScreen';
import { RecordScreen } from './RecordScreen';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('@/services/client/api', () => ({
  ...jest.requireActual('@/services/client/api'),
  call: jest.fn(),
}));
jest.mock('@/services/client/live', () => ({
  ...jest.requireActual('@/services/client/live'),
  watchClub() {},
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(390, 800),
    measureFirstChildLayout: size(390, 800),
    measureItemLayout: size(390, 80),
  };
});

const setup = { sport: 'tt', format: 'tt11', mode: 'quick', teamSize: 1 };
const state = replay(setup, [{ type: 'final', scoreA: 11, scoreB: 7 }]);
const people = [
  { checkInId: 'in-1', userId: 'asha', name: 'Asha' },
  { checkInId: 'in-2', userId: null, name: 'Sam' },
];
const match = {
  id: 'match',
  setup,
  players: people.map((person, index) => ({ ...person, seat: ['A1', 'B1'][index] })),
  club: { id: 'club', sessionId: 'night', stationId: 'table', stationLabel: 'Table 1' },
  status: matchStatus(state),
  games: state.games,
  score: liveScore(setup, state),
  startedAt: 0,
  endedAt: 360_000,
  scorer: null,
};
const night = { id: 'night', date: '2027-01-05', openedAt: 0, closedAt: null };
const nobody = { players: [], pairs: [] };
const asha = { userId: 'asha', name: 'Asha', wins: 2, losses: 1, queens: 0 };

const ANSWERS = new Map([
  [api.getClub, { id: 'club', name: 'Riverside', myRole: 'staff', sports: ['tt'] }],
  [api.listMembers, []],
  [api.listNights, { items: [{ ...night, people: 2, matches: { tt: 1, carrom: 0 } }] }],
  [api.getNight, { ...night, clubId: 'club', clubName: 'Riverside', people, matches: [match] }],
  [api.getMyStats, { tt: nobody, carrom: nobody }],
  [api.getClubStats, { tt: { players: [asha], pairs: [] }, carrom: nobody }],
  [api.exportResults, 'Night,Player A1\r\n2027-01-05,சாம்\r\n'],
  [api.addResult, { match }],
]);

async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

function signIn() {
  accountStore.setState({ user: { id: 'asha', displayName: 'Asha' } });
  call.mockImplementation(async (endpoint) => ANSWERS.get(endpoint));
}

afterEach(() => {
  queryClient.clear();
  accountStore.setState({ user: null });
});

it('opens the record of a match that is only on this device', async () => {
  const id = startCasualMatch({ setup: { ...setup, mode: 'player' }, players: match.players });
  for (const side of 'BAAAAAAAAAAA') recordAction(id, { type: 'point', side });
  renderWithOverlay(<RecordScreen matchId={id} />);
  expect(await screen.findByText('Asha wins')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest run: Asha 11, Sam 1')).toBeOnTheScreen();
  expect(screen.getByText(/only on this device/)).toBeOnTheScreen();
});

it('lists nights, and exports through the share sheet with a byte order mark', async () => {
  signIn();
  const write = jest.spyOn(File.prototype, 'write');
  renderWithOverlay(<HistoryScreen clubId="club" />);
  expect(await screen.findByText('Tue 5 Jan 2027')).toBeOnTheScreen();
  await press('Export every result as CSV');
  expect(write).toHaveBeenCalledWith(`\uFEFF${ANSWERS.get(api.exportResults)}`);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Riverside-results\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it("shows a night's standings, shares them, and adds a result", async () => {
  signIn();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderWithOverlay(<NightRecordScreen clubId="club" sessionId="night" filter={{}} />);
  expect(await screen.findByLabelText('1. Asha, Won 1, Lost 0, Margin +4')).toBeOnTheScreen();
  await press('Share the summary');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('1. Asha: 1 won') });

  await press('Add a result');
  await press('Sam', 'checkbox');
  await press('Asha', 'checkbox');
  await press('Next');
  await press('To 11 for Sam');
  await press('Save result');
  const [, { body }] = call.mock.calls.find(([endpoint]) => endpoint === api.addResult);
  expect(body).toMatchObject({
    players: [
      { seat: 'A1', checkInId: 'in-2' },
      { seat: 'B1', checkInId: 'in-1' },
    ],
    entries: [{ type: 'final', scoreA: 11, scoreB: 0 }],
  });
});

it('shows empty stats under Me, and the leaderboard under Club', async () => {
  signIn();
  renderWithOverlay(<StatsScreen clubId="club" />);
  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
  expect(screen.getAllByText('—')).toHaveLength(2);
  await press('Club', 'radio');
  expect(await screen.findByText('Asha (you)')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
  expect(screen.getByText('1 lost · 67% win rate')).toBeOnTheScreen();
});

import { api, liveScore, matchStatus, replay } from '@club-scoreboard/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { HistoryScreen } from '@/components/history/HistoryScreen';
import { call } from '@/services/client/api';
import { queryClient } from '@/services/client/queries';
import { accountStore } from '@/stores/account';
import { getMatch, recordAction, startCasualMatch } from '@/stores/matches';
import { renderWithOverlay } from '@/test/render';

import { NightRecordScreen } from './night/NightRecordScreen';
import { RecordScreen } from './match/RecordScreen';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), replace: jest.fn(), canGoBack: () => false },
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('@/components/night/ReopenNight', () => ({ ReopenNight: () => null }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('@/services/client/api', () => ({
  ...jest.requireActual('@/services/client/api'),
  call: jest.fn(),
}));
jest.mock('@/services/client/live', () => ({
  ...jest.requireActual('@/services/client/live'),
  watchClub() {},
}));

const setup = { sport: 'tt', format: 'tt11', mode: 'quick', teamSize: 1 };
const state = replay(setup, [{ type: 'final', scoreA: 11, scoreB: 7 }]);
const people = [
  { checkInId: 'in-1', playerId: 'asha', userId: 'asha', name: 'Asha' },
  { checkInId: 'in-2', playerId: 'sam', userId: null, name: 'Sam' },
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
const nightRecord = { ...night, clubId: 'club', clubName: 'Riverside', people, matches: [match] };

const ANSWERS = new Map([
  [api.getClub, { id: 'club', name: 'Riverside', myRole: 'staff', sports: ['tt'], usualGames: {} }],
  [api.listPlayers, people],
  [api.listGroups, []],
  [api.listWaitingMatches, [{ ...match, sender: 'Ben', reason: 'No night was open' }]],
  [api.listNights, { items: [{ ...night, people: 2, matches: { tt: 1, carrom: 0 } }] }],
  [api.getNight, nightRecord],
  [api.addPastNight, nightRecord],
  [api.exportResults, 'Night,Player A1\r\n2027-01-05,சாம்\r\n'],
  [api.addResult, { match }],
]);

async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
}

const lastSentTo = (route) => call.mock.calls.findLast(([endpoint]) => endpoint === route)[1];

function signIn() {
  accountStore.setState({ user: { id: 'asha', displayName: 'Asha' } });
  call.mockImplementation(async (endpoint) => ANSWERS.get(endpoint));
}

afterEach(() => {
  queryClient.clear();
  accountStore.setState({ user: null });
});

it('opens, corrects and deletes a game with no account', async () => {
  const id = startCasualMatch({ setup: { ...setup, mode: 'player' }, players: match.players });
  for (const side of 'BAAAAAAAAAAA') recordAction(id, { type: 'point', side });
  renderWithOverlay(<RecordScreen matchId={id} />);
  expect(await screen.findByText('Asha wins')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest run: Asha 11, Sam 1')).toBeOnTheScreen();
  expect(screen.getByText(/only on this device/)).toBeOnTheScreen();

  await press('Correct the result');
  await press('Save result');
  expect(getMatch(id).status).toBe('finished');
  await press('Correct the result');
  await press('Change the format or players');
  fireEvent.changeText(screen.getByLabelText('Player 1'), 'Ash');
  fireEvent.changeText(screen.getByTestId('entry-B'), '5');
  await press('Save result');
  expect(await screen.findByText('Ash wins')).toBeOnTheScreen();
  expect(getMatch(id)).toMatchObject({ status: 'corrected', games: [{ scoreA: 11, scoreB: 5 }] });

  await press('Delete');
  await press('Delete');
  expect(getMatch(id)).toBeUndefined();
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
  renderWithOverlay(<NightRecordScreen clubId="club" sessionId="night" options={{}} />);
  expect(await screen.findByLabelText('1. Asha, Won 1, Lost 0, Margin +4')).toBeOnTheScreen();
  await press('Share the summary');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('1. Asha: 1 won') });

  await press('Add a result');
  await press('Sam', 'checkbox');
  await press('Asha', 'checkbox');
  await press('To 11 for Sam');
  await press('Save result');
  expect(lastSentTo(api.addResult).body).toMatchObject({
    players: [
      { seat: 'A1', playerId: 'sam' },
      { seat: 'B1', playerId: 'asha' },
    ],
    entries: [{ type: 'final', scoreA: 11, scoreB: 0 }],
  });
});

it("adds a past night with the phone's date picker, and jumps to a month", async () => {
  signIn();
  renderWithOverlay(<HistoryScreen clubId="club" />);
  await press('Add a past night');
  await press(/^Date: /);
  act(() =>
    screen.UNSAFE_getByType(DateTimePicker).props.onChange({ type: 'set' }, new Date(2024, 2, 5)),
  );
  await press('Add');
  expect(lastSentTo(api.addPastNight).body).toEqual({ date: '2024-03-05' });

  const year = new Date().getFullYear() - 1;
  await press('Month: All time');
  await press('The year before');
  await press(`April ${year}`);
  expect(lastSentTo(api.listNights).query).toEqual({ from: `${year}-04-01`, to: `${year}-04-30` });
});

it('lets staff decline a match that was played offline', async () => {
  signIn();
  renderWithOverlay(<HistoryScreen clubId="club" />);
  await press('Review');
  await press('Decline');
  await press('Decline');
  expect(lastSentTo(api.decideWaitingMatch)).toEqual({
    params: { clubId: 'club', matchId: 'match' },
    body: { accepted: false },
  });
});

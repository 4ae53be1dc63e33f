import { fakeClub, router } from './testing/fakeClub';

import { api } from '@club-scoreboard/core';
import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  CLUB_ID,
  idOf,
  matchAt,
  pointsLog,
  scoreMessage,
  tonightWith,
} from '@/core/src/testing/tonight';
import * as layout from '@/components/layout/Row';
import { ApiError } from '@/services/client/ApiError';
import { device } from '@/stores/device';
import { adoptMatch, forgetMatch, recordAction } from '@/stores/matches';
import { receiveScore, refreshTonight } from '@/stores/tonight';
import { renderWithOverlay } from '@/test/render';

import { TonightScreen } from './TonightScreen';

jest.mock('@/components/layout/Row', () => {
  const actual = jest.requireActual('@/components/layout/Row');
  return { ...actual, Row: jest.fn(actual.Row) };
});

configure({ asyncUtilTimeout: 60_000 });

const tonight = tonightWith(matchAt('AAB'), ['Chen', 'Dev']);

async function showPanel(settings = {}) {
  const club = fakeClub(tonight, settings);
  renderWithOverlay(<TonightScreen clubId={CLUB_ID} />);
  await screen.findByText('Ladder starts at 8.');
  return club;
}

test("shows the score, who is busy, and waiting times by the server's clock", async () => {
  await showPanel();
  expect(within(screen.getByTestId('station-Table 1')).getByText('2–1')).toBeTruthy();
  expect(screen.getAllByText('6 min')).toHaveLength(2);
  const people = within(screen.getByTestId('people'));
  expect(people.getAllByText('Table 1')).toHaveLength(2);
  expect(people.getAllByText('Free')).toHaveLength(2);

  fireEvent.press(screen.getByText('Table 2'));
  expect(router.navigate).toHaveBeenCalledWith(
    `/clubs/${CLUB_ID}/seat?stationId=${idOf('Table 2')}`,
  );
});

test('a large night lists every station and person', async () => {
  const copies = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
  const [person, table] = [tonight.people[3], tonight.stations[1]];
  fakeClub({
    ...tonight,
    queue: [],
    matches: [],
    people: copies(30, (number) => ({ ...person, checkInId: idOf(`person ${number}`) })),
    stations: copies(15, (number) => ({ ...table, id: idOf(`table ${number}`) })),
  });
  renderWithOverlay(<TonightScreen clubId={CLUB_ID} />);
  await waitFor(() => expect(screen.getAllByTestId('person')).toHaveLength(30));
  await waitFor(() => expect(screen.getAllByTestId(/^station-/)).toHaveLength(15));
});

test('a point redraws only its own row', async () => {
  await showPanel();
  jest.mocked(layout.Row).mockClear();
  act(() => receiveScore(scoreMessage('AABA')));
  expect(screen.getByText('3–1')).toBeTruthy();
  const redrawn = jest.mocked(layout.Row).mock.calls.map(([props]) => props.title);
  expect([...new Set(redrawn)]).toEqual(['Table 1']);
});

test('staff move a team down without dragging', async () => {
  const club = await showPanel();
  club.answer(api.moveQueueEntry, () => ({
    ...tonightWith(matchAt('AAB'), ['Dev', 'Chen']),
    version: 2,
  }));
  fireEvent.press(within(screen.getByTestId('queue-tt')).getByText('Chen'));
  expect(screen.queryByText('Move up')).toBeNull();
  fireEvent.press(screen.getByText('Move down'));
  await waitFor(() => expect(screen.getAllByTestId('queue-entry')[0]).toHaveTextContent(/^1Dev/));
  expect(club.requestsTo(api.moveQueueEntry)).toEqual([
    { params: { clubId: CLUB_ID, entryId: idOf('entry Chen') }, body: { position: 1 } },
  ]);
});

test('a member gets no staff controls', async () => {
  await showPanel({ myRole: 'member' });
  expect(screen.getByText('Join')).toBeTruthy();
  expect(screen.queryByText('Add guest')).toBeNull();
  expect(screen.queryByTestId('drag-handle')).toBeNull();
  expect(screen.queryByLabelText('Options for Table 1')).toBeNull();
});

test('offline, the panel is marked as old, and a match scored here shows its newer score', async () => {
  await showPanel();
  await act(async () => {
    adoptMatch({ ...matchAt('AAB'), events: pointsLog('AAB'), scoredHere: true });
    device.connection.store.setState({ online: false });
    recordAction(idOf('match'), { type: 'point', side: 'B' });
  });
  expect(screen.getByText(/^Offline/)).toBeTruthy();
  expect(screen.getByText('2–2')).toBeTruthy();
  await act(async () => forgetMatch(idOf('match')));
});

test('an ended sign-in is not called offline, and leads to signing in', async () => {
  const club = await showPanel();
  club.answer(api.getTonight, () =>
    Promise.reject(new ApiError('unauthorized', 'Sign in again', 401)),
  );
  await act(async () => {
    device.account.store.setState({ status: 'expired', token: null });
    await refreshTonight(CLUB_ID);
  });
  expect(screen.getByText(/^Sign-in ended/)).toBeTruthy();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  fireEvent.press(screen.getByText('Sign in'));
  expect(router.navigate).toHaveBeenCalledWith('/sign-in');
});

import { fakeClub, router } from '@/components/night/testing/fakeClub';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CLUB_ID, EVENING, matchAt, tonightWith } from '@/core/src/testing/tonight';
import { device } from '@/stores/device';
import { forgetMatch, getMatch, recordAction } from '@/stores/matches';
import { renderWithOverlay } from '@/test/render';

import { OfflineNextMatch } from './OfflineNextMatch';
import { OfflineSeatingScreen } from './OfflineSeatingScreen';
import { PlayOnOffline } from './PlayOnOffline';

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const goOffline = () => act(() => device.connection.store.setState({ online: false }));
const lastStarted = () => getMatch(router.replace.mock.lastCall[0].replace('/match/', ''));
const namesIn = ({ players }) => players.map(({ name }) => name);

beforeEach(() => {
  jest.useFakeTimers({ now: EVENING });
  fakeClub(tonightWith(matchAt(''), ['Chen']));
});
afterEach(async () => {
  await act(async () => [...device.matches.getState().matches.keys()].forEach(forgetMatch));
  jest.useRealTimers();
});

test('"Play on offline" shows only with no connection, and leads to its seating', async () => {
  renderWithOverlay(<PlayOnOffline clubId={CLUB_ID} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByRole('button')).toBeNull();
  goOffline();
  await press('button', 'Play on offline');
  expect(router.navigate.mock.lastCall[0].pathname).toBe('/clubs/[clubId]/offline');
});

test('a known player meets a new name, and the winner then meets the head of the queue', async () => {
  const { unmount } = renderWithOverlay(<OfflineSeatingScreen clubId={CLUB_ID} />);
  await press('checkbox', /^Dev/);
  await press('button', 'New name');
  fireEvent.changeText(screen.getByLabelText('Name'), 'chen');
  await press('button', 'Add');
  await screen.findByText(/in the list already/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Esi');
  await press('button', 'Add');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  await press('button', 'Start');
  const { id, club } = lastStarted();
  expect([namesIn(getMatch(id)), club.stationId]).toEqual([['Dev', 'Esi'], null]);

  unmount();
  for (let point = 0; point < 10; point++) recordAction(id, { type: 'point', side: 'B' });
  goOffline();
  renderWithOverlay(<OfflineNextMatch match={getMatch(id)} />);
  await press('button', /^Winner Stays/);
  expect(namesIn(lastStarted())).toEqual(['Esi', 'Chen']);
});

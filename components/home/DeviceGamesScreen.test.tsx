import { fakeClub, router } from '@/components/night/testing/fakeClub';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { matchAt } from '@/core/src/testing/tonight';
import { forgetMatch, getMatch, startCasualMatch } from '@/stores/matches';
import { renderWithOverlay } from '@/test/render';

import { DeviceGamesScreen } from './DeviceGamesScreen';

test('a game played signed out leads to its record, and can be added to an account', async () => {
  jest.useFakeTimers();
  const { setup, players } = matchAt('');
  const id = startCasualMatch({ setup, players });
  renderWithOverlay(<DeviceGamesScreen />);
  fireEvent.press(await screen.findByRole('button', { name: /Asha.* vs .*Ben/ }));
  expect(router.navigate).toHaveBeenCalledWith(`/record/${id}`);
  expect(screen.queryByRole('button', { name: 'Add to account' })).toBeNull();

  act(() => void fakeClub(null));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add to account' })));
  expect(getMatch(id).signedOut).toBe(false);
  expect(screen.getByText('Not synced')).toBeTruthy();
  await act(async () => forgetMatch(id));
});

import { api } from '@club-scoreboard/core';
import { screen } from '@testing-library/react-native';

import { fakeClub, router } from '@/components/night/testing/fakeClub';
import { accountStore } from '@/stores/account';
import { press, renderWithOverlay } from '@/test/render';

import { InvitationScreen } from './InvitationScreen';
import QrCode from './QrCode';

test('an invitation names its club, and joins on a tap', async () => {
  const server = fakeClub();
  server.answer(api.getInvitation, () => ({ clubName: 'Riverside' }));
  server.answer(api.joinClub, () => ({ name: 'Riverside', status: 'pending' }));
  renderWithOverlay(<InvitationScreen code="ACDE2345" />);
  await screen.findByText('Join Riverside');
  expect(server.requestsTo(api.joinClub)).toEqual([]);

  await press('Join');
  expect(server.requestsTo(api.joinClub)).toEqual([{ body: { code: 'ACDE2345' } }]);
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test("a phone that is signed out asks before it uses the link's server", () => {
  accountStore.setState({ user: null, status: 'signedOut', serverUrl: null });
  renderWithOverlay(<InvitationScreen code="ACDE2345" server="http://club.test" />);
  expect(screen.getByText('http://club.test')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  expect(accountStore.getState().serverUrl).toBeNull();
});

test('a QR code draws', () => {
  renderWithOverlay(<QrCode text="http://club.test/join?code=ACDE2345" label="Invitation" />);
  expect(screen.getByRole('img', { name: 'Invitation' })).toBeOnTheScreen();
});

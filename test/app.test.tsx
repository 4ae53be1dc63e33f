import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { signIn } from '@/stores/account';

import { press } from './render';

// The router's test library puts in a mock of Reanimated that the drag list cannot load on.
jest.dontMock('react-native-reanimated');
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));

const ASHA = {
  id: '0b0e7a52-6f0e-4d0c-9d5b-1f2a3b4c5d6e',
  displayName: 'Asha',
  avatarUrl: null,
  createdAt: 0,
};

test('the whole app starts with no server, opens a board in two taps, and shows every tab', async () => {
  renderRouter('./app');
  await screen.findByRole('button', { name: 'Casual game' }, { timeout: 60_000 });

  await act(() => signIn({ token: 'token', user: ASHA }));
  for (const tab of ['Club', 'History', 'Stats', 'Profile', 'Home']) {
    await act(async () => fireEvent.press(screen.getByLabelText(tab)));
    expect(screen).toHavePathname(tab === 'Home' ? '/' : `/${tab.toLowerCase()}`);
    expect(screen.getByRole('heading', { name: tab })).toBeOnTheScreen();
  }

  await press('Casual game');
  await press('Start');
  expect(await screen.findByTestId('half-A')).toBeOnTheScreen();
});

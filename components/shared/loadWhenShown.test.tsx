import { render, screen } from '@testing-library/react-native';

import { loadWhenShown } from './loadWhenShown';

test('code that cannot be fetched gives a message in its place', async () => {
  const Part = loadWhenShown(() => Promise.reject(new Error('No connection')));
  render(<Part />);
  expect(await screen.findByText(/could not be loaded/)).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { loadWhenShown } from './loadWhenShown';

test('code that has come shows at once the next time', async () => {
  const Part = loadWhenShown(async () => ({ default: Text }));
  render(<Part>First</Part>);
  expect(await screen.findByText('First')).toBeOnTheScreen();
  render(<Part>Second</Part>);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('code that cannot be fetched gives a message in its place', async () => {
  const Part = loadWhenShown(() => Promise.reject(new Error('No connection')));
  render(<Part />);
  expect(await screen.findByText(/could not be loaded/)).toBeOnTheScreen();
});

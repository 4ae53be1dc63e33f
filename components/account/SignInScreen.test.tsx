import { screen } from '@testing-library/react-native';

import { requestSignIn, verifySignIn } from '@/services/accounts';
import { accountStore } from '@/stores/account';
import { press, renderWithOverlay, type } from '@/test/render';

import { SignInScreen } from './SignInScreen';

jest.mock('@/services/accounts');
jest.mock('@/hooks/account/useCountryCode', () => ({ useCountryCode: () => '+44' }));

function open(serverUrl) {
  accountStore.setState({ serverUrl });
  renderWithOverlay(<SignInScreen />);
}

test('a phone with no server offers a casual game and asks for the address', async () => {
  open(null);
  expect(screen.getByRole('button', { name: 'Casual game' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail address')).toBeNull();

  await press(/Server/);
  await type('Server address', 'ftp://club');
  await press('Connect');
  expect(screen.getByText(/Enter an address, such as/)).toBeOnTheScreen();
});

test('a refused code is shown, and the number can be corrected', async () => {
  jest.mocked(requestSignIn).mockResolvedValue({ delivery: 'terminal' });
  jest.mocked(verifySignIn).mockRejectedValue(new Error('Code not found'));
  open('http://club.test');

  await press('Phone', 'radio');
  await type('Phone number', '(07700) 900-123');
  await press('Send code');
  expect(screen.getByText(/Ask whoever runs the server/)).toBeOnTheScreen();

  await type('6-digit code', '123 456');
  await press('Sign in');
  expect(verifySignIn).toHaveBeenCalledWith({
    phone: '07700900123',
    countryCode: '+44',
    code: '123456',
  });
  expect(screen.getByText('Code not found')).toBeOnTheScreen();

  await press('Change number');
  expect(screen.getByDisplayValue('07700900123')).toBeOnTheScreen();
});

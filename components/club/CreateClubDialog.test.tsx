import { screen } from '@testing-library/react-native';

import { createClub } from '@/services/clubs';
import { press, renderWithOverlay, type } from '@/test/render';

import { CreateClubDialog } from './CreateClubDialog';

jest.mock('@/services/clubs');

test('only the chosen sports need a number of stations', async () => {
  jest.mocked(createClub).mockResolvedValue({
    id: 'club',
    name: 'Riverside',
    inviteCode: 'ABCD2345',
    inviteLink: '/join',
  });
  const close = () => screen.rerender(<CreateClubDialog open={false} onClose={close} />);
  renderWithOverlay(<CreateClubDialog open onClose={close} />);
  await type('Club name', 'Riverside');
  await type('Tables', '31');
  await press('Create');
  expect(screen.getByText('Enter a number from 1 to 30')).toBeOnTheScreen();

  await press('Table tennis', 'checkbox');
  await press('Increase Boards');
  await press('Create');
  expect(jest.mocked(createClub).mock.calls).toEqual([
    [{ id: expect.any(String), name: 'Riverside', sports: ['carrom'], boardCount: 3 }],
  ]);
  expect(screen.getByText('ABCD2345')).toBeOnTheScreen();
});

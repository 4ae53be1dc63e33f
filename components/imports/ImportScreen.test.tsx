import { api } from '@club-scoreboard/core';
import { screen } from '@testing-library/react-native';

import { call } from '@/services/client/api';
import { press, renderWithOverlay, type } from '@/test/render';

import ImportScreen from './ImportScreen';

jest.mock('@/services/client/api');
jest.mock('@/hooks/shared/useLeaveGuard', () => ({ useLeaveGuard: () => ({ open: false }) }));
jest.mock('@/hooks/club/useClubs', () => ({ useClub: () => ({ data: { sports: ['carrom'] } }) }));
jest.mock('@/hooks/shared/useApiQuery', () => ({ useApiQuery: () => ({ data: [] }) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'league.csv', uri: 'file:///league.csv' }] }),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => btoa(uri) })),
}));

const ORDER = { id: 'dates', text: 'Day or month first?' };
const PREVIEW = {
  results: [{ row: 1, date: null, sideA: ['Jo'], sideB: ['Kim'], games: [[9, 25]], winner: 'B' }],
  skipped: [{ row: 2, reason: 'It names no players' }],
  questions: [ORDER],
  answered: [],
  notes: [],
  marks: [],
  names: [{ key: 'jo', written: 'Jo', name: 'Jo', playerId: null, guest: false, results: 1 }],
  columns: [{ heading: 'Home', example: 'Jo', role: 'sideA' }],
  rows: [{ row: 2, cells: [''] }],
  sheet: '',
  sheets: [''],
};

beforeEach(async () => {
  jest
    .mocked(call)
    .mockImplementation(async (route) => (route === api.saveImport ? { added: 1 } : PREVIEW));
  renderWithOverlay(<ImportScreen clubId="club" />);
  await screen.findByText('Import results');
});

test('a picked file is saved with the answers and changes of its preview', async () => {
  await press('Choose a CSV or .xlsx file');
  expect(screen.getByText('Kim beat Jo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();
  await press('Day first', 'radio');

  await press(/Left out/, 'radio');
  await press(/Row 2/);
  await type('Column A: Home', 'Lu');
  await press('Done');
  await press(/Names/, 'radio');
  await press(/Jo/);
  await type('Or a new regular called', 'Jo Rao');
  await press('Done');
  await press(/Columns/, 'radio');
  await press(/Home/);
  await press('Winner', 'radio');

  await press('Import 1 result');
  expect(call).toHaveBeenLastCalledWith(api.saveImport, {
    params: { clubId: 'club', importId: expect.any(String) },
    query: { sport: 'carrom', dates: 'dmy' },
    body: {
      file: btoa('file:///league.csv'),
      sheet: '',
      rows: [{ row: 2, cells: ['Lu'] }],
      names: [{ key: 'jo', name: 'Jo Rao' }],
      columns: ['winner'],
    },
  });
  expect(screen.getByText('Import results')).toBeOnTheScreen();
});

test('pasted cells are sent as UTF-8, and a refusal says why', async () => {
  jest.mocked(call).mockRejectedValue(new Error('This file is empty'));
  await press('Paste cells');
  await type('Cells', 'Zoë\tசாம்');
  await press('Preview');
  const { file } = jest.mocked(call).mock.lastCall[1].body;
  expect(Buffer.from(file, 'base64').toString()).toBe('\uFEFFZoë\tசாம்');
  expect(screen.getByText('This file is empty')).toBeOnTheScreen();
});

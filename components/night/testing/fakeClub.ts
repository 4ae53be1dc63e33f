import { api } from '@club-scoreboard/core';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { CLUB_ID, EVENING, idOf } from '@/core/src/testing/tonight';
import * as apiService from '@/services/client/api';
import { queryClient } from '@/services/client/queries';
import { useStoppedCountdowns } from '@/stores/countdowns';
import { device } from '@/stores/device';
import { usePassStore } from '@/stores/passes';
import { useTonight } from '@/stores/tonight';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), push: jest.fn(), replace: jest.fn(), dismissTo: jest.fn() },
  usePathname: () => '/club',
}));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('@/services/client/api', () => {
  const actual = jest.requireActual('@/services/client/api');
  const call = jest.fn();
  return { ...actual, call, client: { ...actual.client, call } };
});

export { router };

/** Signs Asha in to a club whose answers the test sets. Import this before the code under test. */
export function fakeClub(tonight, settings = {}) {
  const club = {
    id: CLUB_ID,
    name: 'Riverside',
    sports: ['tt'],
    winnerStays: true,
    winnerStaysCap: null,
    rejoinQueue: false,
    usualGames: {},
    rulesText: '',
    myRole: 'owner',
    pendingRequests: 0,
    ...settings,
  };
  const answers = new Map([
    [api.getClub, () => club],
    [api.getTonight, () => tonight],
    [api.listPlayers, () => []],
    [api.listAnnouncements, () => [{ body: 'Ladder starts at 8.', pinned: true }]],
  ]);
  const call = jest.mocked(apiService.call);
  call.mockClear().mockImplementation(async (endpoint, request) => {
    if (!answers.has(endpoint)) throw new apiService.ApiError('offline', 'No connection');
    return answers.get(endpoint)(request);
  });
  Object.values(router).forEach((method) => method.mockClear());

  AppState.currentState = 'active';
  queryClient.clear();
  useTonight.setState({ feeds: {} });
  useStoppedCountdowns.setState({}, true);
  usePassStore.setState({}, true);
  device.connection.store.setState({ online: true });
  device.account.store.setState({
    status: 'signedIn',
    token: 'token',
    user: { id: idOf('user Asha'), displayName: 'Asha', avatarUrl: null, createdAt: EVENING },
  });
  return {
    answer: (endpoint, answer) => answers.set(endpoint, answer),
    requestsTo: (endpoint) =>
      call.mock.calls.filter(([to]) => to === endpoint).map(([, sent]) => sent),
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([name, listener]) => name === 'change' && listener(state)));
}

import { api } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { format } from 'node:util';
import { AppState, Dimensions } from 'react-native';

import { signInWith } from '@/hooks/account/actions';
import { call } from '@/services/client/api';
import { setServerAddress } from '@/stores/account';
import { startUp } from '@/stores/startUp';

import { settle, startDemoServer } from './demoServer';
import { misdrawn } from './misdrawn';
import { applyNativeStyles } from './nativeStyles';

// The router's test library puts in a mock of Reanimated that the drag list cannot load on.
jest.dontMock('react-native-reanimated');
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));
jest.mock('@/services/client/api', () => {
  const client = jest
    .requireActual('@/services/client/createClient')
    .createClient(jest.requireActual('./demoServer').overHttp);
  return { ...jest.requireActual('@/services/client/api'), client, call: client.call };
});
jest.mock('@/services/client/live', () => ({
  ...jest.requireActual('@/services/client/live'),
  connectLive: jest.fn(),
}));

let server;
let complaints;

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  AppState.currentState = 'active';
  server = await startDemoServer();
  await startUp();
  await setServerAddress(server.url);
});
afterAll(() => server.stop());

beforeEach(() => {
  applyNativeStyles();
  complaints = [];
  // NativeWind reports with `log` a class that forces it to mount a view again.
  for (const level of ['error', 'warn', 'log']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});
afterEach(() => expect([...new Set(complaints)]).toEqual([]));

async function drawn() {
  await settle();
  complaints.push(...misdrawn());
}

async function launch([width, height]) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
  renderRouter('./app');
  await drawn();
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await drawn();
}

/** Each route file, with an address for it and a text that shows only once its data is in. */
async function visits() {
  const [{ id: clubId, name }] = await call(api.listMyClubs);
  const params = { clubId };
  const { inviteCode } = await call(api.getClub, { params });
  const me = await call(api.getMe);
  const { stations, matches } = await call(api.getTonight, { params });
  const sessionId = (await call(api.listNights, { params, query: {} })).items[1].id;
  const played = (await call(api.getNight, { params: { clubId, sessionId } })).matches;
  const free = stations.find((station) => !station.matchId);
  const club = `/clubs/${clubId}`;
  const live = matches.filter(({ status }) => status === 'live');
  return [
    ['(tabs)/index', '/', name],
    ['(tabs)/club', '/club', 'Tap to seat players'],
    ['(tabs)/history', '/history', 'Open'],
    ['(tabs)/stats', '/stats', 'Queens you covered'],
    ['(tabs)/profile', '/profile', name],
    ['+not-found', '/nowhere', 'Page not found'],
    ['casual', '/casual', 'Which one is you?'],
    ['sign-in', '/sign-in?linkToken=unused', 'Finish signing in'],
    ['clubs/[clubId]/announcements', `${club}/announcements`, 'Pinned'],
    ['games', '/games', /on this device/i],
    ['join', `/join?code=${inviteCode}`, new RegExp(name)],
    ['clubs/[clubId]/import', `${club}/import`, /[Pp]aste/],
    ['clubs/[clubId]/offline', `${club}/offline`, 'Start'],
    ['clubs/[clubId]/players/index', `${club}/players`, /Members and regulars/],
    ['clubs/[clubId]/players/[playerId]', `${club}/players/${me.id}`, 'Head to head'],
    ['clubs/[clubId]/round-robin', `${club}/round-robin`, /^(Players|Pairs) · 0/],
    ['clubs/[clubId]/members', `${club}/members`, 'Approve'],
    ['clubs/[clubId]/seat', `${club}/seat?stationId=${free.id}`, 'Free to play'],
    ['clubs/[clubId]/settings', `${club}/settings`, 'Auto-approve'],
    ['clubs/[clubId]/wall', `${club}/wall`, /checked in/],
    ['night/[sessionId]/index', `/night/${sessionId}`, 'Team standings'],
    ['record/[matchId]/index', `/record/${played[0].id}`, 'Details'],
    ['match/[matchId]/index', `/match/${played[0].id}`, 'This night is closed.'],
    ...live.map(({ id, club: { stationLabel } }) => [
      'match/[matchId]/index',
      `/match/${id}`,
      new RegExp(`^${stationLabel} · `),
    ]),
  ];
}

const PHONE = [390, 844];

test('signs in by a code', async () => {
  await launch(PHONE);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'asha@example.com');
  await press('Send link');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');
  await press('Sign in');
  expect(screen.getByRole('heading', { name: 'Home' })).toHaveStyle({ fontSize: 24 });
});

describe('signed in as the owner of a busy club', () => {
  beforeAll(async () => {
    await call(api.requestSignIn, { body: { email: 'asha@example.com' } });
    await signInWith({ email: 'asha@example.com', code: '000000' });
  });

  test.each([
    ['a phone', PHONE],
    ['a tablet', [1280, 800]],
  ])('every route draws its data on %s', async (_, size) => {
    await launch(size);
    const all = await visits();
    const files = readdirSync('app', { recursive: true }).filter((file) =>
      /(?<!_layout)\.tsx$/.test(file),
    );
    expect(new Set(all.map(([route]) => `${route}.tsx`))).toEqual(new Set(files));

    for (const [route, address, text] of all) {
      act(() => router.navigate(address));
      await drawn();
      expect([route, screen.queryAllByText(text).length > 0]).toEqual([route, true]);
      if (!route.startsWith('(tabs)')) act(() => router.dismissTo('/'));
    }
  });

  test.each([
    ['/', ['Create a club']],
    ['/', ['Join with code']],
    ['/club', ['Club menu', 'Players', 'Add players']],
    ['/club', ['Add guest']],
    ['/club', ['Add: carrom queue']],
    ['/club', ['Club menu', 'Close the night']],
    ['/club', ['Club menu', 'Announcements', 'New post']],
    ['/club', ['Club menu', "Tonight's results", 'Add a result']],
    ['/history', ['Player: Any player']],
    ['/profile', ['Delete account']],
  ])('opens a dialog from %s by %j', async (address, buttons) => {
    await launch(PHONE);
    act(() => router.navigate(address));
    await drawn();
    for (const name of buttons) await press(name);
    expect(screen.getAllByRole('heading')).toHaveLength(1);
    expect(screen.queryByLabelText('Stats')).toBeNull();
  });

  test('seats a match, scores it, and cannot swipe its board away', async () => {
    await launch(PHONE);
    fireEvent.press(screen.getByLabelText('Club'));
    await settle();
    await press(/Tap to seat players/);
    await press('Random doubles');
    await press(/serves$/);
    await press('Done');
    await press('Start');
    fireEvent.press(screen.getByTestId('half-A'));
    await settle();
    expect(screen.getByTestId('score-A')).toHaveTextContent('1');
    expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();

    const stack = screen.UNSAFE_root.findAll(
      ({ props }) => props.screenId?.startsWith('match/') && 'gestureEnabled' in props,
    );
    expect(new Set(stack.map(({ props }) => props.gestureEnabled))).toEqual(new Set([false]));
  });
});

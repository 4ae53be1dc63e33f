import { fakeClub, router } from '@/components/night/testing/fakeClub';

import { api } from '@club-scoreboard/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  CLUB_ID,
  EVENING,
  idOf,
  matchAt,
  pointsLog,
  tonightWith,
} from '@/core/src/testing/tonight';
import { ApiError } from '@/services/client/api';
import { device } from '@/stores/device';
import { adoptMatch, forgetMatch, recordAction } from '@/stores/matches';
import { press, renderWithOverlay, type } from '@/test/render';

import { ScreenGate } from './ScreenGate';
import { ScreensSection } from './ScreensSection';
import { UpNextKey } from './UpNextKey';
import { UseAsScreenButton } from './UseAsScreenButton';

const matchId = idOf('match');
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => jest.useFakeTimers({ now: EVENING }));
afterEach(async () => {
  forgetMatch(matchId);
  await pass(1);
  jest.useRealTimers();
});

function screenAt(label, tonight = tonightWith(matchAt('A'))) {
  const club = fakeClub(tonight);
  const place = { clubId: CLUB_ID, stationId: label && idOf(label) };
  device.account.store.setState(({ user }) => ({ user: { ...user, screen: place } }));
  return club;
}

async function show(element = <ScreenGate route={{ name: '(tabs)' }}>{null}</ScreenGate>) {
  renderWithOverlay(element);
  await pass(0.1);
}

test('two names and Start seat a match at the station', async () => {
  const club = screenAt('Table 2');
  await show();
  expect(screen.queryByRole('checkbox', { name: 'Asha' })).toBeNull();
  await press('Dev', 'checkbox');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await press('Chen', 'checkbox');
  await press('Start');
  expect(club.requestsTo(api.seatPlayers)[0].body).toMatchObject({
    stationId: idOf('Table 2'),
    players: [
      { seat: 'A1', checkInId: idOf('Dev') },
      { seat: 'B1', checkInId: idOf('Chen') },
    ],
  });
});

test('a name that was tapped and left gives way to Up Next', async () => {
  const club = screenAt('Table 2', tonightWith(matchAt('A'), ['Chen', 'Dev']));
  await show();
  await press('Dev', 'checkbox');
  await pass(61);
  await press('Start');
  const { queueEntryIds } = club.requestsTo(api.seatPlayers)[0].body;
  expect(queueEntryIds).toEqual([idOf('entry Chen'), idOf('entry Dev')]);
});

test('during a match it says who is next, and queues someone', async () => {
  const club = screenAt('Table 1', tonightWith(matchAt('A'), ['Chen']));
  await show(<UpNextKey />);
  await press('Next: Chen. Join Up Next');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await press('Dev', 'checkbox');
  await press('Join');
  expect(club.requestsTo(api.joinQueue)[0].body.checkInIds).toEqual([idOf('Dev')]);
});

test.each([
  ['A'.repeat(10), 1],
  ['A', 0],
])('half a minute after %s it has left the match %i times', async (sides, times) => {
  screenAt('Table 1', tonightWith(matchAt(sides)));
  adoptMatch({ ...matchAt(sides), events: pointsLog(sides), scoredHere: true });
  await show(
    <ScreenGate route={{ name: 'match/[matchId]/index', params: { matchId } }}>{null}</ScreenGate>,
  );
  await pass(31);
  expect(router.dismissTo).toHaveBeenCalledTimes(times);
});

test('a removed screen shows its unsent score, and asks before it is lost', async () => {
  screenAt('Table 1');
  adoptMatch({ ...matchAt('A'), events: pointsLog('A'), scoredHere: true });
  recordAction(matchId, { type: 'point', side: 'A' });
  device.account.store.setState({ status: 'expired' });
  await show();
  expect(screen.getByText('2–0')).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByText('Have staff entered these scores?')).toBeOnTheScreen();
});

test('a wall shows a match with no station, and its games beside Deuce', async () => {
  const match = matchAt('AB'.repeat(9));
  match.setup = { ...match.setup, bestOf: 3 };
  match.score = { ...match.score, gameNumber: 2, games: { A: 1, B: 0 } };
  const tonight = tonightWith(match);
  tonight.stations[0].matchId = null;
  screenAt(null, tonight);
  await show();
  for (const area of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(area, 'layout', { nativeEvent: { layout: { width: 320, height: 480 } } });
  }
  expect(screen.getByText('Nobody waiting')).toBeOnTheScreen();
  await press('Page 1 of 2');
  expect(screen.getByTestId('tile-No station')).toHaveTextContent(/Deuce.*Game 2 · 1–0/);
});

test('staff enter the code that a device shows, and remove a screen', async () => {
  const tonight = tonightWith(matchAt('A'));
  const club = fakeClub(tonight);
  const listed = {
    id: idOf('screen'),
    name: 'Table 1 screen',
    stationId: idOf('Table 1'),
    createdAt: EVENING,
  };
  club.answer(api.listScreens, () => [listed]);
  club.answer(api.pairScreen, () => ({ ok: true }));
  await show(<ScreensSection club={{ id: CLUB_ID, stations: tonight.stations }} />);
  await press('Add a screen');
  await press(/Another device/);
  await type('Code', 'acd 234');
  await press('Add');
  expect(club.requestsTo(api.pairScreen)[0].body).toEqual({
    code: 'ACD234',
    stationId: idOf('Table 2'),
  });
  await press('Remove Table 1 screen');
  await press('Remove');
  expect(club.requestsTo(api.removeScreen)[0].params.screenId).toBe(listed.id);
});

test('a code that expires is replaced', async () => {
  const club = fakeClub(tonightWith(matchAt('A')));
  const codes = ['AAAAAA', 'CCCCCC'];
  club.answer(api.startPairing, () => ({ code: codes[0], secret: codes.shift() }));
  club.answer(api.collectPairing, ({ body }) => {
    if (body.secret === 'AAAAAA' && Date.now() > EVENING + 1000)
      throw new ApiError('not_found', 'Expired');
    return { signedIn: null };
  });
  await show(<UseAsScreenButton />);
  await press('Use as a club screen');
  expect(screen.getByText('AAAAAA')).toBeOnTheScreen();
  await pass(5);
  expect(screen.getByText('CCCCCC')).toBeOnTheScreen();
});

import { fakeClub, router, setAppState } from './testing/fakeClub';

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
import { adoptMatch, forgetMatch, recordAction } from '@/stores/matches';
import { receiveTonight } from '@/stores/tonight';
import { renderWithOverlay } from '@/test/render';

import { NextMatchChoices } from './NextMatchChoices';

const WON = 'A'.repeat(10);
const matchId = idOf('match');
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => jest.useFakeTimers({ now: EVENING }));
afterEach(async () => {
  forgetMatch(matchId);
  await pass(1);
  jest.useRealTimers();
});

async function showResult({
  waiting = ['Chen'],
  settings = {},
  synced = WON,
  scoredHere = true,
} = {}) {
  const club = fakeClub({ ...tonightWith(matchAt(synced), waiting), ...settings });
  club.answer(api.seatPlayers, ({ params }) => ({
    ...matchAt(''),
    id: params.matchId,
    events: [],
    scoredHere,
  }));
  adoptMatch({ ...matchAt(synced), events: pointsLog(synced), scoredHere });
  if (synced !== WON) recordAction(matchId, { type: 'point', side: 'A' });
  renderWithOverlay(<NextMatchChoices matchId={matchId} />);
  await pass(0.1);
  return { ...club, seatings: () => club.requestsTo(api.seatPlayers) };
}

test('seats the winner against the head of the queue after ten seconds', async () => {
  const { seatings } = await showResult({ waiting: ['Chen', 'Dev'] });
  expect(screen.getByText('Winner Stays: Asha vs Chen')).toBeTruthy();
  await pass(9);
  expect(screen.getByText('Starts in 1 s')).toBeTruthy();
  expect(seatings()).toEqual([]);

  await pass(1);
  expect(seatings()).toHaveLength(1);
  expect(seatings()[0].body).toMatchObject({
    stationId: idOf('Table 1'),
    afterMatchId: matchId,
    queueEntryIds: [idOf('entry Chen')],
    players: [
      { seat: 'A1', checkInId: idOf('Asha') },
      { seat: 'B1', checkInId: idOf('Chen') },
    ],
  });
  expect(router.replace).toHaveBeenCalledWith(`/match/${seatings()[0].params.matchId}`);
});

test.each([
  ['with the setting off', { settings: { winnerStays: false } }],
  ['until the finish has synced', { synced: 'A'.repeat(9) }],
  ['on a device that only watched', { scoredHere: false }],
])('offers the button without a countdown %s', async (_, options) => {
  const { seatings } = await showResult(options);
  await pass(15);
  expect(screen.getByText('Winner Stays: Asha vs Chen')).toBeTruthy();
  expect(screen.queryByText(/Starts in/)).toBeNull();
  expect(seatings()).toEqual([]);
});

test('counts only in the foreground, and from the top on coming back', async () => {
  const { seatings } = await showResult();
  await pass(8);
  setAppState('background');
  await pass(20);
  setAppState('active');
  expect(screen.getByText('Starts in 10 s')).toBeTruthy();
  expect(seatings()).toEqual([]);
});

test.each(['Wait', 'Free board'])('%s stops the countdown', async (label) => {
  const { seatings } = await showResult();
  fireEvent.press(screen.getByText(label));
  await pass(15);
  expect(seatings()).toEqual([]);
});

test('starts the count again when someone else becomes the next opponent', async () => {
  await showResult({ waiting: ['Chen', 'Dev'] });
  await pass(8);
  act(() => receiveTonight({ ...tonightWith(matchAt(WON), ['Dev']), version: 2 }));
  expect(screen.getByText('Winner Stays: Asha vs Dev')).toBeTruthy();
  expect(screen.getByText('Starts in 10 s')).toBeTruthy();
});

test('a retry after a lost reply is the same request', async () => {
  const club = await showResult();
  club.answer(api.seatPlayers, () => Promise.reject(new Error('No connection')));
  for (let tap = 0; tap < 2; tap += 1) {
    fireEvent.press(screen.getByText('Rematch'));
    await pass(1);
  }
  expect(club.seatings()).toHaveLength(2);
  expect(club.seatings()[1]).toEqual(club.seatings()[0]);
});

test('with nobody waiting it opens seating, and the loser rejoins in one tap', async () => {
  const club = await showResult({ waiting: [] });
  fireEvent.press(screen.getByText('Winner Stays: choose who is next'));
  expect(router.replace).toHaveBeenCalledWith(
    `/clubs/${CLUB_ID}/seat?stationId=${idOf('Table 1')}&afterMatchId=${matchId}`,
  );

  club.answer(api.joinQueue, () => ({ ...tonightWith(matchAt(WON), ['Ben']), version: 2 }));
  fireEvent.press(screen.getByText('Add Ben to Up Next'));
  await pass(0.1);
  expect(screen.getByText('In Up Next: Ben')).toBeTruthy();
  expect(club.requestsTo(api.joinQueue)[0].body.checkInIds).toEqual([idOf('Ben')]);
});

test('a team that passes keeps its place, and one that is gone is checked out', async () => {
  const club = await showResult({ waiting: ['Chen', 'Dev', 'Ben'] });
  club.answer(api.markGone, () => ({ ...tonightWith(matchAt(WON), ['Chen', 'Ben']), version: 2 }));
  fireEvent.press(screen.getByLabelText('Pass: Chen'));
  fireEvent.press(screen.getByLabelText('Gone: Dev'));
  await pass(15);
  expect(club.requestsTo(api.markGone)[0].body.checkInIds).toEqual([idOf('Dev')]);
  expect(club.seatings()).toEqual([]);

  fireEvent.press(screen.getByText('Winner Stays: Asha vs Ben'));
  await pass(0.1);
  expect(club.seatings()[0].body.passing).toContain(idOf('Chen'));
});

test('of two losers, only the one who is not in Up Next is offered a place', async () => {
  const tonight = tonightWith(matchAt(WON), ['Chen']);
  const club = fakeClub(tonight);
  const players = tonight.people.map((person, index) => ({
    ...person,
    seat: ['A1', 'A2', 'B1', 'B2'][index],
  }));
  const setup = { ...matchAt(WON).setup, teamSize: 2 };
  adoptMatch({ ...matchAt(WON), setup, players, events: pointsLog(WON), scoredHere: true });
  renderWithOverlay(<NextMatchChoices matchId={matchId} />);
  await pass(0.1);
  expect(screen.queryByText(/In Up Next/)).toBeNull();
  fireEvent.press(screen.getByText('Add Dev to Up Next'));
  await pass(0.1);
  expect(club.requestsTo(api.joinQueue)[0].body.checkInIds).toEqual([idOf('Dev')]);
});

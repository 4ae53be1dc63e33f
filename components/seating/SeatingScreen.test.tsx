import { fakeClub } from '@/components/night/testing/fakeClub';

import { api, defaultSetup, withFormat } from '@club-scoreboard/core';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CLUB_ID, idOf, matchAt, pointsLog, tonightWith } from '@/core/src/testing/tonight';
import { adoptMatch, forgetMatch } from '@/stores/matches';
import { receiveTonight } from '@/stores/tonight';
import { renderWithOverlay } from '@/test/render';

import { SeatingScreen } from './SeatingScreen';

configure({ asyncUtilTimeout: 60_000 });

async function showSeating(tonight, props = {}) {
  const club = fakeClub(tonight);
  renderWithOverlay(<SeatingScreen clubId={CLUB_ID} stationId={idOf('Table 2')} {...props} />);
  await screen.findByText('Free to play');
  return {
    ...club,
    hear: (change) => act(() => receiveTonight({ ...tonight, version: 2, ...change })),
  };
}

test("starts from the club's usual game, says who breaks, and names the entries that it calls", async () => {
  const tonight = tonightWith(matchAt('A'), ['Chen', 'Dev']);
  const carrom = withFormat(defaultSetup('carrom'), 'points');
  const forCarrom = (item) => ({ ...item, sport: 'carrom' });
  const club = await showSeating({
    ...tonight,
    usualGames: { carrom },
    stations: tonight.stations.map(forCarrom),
    queue: tonight.queue.map(forCarrom),
  });
  fireEvent.press(screen.getByText('From Up Next'));
  expect(screen.getByText('Chen breaks')).toBeTruthy();
  fireEvent.press(screen.getByText('Start'));
  await waitFor(() => expect(club.requestsTo(api.seatPlayers)).toHaveLength(1));
  expect(club.requestsTo(api.seatPlayers)[0].body).toMatchObject({
    setup: carrom,
    queueEntryIds: [idOf('entry Chen'), idOf('entry Dev')],
  });
});

test.each([
  [[], 'Nobody is in Up Next.'],
  [['Ben'], 'Everyone in Up Next is playing.'],
])('with %j waiting, From Up Next says: %s', async (waiting, reason) => {
  await showSeating(tonightWith(matchAt('A'), waiting));
  expect(screen.getByRole('button', { name: 'From Up Next' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeTruthy();
});

test('says that the night has closed', async () => {
  const { hear } = await showSeating(tonightWith(matchAt('A')));
  hear({ session: null, people: [] });
  expect(screen.getByText('The night has closed')).toBeTruthy();
});

test('says why a picked player has left their seat', async () => {
  const tonight = tonightWith(matchAt('A'));
  const { hear } = await showSeating(tonight);
  fireEvent.press(screen.getByText('Chen'));
  hear({
    people: tonight.people.map((one) => (one.name === 'Chen' ? { ...one, checkedOutAt: 1 } : one)),
  });
  expect(screen.getByText('Chen has checked out.')).toBeTruthy();
  expect(screen.getByText('Pick 2 more')).toBeTruthy();
});

test('says that staff freed the table that was held for the winner', async () => {
  const won = matchAt('A'.repeat(10));
  const tonight = tonightWith(won);
  fakeClub(tonight);
  adoptMatch({ ...won, events: pointsLog('A'.repeat(10)), scoredHere: true });
  const { hear } = await showSeating(tonight, { stationId: idOf('Table 1'), afterMatchId: won.id });
  hear({
    stations: tonight.stations.map((table) => ({ ...table, matchId: null, heldUntil: null })),
  });
  expect(screen.getByText(/^Staff freed Table 1/)).toBeTruthy();
  await act(async () => forgetMatch(won.id));
});

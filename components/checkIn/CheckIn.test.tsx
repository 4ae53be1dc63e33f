import { fakeClub } from '@/components/night/testing/fakeClub';

import { api } from '@club-scoreboard/core';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TonightScreen } from '@/components/night/TonightScreen';
import { CLUB_ID, idOf, matchAt, tonightWith } from '@/core/src/testing/tonight';
import { renderWithOverlay } from '@/test/render';

configure({ asyncUtilTimeout: 60_000 });

const player = (name, more) => ({
  playerId: idOf(name),
  name,
  kind: 'regular',
  archived: false,
  recentNights: 0,
  cameLastTime: false,
  ...more,
});
const PLAYERS = [
  player('Gita'),
  player('Hana', { recentNights: 2, cameLastTime: true }),
  player('Ivan', { recentNights: 9, archived: true, cameLastTime: true }),
  player('Lena', { recentNights: 5, cameLastTime: true }),
  player('Omar', { kind: 'guest', guestOn: '2026-05-29', cameLastTime: true }),
];
const open = tonightWith(matchAt(''));
const sam = {
  ...open.people[3],
  checkInId: idOf('Sam'),
  playerId: idOf('Sam'),
  userId: null,
  name: 'Sam',
  guest: true,
};

async function showClub(people) {
  const tonight = { ...open, people };
  const club = fakeClub(tonight);
  club.answer(api.listPlayers, () => PLAYERS);
  club.answer(api.savePlayer, () => PLAYERS[0]);
  for (const route of [api.checkIn, api.checkInGuest]) club.answer(route, () => tonight);
  renderWithOverlay(<TonightScreen clubId={CLUB_ID} />);
  await screen.findByText('Ladder starts at 8.');
  return {
    ...club,
    checkedIn: () => club.requestsTo(api.checkIn).map(({ body }) => body.playerIds),
  };
}

function typeGuest(name) {
  fireEvent.press(screen.getByText('Add guest'));
  fireEvent.changeText(screen.getByLabelText("Guest's name"), name);
}

test('lists the most frequent first, and a tap shows before the server answers', async () => {
  const club = await showClub([]);
  club.answer(api.checkIn, () => new Promise(() => {}));
  const names = await screen.findAllByRole('checkbox');
  ['Lena', 'Hana', 'Gita'].forEach((name, place) =>
    expect(names[place]).toHaveTextContent(new RegExp(name)),
  );
  fireEvent.press(screen.getByText('Gita'));
  fireEvent.press(screen.getByText('Same as last time'));
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(club.checkedIn()).toEqual([[idOf('Gita')], [idOf('Lena'), idOf('Hana')]]);
});

test("a checked-out guest's name asks who is meant, and can bring them back", async () => {
  const club = await showClub([{ ...sam, checkedOutAt: 1 }]);
  typeGuest('sam');
  fireEvent.press(screen.getByText('Check in guest'));
  await screen.findByText('Choose who this is');
  fireEvent.press(screen.getByText('Back again: Sam'));
  fireEvent.press(screen.getByText('Check in guest'));
  await waitFor(() => expect(club.checkedIn()).toEqual([[idOf('Sam')]]));
  expect(club.requestsTo(api.checkInGuest)).toEqual([]);
});

test.each([
  ['Gita', 'Regular: Gita', 0],
  ['Omar', /^The guest of/, 1],
])('typing %s offers that player first', async (name, offer, timesKept) => {
  const club = await showClub([sam]);
  typeGuest(name);
  fireEvent.press(await screen.findByText(offer));
  fireEvent.press(screen.getByText('Check in guest'));
  await waitFor(() => expect(club.checkedIn()).toEqual([[idOf(name)]]));
  expect(club.requestsTo(api.savePlayer)).toHaveLength(timesKept);
});

test("one of tonight's guests is kept as a regular", async () => {
  const club = await showClub([sam]);
  fireEvent.press(screen.getByText('Sam'));
  fireEvent.press(screen.getByText('Keep as a regular'));
  await waitFor(() =>
    expect(club.requestsTo(api.savePlayer)).toEqual([
      { params: { clubId: CLUB_ID, playerId: idOf('Sam') }, body: { name: 'Sam' } },
    ]),
  );
});

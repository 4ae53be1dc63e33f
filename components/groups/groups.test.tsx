import { api, fixturesAndTable } from '@club-scoreboard/core';
import { screen } from '@testing-library/react-native';

import { fakeClub, router } from '@/components/night/testing/fakeClub';
import { CLUB_ID, idOf, matchAt, tonightWith } from '@/core/src/testing/tonight';
import { press, renderWithOverlay } from '@/test/render';

import GroupSection from './GroupSection';
import NewGroupScreen from './NewGroupScreen';

const ASHA_BEAT_BEN = { ...matchAt('BBBAAAAAAAAAA'), winner: 'A' };
const TONIGHT = tonightWith(ASHA_BEAT_BEN);

function groupOfThree() {
  const { setup } = ASHA_BEAT_BEN;
  const entrants = TONIGHT.people
    .slice(0, 3)
    .map((person) => ({ id: person.checkInId, players: [person], withdrawn: false }));
  const details = { id: idOf('group'), sessionId: TONIGHT.session.id, name: 'Round robin', setup };
  return { ...details, ...fixturesAndTable(setup, entrants, [ASHA_BEAT_BEN]) };
}

test('a round robin needs three, and a retry after a failure keeps its id', async () => {
  const server = fakeClub(TONIGHT);
  renderWithOverlay(<NewGroupScreen clubId={CLUB_ID} />);
  await screen.findByText('Everyone');
  await press('Asha', 'checkbox');
  await press('Start');
  expect(screen.getByText('Choose 3 to 16 players or pairs')).toBeOnTheScreen();

  await press('Everyone');
  await press('Start · 6 matches');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  server.answer(api.startGroup, groupOfThree);
  await press('Start · 6 matches');
  const [first, second] = server.requestsTo(api.startGroup);
  expect(first.body.entrants).toEqual(TONIGHT.people.map(({ checkInId }) => [checkInId]));
  expect(second).toEqual(first);
  expect(router.dismissTo).toHaveBeenCalledWith('/club');
});

test('the grid opens a result, and staff add a late arrival', async () => {
  const server = fakeClub(TONIGHT);
  server.answer(api.addEntrant, groupOfThree);
  renderWithOverlay(<GroupSection clubId={CLUB_ID} group={groupOfThree()} />);
  await screen.findByLabelText('Manage Round robin');
  await press('Ben against Asha: Lost 3–10');
  expect(router.navigate).toHaveBeenCalledWith(`/record/${ASHA_BEAT_BEN.id}`);

  await press('Manage Round robin');
  await press('Add a late arrival');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await press('Dev', 'checkbox');
  await press('Add');
  expect(server.requestsTo(api.addEntrant)).toMatchObject([
    { body: { checkInIds: [idOf('Dev')] } },
  ]);
});

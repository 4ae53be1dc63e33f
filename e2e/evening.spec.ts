import { api, matchTitle } from '@club-scoreboard/core';
import type { Page } from '@playwright/test';

import { button, createClub, dialog, expect, signIn, TABLET, test } from './support';
import { tapHalves } from './support/board';
import {
  addGuest,
  choose,
  expectQueue,
  NightDesk,
  openStation,
  person,
  pick,
  seatSingles,
  station,
} from './support/night';

const MEMBERS =
  'Ben Chen Dev Esi Farid Gita Hana Ivan José Kwame Lena Mateo Nadia Omar Priya Quinn Ravi Sam 李明'.split(
    ' ',
  );

const back = (page: Page) => button(page, 'Back').click();
const expectWinner = (page: Page, title: string | RegExp) =>
  expect(page.getByRole('heading', { name: title })).toBeVisible();

test('club night: 22 people, an outage, a wrong match point, a dead battery and a late finish', async ({
  page: organiser,
  account,
  openDevice,
}) => {
  test.setTimeout(420_000);
  const asha = await account('Asha');
  const members = [];
  for (const name of MEMBERS) members.push(await account(name));
  const club = await createClub(asha, members);
  const desk = new NightDesk(asha, club);
  await signIn(organiser, asha, '/club');
  let phone = await openDevice(members[0], '/club');
  const wall = await openDevice(members[1], `/clubs/${club.id}/wall`, TABLET);
  const wallScore = (label: string) =>
    wall.getByTestId(`tile-${label}`).locator('[data-testid^="wall-score-"]');

  await test.step('everyone checks in, most of them through the organiser', async () => {
    await expect(button(organiser, 'Add players')).toBeVisible();
    await button(phone, 'Check in').click();
    await expect(person(organiser, 'Ben')).toBeVisible();
    await pick(organiser, 'Asha', ...MEMBERS.slice(1));
    await expect(organiser.getByText(/^20 checked in/)).toBeVisible();
    await addGuest(organiser, 'Sam');
    await addGuest(organiser, 'Tariq');
    await expect(wall.getByText(/^22 checked in/)).toBeVisible();

    await button(organiser, 'Add: table tennis queue').click();
    await pick(organiser, 'Hana', 'Sam (2)');
    await button(organiser, 'Add to Up Next').click();
    await expectQueue(phone, ['Hana', 'Sam (2)']);
  });

  await test.step('the organiser seats four stations and leaves one for Ben to score', async () => {
    await openStation(organiser, 'Table 2');
    await organiser.getByTestId('format').click();
    await organiser.getByRole('radio', { name: 'Doubles' }).click();
    await button(organiser, 'Done').click();
    await pick(organiser, 'Lena', 'Mateo', 'Nadia', 'Omar');
    await button(organiser, 'Random doubles').click();
    await button(organiser, 'Start').click();
    await tapHalves(organiser, 'BB');
    await back(organiser);

    await openStation(organiser, 'Board 1');
    await pick(organiser, 'Farid', 'Tariq');
    await button(organiser, 'Start').click();
    await expect(button(organiser, 'Save game')).toBeVisible();
    await back(organiser);

    await openStation(organiser, 'Table 3');
    await pick(organiser, 'Ivan', 'José');
    await organiser.getByRole('switch', { name: 'Leave scoring open' }).click();
    await button(organiser, 'Start').click();
    await expect(station(organiser, 'Table 3')).toContainText('Needs a scorer');
    await openStation(phone, 'Table 3');
    await button(phone, 'Score this').click();
    await expect(button(phone, 'Undo')).toBeVisible();
    await tapHalves(phone, 'AABAAAAA');
    await expect(station(organiser, 'Table 3')).toContainText('7–1');

    await seatSingles(organiser, 'Table 1', ['Dev', 'Esi']);
  });

  await test.step('the Wi-Fi drops, and a match point goes to the wrong side', async () => {
    await organiser.context().setOffline(true);
    await button(organiser, /^Switch to Table 2/).click();
    await expect(organiser.getByTestId('score-B')).toHaveText('2');
    await tapHalves(organiser, 'ABBBBBBBB');
    await expectWinner(organiser, /win$/);
    await back(organiser);
    await expect(station(organiser, 'Table 2')).toContainText('1–10');

    await openStation(organiser, 'Table 1');
    await tapHalves(organiser, `${'AB'.repeat(8)}AA`);
    await expectWinner(organiser, 'Dev wins');
    await button(organiser, 'Undo').click();
    await tapHalves(organiser, 'BBB');
    await button(organiser, 'Winner Stays: Hana vs Esi').click();
    await expect(organiser.getByRole('alert')).toContainText('No connection');
    await expect(wallScore('Table 1')).toHaveText(['0', '0']);

    await organiser.context().setOffline(false);
    await button(organiser, 'Winner Stays: Hana vs Esi').click();
    await expect(wall.getByTestId('tile-Table 1')).toContainText('Hana');
    await tapHalves(organiser, 'A'.repeat(10));
    await button(organiser, 'Add Esi to Up Next').click();
    await button(organiser, 'Free board').click();
    await expectQueue(organiser, ['Sam (2)', 'Esi']);
  });

  await test.step("Ben's battery dies, and the organiser takes his match over", async () => {
    const address = phone.url();
    await phone.close();
    await openStation(organiser, 'Table 3');
    await button(organiser, 'Take over').click();
    await button(dialog(organiser), 'Take over').click();
    await expect(button(organiser, 'Undo')).toBeVisible();
    await tapHalves(organiser, 'BA');
    await expect(wallScore('Table 3')).toHaveText(['8', '2']);

    phone = await phone.context().newPage();
    await phone.goto(address);
    await expect(phone.getByText('Scored elsewhere').first()).toBeVisible();
    await back(phone);
    await tapHalves(organiser, 'AA');
    await button(organiser, 'Free board').click();
  });

  await test.step('the carrom board ends', async () => {
    await openStation(organiser, 'Board 1');
    const choice = (group: string, name: string) =>
      organiser.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
    await choice('Winner', 'Tariq');
    await organiser.getByTestId('entry-points').fill('8');
    await choice('Queen', 'Farid');
    await button(organiser, 'Save game').click();
    await expectWinner(organiser, 'Tariq wins');
    await button(organiser, 'Free board').click();
  });

  await test.step('the night closes over a match that is finished out of range', async () => {
    await expect(station(phone, 'Table 3')).toContainText('Free');
    await seatSingles(phone, 'Table 3', ['Ben', '李明']);
    await phone.context().setOffline(true);
    await choose(organiser, 'Club menu', 'Close the night');
    await expect(dialog(organiser)).toContainText('Table 3: Ben vs 李明');
    const { session } = await desk.tonight();
    await button(dialog(organiser), 'Close the night').click();
    await expect(wall.getByText('No night is open')).toBeVisible();

    await tapHalves(phone, 'ABBBBBBBBBB');
    await expectWinner(phone, '李明 wins');
    await phone.context().setOffline(false);
    await expect(phone.getByText('Saved to the club')).toBeVisible();
    await expect(phone.getByText('This night is closed.')).toBeVisible();

    const params = { ...desk.params, sessionId: session.id };
    const { matches } = await asha.call(api.getNight, { params });
    expect(
      matches.map(
        ({ players, games: [game], status }) =>
          `${matchTitle(players)} ${game.scoreA}–${game.scoreB} ${status}`,
      ),
    ).toEqual([
      expect.stringMatching(/^((Lena|Mateo|Nadia|Omar)( & | vs | )){4}1–10 finished$/),
      'Farid vs Tariq 0–8 finished',
      'Ivan vs José 10–2 finished',
      'Dev vs Esi 9–11 finished',
      'Hana vs Esi 10–0 finished',
      'Ben vs 李明 1–10 finished',
    ]);
    await organiser.goto(`/night/${session.id}`);
    await expect(organiser.getByTestId('player-points')).toContainText('李明');
  });
});

import type { Page } from '@playwright/test';

import { final, QUICK, scoreNight } from '../server/src/records/testing/scoreNight';
import {
  button,
  createClub,
  dialog,
  expect,
  expectAccessible,
  field,
  openTab,
  signIn,
  test,
} from './support';
import { choose } from './support/night';

const rows = (page: Page) => page.getByTestId('player-row').filter({ visible: true });

test('staff paste a list, keep a guest, merge two names and undo it', async ({ page, account }) => {
  const asha = await account('Asha');
  const club = await createClub(asha);
  for (const guest of ['Sam', 'Samuel']) {
    const night = await scoreNight(asha, club, [asha], { guests: [guest] });
    await night.play(QUICK, [guest, 'Asha'], [final(11, 4)]);
    await night.close();
  }
  await signIn(page, asha, `/clubs/${club.id}/players`);

  await button(page, 'Add players').click();
  await field(page, 'Names').fill('Tuesday:\n1. Rita\n2. José\n\n3. asha\n4. rita');
  await button(dialog(page), 'Add').click();
  await expect(page.getByText('Members and regulars · 3')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  await expectAccessible(page);

  await choose(page, 'Manage Rita', 'Rename');
  await field(page, 'Name').fill('Rita Rao');
  await button(dialog(page), 'Save').click();
  await choose(page, 'Manage Rita Rao', 'Archive');
  await expect(page.getByText('No longer here · 1')).toBeVisible();
  await choose(page, 'Manage Sam', 'Keep as a regular');
  await expect(page.getByText('Guests · 1')).toBeVisible();

  await field(page, 'Search players').fill('samu');
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await choose(page, 'Manage player', 'Merge with another player');
  await page.getByRole('checkbox', { name: 'Asha' }).click();
  await button(dialog(page), 'Merge').click();
  await expect(dialog(page)).toContainText('Samuel and Asha have played in the same match');
  await page.getByRole('checkbox', { name: 'Sam', exact: true }).click();
  await button(dialog(page), 'Merge').click();
  const record = page.getByRole('group', { name: 'Table tennis' });
  await expect(page.getByRole('heading', { name: 'Sam', exact: true })).toBeVisible();
  await expect(record).toContainText('2Wins');
  await expect(page.getByTestId('match-row')).toHaveCount(2);
  await expectAccessible(page);

  await choose(page, 'Manage player', 'Undo the merge with Samuel');
  await button(dialog(page), 'Undo the merge').click();
  await expect(record).toContainText('1Wins');
});

test("the leaderboard takes a period and an order, and leads to a player's page", async ({
  page,
  account,
}) => {
  const [asha, ben] = [await account('Asha'), await account('Ben')];
  const club = await createClub(asha, [ben]);
  const night = await scoreNight(asha, club, [asha, ben], { guests: ['Sam'] });
  for (let round = 0; round < 5; round += 1)
    await night.play(QUICK, ['Asha', 'Sam'], [final(11, 4)]);
  await night.play(QUICK, ['Ben', 'Asha'], [final(11, 4)]);
  await signIn(page, ben);
  await openTab(page, 'Stats');
  await page.getByRole('radio', { name: 'Club', exact: true }).click();
  const table = page.getByTestId('leaderboard-row').filter({ visible: true });

  await choose(page, 'Period: All time', 'Two dates');
  await page.getByLabel('First night').fill('2020-03-01');
  await page.getByLabel('Last night').fill('2020-02-01');
  await button(dialog(page), 'Show').click();
  await expect(dialog(page)).toContainText('The last date is before the first');
  await page.getByLabel('Last night').fill('2020-03-31');
  await button(dialog(page), 'Show').click();
  await expect(page.getByText('No games yet')).toBeVisible();

  await choose(page, 'Period: March 2020', 'Tonight');
  await expect(table).toHaveCount(2);
  await page.getByRole('radio', { name: 'By win rate' }).click();
  await expect(table).toHaveText([/Asha.*83%/]);
  await expectAccessible(page);

  await table.click();
  await expect(page.getByTestId('last-results')).toHaveText('LWWWWW');
  await expect(page.getByTestId('opponents')).toContainText('Guest · 5 won · 0 lost');
  await expect(button(page, 'Manage player')).toHaveCount(0);
});

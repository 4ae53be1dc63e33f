import { button, createClub, dialog, expect, expectAccessible, signIn, test } from './support';
import { tapHalves } from './support/board';
import { choose, NightDesk, pick } from './support/night';
import { countTaps } from './support/taps';

test('a round robin seats each fixture in one tap, and takes typed results and changes', async ({
  page,
  context,
  account,
}) => {
  const asha = await account('Asha');
  const desk = new NightDesk(asha, await createClub(asha));
  await desk.checkIn([asha], ['Ben', 'Chen', 'Dev', 'Elif']);
  await desk.winnerStays();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const taps = await countTaps(page);
  await signIn(page, asha, '/club');

  await choose(page, 'Club menu', 'Start a round robin');
  await pick(page, 'Asha', 'Ben');
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toContainText('Choose 3 to 16');
  await pick(page, 'Chen', 'Dev');
  await button(page, 'Start · 6 matches').click();

  await taps();
  await page.getByTestId('fixture-Table 1').click();
  await expect(page.getByTestId('half-A')).toContainText('Asha');
  expect(await taps()).toBe(1);
  await tapHalves(page, 'A'.repeat(10));
  await taps();
  await button(page, 'Next fixture: Ben vs Chen').click();
  await expect(page.getByTestId('half-A')).toContainText('Ben');
  expect(await taps()).toBe(1);
  await tapHalves(page, `AA${'B'.repeat(10)}`);
  await button(page, 'Free board').click();
  await expect(button(page, 'Chen against Ben: Won 10–2')).toBeVisible();

  await button(page, 'Dev against Ben: Not played').click();
  await dialog(page).getByRole('textbox', { name: 'Dev' }).fill('12');
  await dialog(page).getByRole('textbox', { name: 'Ben' }).fill('10');
  await button(page, 'Save result').click();
  await expect(button(page, 'Ben against Dev: Lost 10–12')).toBeVisible();

  await choose(page, 'Manage Round robin', 'Add a late arrival');
  await pick(page, 'Elif');
  await button(dialog(page), 'Add').click();
  await choose(page, 'Manage Round robin', 'Withdraw or bring back');
  await button(page, 'Withdraw Ben').click();
  await expect(button(page, 'Elif against Ben: Won W/O')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/night/${(await desk.tonight()).session.id}`);
  await button(page, 'Share Round robin').click();
  await expect(page.getByTestId('toast')).toContainText('Round robin copied');
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain('5 of 10 played\n1. Asha: won 2, lost 0, points 4');
  expect(shared).toContain('Dev beat Ben 12–10');
});

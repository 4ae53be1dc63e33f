import { api, playerStandings } from '@club-scoreboard/core';
import type { Page } from '@playwright/test';

import { button, createClub, expect, expectAccessible, field, signIn, test } from './support';
import { expectScore, tapHalves } from './support/board';
import { NightDesk, pick, seatSingles } from './support/night';

// The app must load again with no network.
test.use({ serviceWorkers: 'allow' });

async function winTenNil(page: Page, side: string) {
  await expectScore(page, 0, 0);
  await tapHalves(page, side.repeat(10));
  await expect(page.getByTestId('match-result')).toBeVisible();
}

async function winsOnServer({ staff, params }: NightDesk) {
  const { items } = await staff.call(api.listNights, { params });
  const nights = items.map(({ id }) =>
    staff.call(api.getNight, { params: { ...params, sessionId: id } }),
  );
  return (await Promise.all(nights)).map(({ matches }) =>
    Object.fromEntries(
      playerStandings(matches).map(({ name, wins, losses }) => [name, `${wins}–${losses}`]),
    ),
  );
}

test('one phone scores 30 matches with no signal, through restarts', async ({
  page,
  context,
  account,
  openDevice,
}) => {
  test.slow();
  const [olive, ben] = [await account('Olive'), await account('Ben')];
  const desk = new NightDesk(olive, await createClub(olive, [ben]));
  await signIn(page, olive, '/club');
  const isKept = () =>
    navigator.serviceWorker.controller?.state === 'activated' &&
    JSON.stringify(localStorage).includes('/players');
  await expect.poll(() => page.evaluate(isKept)).toBe(true);

  await context.setOffline(true);
  await page.reload();
  await button(page, 'Play on offline').click();
  await pick(page, 'Olive', 'Ben');
  await expectAccessible(page);
  await button(page, 'Start').click();
  for (let match = 1; match <= 30; match++) {
    await winTenNil(page, match % 3 === 0 ? 'B' : 'A');
    if (match % 7 === 0) await page.reload();
    if (match === 15) {
      await button(page, 'Winner Stays: choose who is next').click();
      await button(page, 'New name').click();
      await field(page, 'Name').fill('Esi');
      await button(page, 'Add').click();
      await button(page, 'Start').click();
    } else if (match < 30) await button(page, 'Rematch').click();
  }
  await page.goto('/');
  await expect(button(page.getByTestId('unsent-matches'), 'All 30')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByTestId('unsent-matches')).toBeHidden();
  expect(await winsOnServer(desk)).toEqual([{ Olive: '10–5', Esi: '10–5', Ben: '10–20' }]);
  const other = await openDevice(ben, '/history');
  await expect(other.getByTestId('night-row')).toContainText('30 matches');
});

test('Winner Stays goes on from the last known queue when the network drops', async ({
  page,
  context,
  account,
}) => {
  const olive = await account('Olive');
  const desk = new NightDesk(olive, await createClub(olive));
  await desk.winnerStays();
  await desk.checkIn([olive], ['Ben', 'Chen', 'Dev']);
  await desk.queue(['Chen'], ['Dev']);
  await signIn(page, olive, '/club');
  await seatSingles(page, 'Table 1', ['Olive', 'Ben']);

  await context.setOffline(true);
  await winTenNil(page, 'A');
  await button(page, 'Play on offline').click();
  await winTenNil(page, 'A');
  await button(page, /^Winner Stays: .*Olive.* vs .*Dev/).click();
  await winTenNil(page, 'B');
  await expect(button(page, /^Winner Stays: .*Ben.* vs .*Dev/)).toBeVisible();
  await button(page, 'Wait').click();

  await context.setOffline(false);
  await expect
    .poll(() => winsOnServer(desk))
    .toEqual([{ Olive: '2–1', Dev: '1–0', Ben: '0–1', Chen: '0–1' }]);
});

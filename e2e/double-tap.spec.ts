import { api } from '@club-scoreboard/core';
import type { Locator, Page } from '@playwright/test';

import { button, createClub, dialog, expect, TABLET, test } from './support';
import { radio, tapHalves } from './support/board';
import { station } from './support/night';
import { centreOf, touchscreen } from './support/touch';

type Control = string | RegExp | ((page: Page) => Locator);

/** What a tap can change: the screen, its dialogs, its controls and their states, and the score. */
async function outcome(page: Page) {
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  const roles = /- '?(heading|button|radio|checkbox|switch|tab|dialog|alertdialog|alert)\b/;
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  const scores = await page
    .getByTestId(/^score-/)
    .filter({ visible: true })
    .allTextContents();
  return [...lines.filter((line) => roles.test(line)), ...scores].map((line) =>
    line.replace(/\d+:\d\d(\s?[AP]M)?|\d+ min|just now/gi, 'a time'),
  );
}

/** Does everything on two devices in the same state: with single taps on one, double on the other. */
async function inStep(pages: Page[]) {
  const [single, double] = pages as [Page, Page];
  const [oneTap, twoTaps] = [await touchscreen(single), await touchscreen(double)];
  const expectSameOutcome = (what: string) =>
    expect(async () => expect(await outcome(double), what).toEqual(await outcome(single))).toPass({
      timeout: 15_000,
    });

  async function tap(...controls: Control[]) {
    for (const control of controls) {
      const on = (page: Page) =>
        typeof control === 'function' ? control(page) : button(page, control).first();
      await oneTap.tap(await centreOf(on(single)));
      const place = await centreOf(on(double));
      await twoTaps.tap(place);
      await twoTaps.tap(place, 100);
      await expectSameOutcome(String(on(single)));
      // The same gesture again, now that whatever the first tap brought up is surely there.
      await twoTaps.tap(place, 100);
      await expectSameOutcome(String(on(single)));
    }
  }
  const onBoth = async (step: (page: Page) => Promise<unknown>) =>
    void (await Promise.all(pages.map(step)));
  return { tap, onBoth };
}

const choice = (name: string, group?: string) => (page: Page) => radio(page, name, group);
const person = (name: string) => (page: Page) =>
  page.getByRole('checkbox', { name, exact: true }).last();
const inDialog = (name: string | RegExp) => (page: Page) => button(dialog(page), name);
const tab = (name: string) => (page: Page) => page.getByRole('tab', { name });
const table = (label: string) => (page: Page) => station(page, label).getByRole('button').first();
const typed = (testId: string, text: string) => (page: Page) => page.getByTestId(testId).fill(text);

for (const [size, options] of Object.entries({ phone: {}, tablet: TABLET })) {
  test(`casual games go the same with every button tapped twice, on a ${size}`, async ({
    openDevice,
  }) => {
    test.slow();
    const pages = [await openDevice(null, '/', options), await openDevice(null, '/', options)];
    const { tap, onBoth } = await inStep(pages);

    await tap(
      'Casual game',
      choice('Doubles'),
      choice('Singles'),
      'Start',
      'Ends',
      'Match menu',
      inDialog('Close'),
    );
    await onBoth((page) => tapHalves(page, 'A'.repeat(9)));
    await tap((page) => page.getByTestId('half-A'), 'Rematch', 'Back', /Resume/, 'Back');

    await tap('Casual game', choice('Best of 3'), choice('Quick'), 'Start');
    await onBoth(typed('entry-A', '10'));
    await onBoth(typed('entry-B', '4'));
    await tap('Save', /^Switch to/, 'Match menu', inDialog(/^Abandon/), inDialog(/^Abandon/));

    await onBoth((page) => page.goto('/casual'));
    await tap(choice('Carrom'), choice('Best of 3'), 'Start');
    for (const winner of ['Player 1', 'Player 1']) {
      await tap(choice(winner, 'Winner'), choice('9'), choice('Not covered'), 'Save game');
    }
    await onBoth((page) =>
      expect(page.getByRole('heading', { name: 'Player 1 wins' })).toBeVisible(),
    );
    await tap('Done');
  });

  test(`a club night goes the same with every button tapped twice, on a ${size}`, async ({
    account,
    openDevice,
  }) => {
    test.slow();
    const pages = [];
    while (pages.length < 2) {
      const asha = await account('Asha');
      const club = await createClub(asha);
      for (const name of ['Ben', 'Chen', 'Dev', 'Esi']) {
        await (await account(name)).call(api.joinClub, { body: { code: club.inviteCode! } });
      }
      pages.push(await openDevice(asha, '/', options));
    }
    const { tap, onBoth } = await inStep(pages);

    await tap(tab('Club'), 'Club menu', inDialog('Members'), /^Approve/, /^Approve/, 'Back');
    await tap('Club menu', inDialog('Club settings'), 'Remove table 2', /^Save/, 'Back');
    await tap('Check in', person('Ben'), person('Chen'));
    await tap('Add: table tennis queue', person('Chen'), 'Add to Up Next');
    await tap(table('Table 1'), person('Asha'), person('Ben'), 'Start', 'Back', table('Table 1'));
    await onBoth((page) => tapHalves(page, 'A'.repeat(10)));
    await tap(/^Winner Stays/);
    await onBoth((page) => tapHalves(page, 'B'.repeat(10)));
    await tap('Free board', 'Club menu', inDialog('Close the night'), inDialog('Close the night'));
    await tap(/Asha.*Ben/, 'Back', 'Back', tab('History'), tab('Stats'), tab('Profile'));
    await tap('Delete account', inDialog('Cancel'), 'Sign out', inDialog('Sign out'));
    await onBoth((page) => expect(button(page, 'Send link')).toBeVisible());
  });
}

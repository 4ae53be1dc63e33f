// Takes the README's pictures from the demo.
import type { Page } from '@playwright/test';
import path from 'node:path';

import { button, expect, field, TABLET, test } from '../support';
import { startCasual, tapHalves } from '../support/board';

test.use({ serverMode: 'demo' });

async function shoot(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  await page.mouse.move(0, 0);
  return (await page.screenshot({ animations: 'disabled' })).toString('base64');
}

async function saveSideBySide(page: Page, name: string, shots: string[]) {
  const pictures = shots.map((shot) => `<img src="data:image/png;base64,${shot}">`);
  await page.setContent(`
    <style>
      main { display: flex; gap: 20px; width: 1620px }
      img { flex: 1; min-width: 0; border-radius: 16px; border: 1px solid #ccc }
    </style>
    <main>${pictures.join('')}</main>`);
  const file = path.join(__dirname, `../../docs/pictures/${name}.png`);
  await page.locator('main').screenshot({ path: file, omitBackground: true });
}

test('pictures for the README', async ({ page, openDevice, context }) => {
  const phone = await openDevice(null);
  await startCasual(phone, ['To 11']);
  await tapHalves(phone, 'AABABBBABBABAABAABAB');
  const deuce = await shoot(phone);
  await tapHalves(phone, 'BAAA');
  await expect(button(phone, 'Rematch')).toBeVisible();
  const result = await shoot(phone);

  await startCasual(phone, ['Carrom', 'Doubles', 'Best of 3', 'Advance']);
  for (const seat of 'A1 A1 B1 A2 B1 A1 B2 A1 A2'.split(' ')) {
    await phone.getByTestId(`plus-${seat}`).tap();
  }
  await phone.getByRole('radio', { name: 'Asha' }).click();
  const carrom = await shoot(phone);

  const tablet = await openDevice(null, '/', TABLET);
  await startCasual(tablet, ['Doubles', 'To 11']);
  await tapHalves(tablet, 'ABABABABABABABABAA');
  const board = await shoot(tablet);

  await page.goto('/club');
  await field(page, 'E-mail address').fill('asha@example.com');
  await button(page, 'Send link').click();
  await field(page, '6-digit code').fill('000000');
  await button(page, 'Sign in').click();
  await expect(page.getByTestId('stations')).toContainText('Live');
  const club = await shoot(page);

  await page.setViewportSize(TABLET.viewport);
  await button(page, /menu/i).first().click();
  await page.getByRole('button', { name: 'Wall view' }).click();
  await expect(page.getByTestId('tile-Table 1')).toBeVisible();
  const wall = await shoot(page);

  const sheet = await context.newPage();
  await saveSideBySide(sheet, 'phone', [club, deuce, carrom, result]);
  await saveSideBySide(sheet, 'tablet', [board, wall]);
});

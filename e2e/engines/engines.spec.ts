import { setTimeout as sleep } from 'node:timers/promises';

import { createClub, expect, storedSignIn, test } from '../support';
import { NightDesk } from '../support/night';
import type { Engine } from './Engine';
import { openFirefox } from './firefox';
import { openWebKit } from './webKit';

/** Runs in the page: the uncovered element with that test id, label or text. */
function locate(name: string) {
  const named = [...document.querySelectorAll<HTMLElement>('[data-testid], [role], button')].filter(
    (element) =>
      element.dataset.testid === name ||
      element.getAttribute('aria-label') === name ||
      element.innerText?.split('\n').includes(name),
  );
  for (const element of named.reverse()) {
    element.scrollIntoView({ block: 'nearest' });
    const { left, top, width, height } = element.getBoundingClientRect();
    if (width > 0)
      return { x: left + width / 2, y: top + height / 2, width, height, text: element.textContent };
  }
  return null;
}

for (const [engineName, open] of Object.entries({ WebKit: openWebKit, Firefox: openFirefox })) {
  test.describe(engineName, () => {
    test.describe.configure({ mode: 'default' });
    let engine: Engine;
    test.beforeEach(async () => void (engine = await open()));
    test.afterEach(() => engine?.close());

    const look = (name: string) =>
      engine.evaluate<ReturnType<typeof locate>>(`(${locate})(${JSON.stringify(name)})`);
    async function find(name: string) {
      await expect.poll(() => look(name), name).not.toBeNull();
      return (await look(name))!;
    }
    async function tap(name: string, times = 1) {
      const { x, y } = await find(name);
      for (let count = 0; count < times; count++) await engine.click(x, y);
      // So that the next step is no double tap.
      await sleep(550);
    }
    const expectScore = (score: string) =>
      expect
        .poll(async () => `${(await look('score-A'))?.text}–${(await look('score-B'))?.text}`)
        .toBe(score);
    const expectText = (text: string) =>
      expect.poll(() => engine.evaluate('document.body.innerText')).toContain(text);

    test('a casual game is scored, undone, reloaded and won', async ({ baseURL }) => {
      await engine.resize(500, 900);
      await engine.goto(baseURL!);
      await tap('Casual game');
      await tap('Start');
      await tap('half-A', 3);
      await tap('half-B', 2);
      await tap('Undo');
      await expectScore('3–1');
      await engine.goto(await engine.evaluate('location.href'));
      await expectScore('3–1');
      await tap('half-A', 7);
      await expectText('Player 1 wins');
    });

    test('a club match scored offline reaches the server', async ({ baseURL, server, account }) => {
      const asha = await account('Asha');
      const desk = new NightDesk(asha, await createClub(asha));
      await desk.checkIn([asha], ['Sam']);
      await engine.resize(500, 900);
      await engine.goto(`${baseURL}/browser-check.js`);
      const stored = await storedSignIn(asha);
      await engine.evaluate(`localStorage.setItem('account', ${JSON.stringify(stored)})`);
      await engine.goto(`${baseURL}/club`);
      for (const name of ['station-Table 1', 'Asha', 'Sam', 'Start']) await tap(name);
      await expectScore('0–0');

      await server.stop();
      await tap('half-A', 4);
      await expectText('Offline – scores saved on this device');
      await server.start();
      await expect
        .poll(async () => (await desk.tonight()).matches[0]?.games)
        .toMatchObject([{ scoreA: 4, scoreB: 0 }]);
    });

    test('the scoreboard fills a tablet, side by side', async ({ baseURL }) => {
      await engine.resize(1280, 800);
      await engine.goto(`${baseURL}/casual`);
      await tap('Start');
      await tap('half-B');
      await expectScore('0–1');
      const [left, right] = [await find('half-A'), await find('half-B')];
      const [width, height] = await engine.evaluate<number[]>('[innerWidth, innerHeight]');
      expect(left.y).toBe(right.y);
      expect(left.width + right.width).toBeGreaterThan(width! * 0.98);
      expect((await find('score-B')).height).toBeGreaterThan(height! / 3);
    });
  });
}

test('a browser that is too old gets a sentence', async ({ page, pageErrors }) => {
  await page.addInitScript('delete Array.prototype.findLast');
  await page.goto('/');
  await expect(page.getByText('This browser is too old for Club Scoreboard')).toBeVisible();
  // The app itself fails there.
  pageErrors.length = 0;
});

test('the app does nothing that its content policy forbids', async ({ page }) => {
  await page.addInitScript(`window.forbidden = [];
    addEventListener('securitypolicyviolation', (event) => forbidden.push(event.blockedURI))`);
  await page.goto('/casual');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByTestId('score-A')).toHaveText('0');
  expect(await page.evaluate('forbidden')).toEqual([]);
});

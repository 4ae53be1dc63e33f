import { api } from '@club-scoreboard/core';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  board,
  final,
  PLAYER,
  QUICK,
  rallies,
  scoreNight,
  SIMPLE,
} from '../server/src/records/testing/scoreNight';
import {
  button,
  createClub,
  dialog,
  expect,
  expectAccessible,
  openTab,
  signIn,
  TABLET,
  test as base,
} from './support';
import { countTaps } from './support/taps';

const GUEST = 'சாம்';

/** A night with five results, one of them scored point by point, and an abandoned match. */
const test = base.extend({
  hall: async ({ account }, use) => {
    const members = [];
    for (const name of ['Asha', 'Ben', 'Chen', 'Dev']) members.push(await account(name));
    const [asha, ben] = members;
    const club = await createClub(asha, members.slice(1));
    const night = await scoreNight(asha, club, members, {
      guests: [GUEST, '=1+1'],
      date: '2025-01-07',
    });
    const close = await night.play(PLAYER, ['Asha', 'Ben'], rallies('AABABBBBBAABAABAABAA'));
    await night.play(QUICK, ['Ben', GUEST], [final(4, 11)]);
    await night.play(QUICK, ['Asha', '=1+1'], [final(11, 3)]);
    const long = await night.play(
      { ...QUICK, bestOf: 3 },
      ['Asha', 'Ben', 'Chen', 'Dev'],
      [final(11, 5), final(8, 11), final(11, 7)],
    );
    const carrom = await night.play(
      { ...SIMPLE, carromVariant: 'flower' },
      ['Chen', 'Dev'],
      board('B', 8, 'A1'),
    );
    const abandoned = await night.play(PLAYER, ['Chen', 'Dev'], rallies('AABA'));
    const nightPath = `/night/${night.params.sessionId}?clubId=${club.id}`;
    await use({ asha, ben, club, night, nightPath, close, long, carrom, abandoned });
  },
});

const radio = (page: Pick<Page, 'getByRole'>, name: string) =>
  page.getByRole('radio', { name, exact: true });
const standing = (page: Page, name: string) => page.getByRole('row', { name, exact: true });
const rowsIn = (page: Page, screen: string, row: string) =>
  page.getByTestId(screen).getByTestId(row);

async function typeScore(page: Page, a: number, b: number) {
  await page.getByTestId('entry-A').fill(String(a));
  await page.getByTestId('entry-B').fill(String(b));
}

async function pickPlayers(page: Page, ...names: string[]) {
  for (const name of names) await dialog(page).getByRole('checkbox', { name }).click();
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test("records: a night's page has its standings, points and games, and shares as text", async ({
  page,
  context,
  hall,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, hall.ben, '/history');
  await expect(page.getByTestId('night-row')).toContainText('5 matches · 6 people');
  await expect(button(page, /Export/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /Tue 7 Jan 2025/).click();

  await expect(standing(page, '1. Asha, Won 2, Lost 0, Margin +10')).toBeVisible();
  await expect(standing(page, '1. Asha, Played 3, Won 3, Lost 0, Points 52')).toBeVisible();
  await expect(page.getByTestId('player-points')).toContainText(`${GUEST}Guest`);
  await expect(button(page, /Chen vs Dev, 3 to 1\. Abandoned/)).toBeVisible();
  await expect(button(page, 'Add a result')).toHaveCount(0);
  await expectAccessible(page);

  await radio(page, 'Carrom').click();
  await expect(standing(page, '2. Chen, Played 1, Won 0, Lost 1, Points 0')).toContainText(
    '1 queen',
  );
  await button(page, 'Share the summary').click();
  await expect(page.getByText('Summary copied')).toBeVisible();
  const summary = await page.evaluate(() => navigator.clipboard.readText());
  expect(summary).toContain('Riverside Club · Tue 7 Jan 2025');
  expect(summary).toContain('1. Asha: 2 won, 0 lost');
});

test("records: a match's page tells how it went", async ({ page, hall, openDevice }) => {
  await hall.night.play(QUICK, ['Ben', 'Asha'], [final(6, 11)]);
  await signIn(page, hall.ben, `/record/${hall.close}`);
  await expect(page.getByText('Asha wins')).toBeVisible();
  await expect(page.getByTestId('details')).toContainText(/To 11.*Table 1.*Length.*ScorerAsha/);
  await expect(
    page.getByRole('img', { name: /Asha led by up to 2\. Ben led by up to 3/ }),
  ).toBeVisible();
  for (const name of [
    'Longest run: Asha 2, Ben 5',
    'Won on serve: Asha 6/10, Ben 5/10',
    'All wins against each other: Asha 2, Ben 0',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  const points = page.getByTestId('rallies').getByRole('listitem');
  await expect(points).toHaveCount(20);
  await expect(points.nth(2)).toHaveText('2–1BenBen served');
  await expect(button(page, 'Correct the result')).toHaveCount(0);
  await expectAccessible(page);

  const tablet = await openDevice(hall.ben, `/record/${hall.carrom}`, TABLET);
  await expect(
    standing(tablet, 'Game 1 · Dev. Break: Chen Queen: Chen. Points 0–8, Games 0–1'),
  ).toBeVisible();
  await expect(tablet.getByTestId('details')).toContainText('Best of 1 · Flower');
  await expectAccessible(tablet);
  await button(tablet, /Tue 7 Jan 2025.*Riverside Club/).click();
  await tablet.getByTestId('player-points').getByRole('link', { name: 'Dev' }).click();
  await expect(tablet.getByRole('heading', { name: 'Dev', level: 1 })).toBeVisible();
});

test("records: a correction passes the rules, is signed, and moves another device's standings", async ({
  page,
  hall,
  openDevice,
}) => {
  const watcher = await openDevice(hall.ben, hall.nightPath, TABLET);
  await expect(standing(watcher, '1. Asha, Won 2, Lost 0, Margin +10')).toBeVisible();
  await signIn(page, hall.asha, `/record/${hall.close}`);

  await button(page, 'Correct the result').click();
  await typeScore(page, 10, 11);
  await button(page, 'Save result').click();
  await expect(dialog(page).getByText('Win by two')).toBeVisible();
  await expectAccessible(page);
  await typeScore(page, 9, 11);
  await button(page, 'Save result').click();
  await expect(page.getByText('Ben wins')).toBeVisible();
  await expect(page.getByTestId('changes')).toContainText(
    /Asha corrected the result.*Before: 11–9After: 9–11/,
  );
  await expect(watcher.getByRole('row', { name: 'Asha, Won 1, Lost 1, Margin +6' })).toBeVisible();
  await expect(button(watcher, /^Asha vs Ben, 9 to 11\. Ben wins\. Corrected/)).toBeVisible();

  await button(page, 'Void').click();
  await button(dialog(page), 'Void').click();
  await expect(page.getByTestId('changes')).toContainText('Asha voided the result');
  await expect(watcher.getByRole('row', { name: 'Asha, Won 1, Lost 0, Margin +8' })).toBeVisible();
});

test('records: a void match is corrected to a retirement, and counts only once restored', async ({
  page,
  hall,
}) => {
  const params = { clubId: hall.club.id, matchId: hall.abandoned };
  await hall.asha.call(api.setVoided, { params, body: { voided: true } });
  const saved = () => hall.asha.call(api.getMatch, { params: { id: hall.abandoned } });
  await signIn(page, hall.asha, `/record/${hall.abandoned}`);
  await button(page, 'Correct the result').click();
  await button(page, 'Retire or walkover').click();
  await radio(dialog(page), 'Chen').click();
  await button(page, 'Save result').click();
  await expect(dialog(page)).toBeHidden();
  const games = [{ scoreA: 3, scoreB: 1, ending: { kind: 'retired', winner: 'B' } }];
  expect(await saved()).toMatchObject({ status: 'void', games });

  await button(page, 'Correct the result').click();
  await page.getByRole('switch', { name: 'Restore it too' }).click();
  await button(page, 'Save result').click();
  await expect(dialog(page)).toBeHidden();
  expect(await saved()).toMatchObject({ status: 'corrected', games });
});

test("records: correcting an Advance board's queen keeps everyone's points", async ({
  page,
  hall,
}) => {
  const points = Object.entries({ A1: 6, A2: 2, B1: 5 }).map(([seat, count]) => ({
    type: 'point',
    side: seat[0],
    seat,
    count,
  }));
  const id = await hall.night.play(
    { ...SIMPLE, mode: 'advance' },
    ['Asha', 'Ben', 'Chen', 'Dev'],
    [...points, { type: 'queen', by: 'A1' }, { type: 'end', winner: 'A' }],
  );
  await signIn(page, hall.asha, `/record/${id}`);
  await button(page, 'Correct the result').click();
  await radio(dialog(page), 'Not covered').click();
  await button(page, 'Save result').click();
  await expect(page.getByTestId('changes')).toContainText('Asha corrected the result');
  await expect(page.getByRole('main')).toContainText(/Asha\s*6\D*Ben\s*2\D*Chen\s*5/);
  const { games } = await hall.asha.call(api.getMatch, { params: { id } });
  expect(games).toMatchObject([{ scoreA: 8, scoreB: 5, queen: 'none' }]);
});

test('records: one game of a longer match is corrected, and a failed save loses nothing', async ({
  page,
  context,
  hall,
}) => {
  await signIn(page, hall.asha, `/record/${hall.long}`);
  await button(page, 'Correct the result').click();
  await button(dialog(page), /^Game 2/).click();
  await typeScore(page, 11, 8);
  await button(page, 'Keep game 2').click();
  await expect(button(dialog(page), /^Game \d/)).toHaveCount(2);

  await context.setOffline(true);
  await button(page, 'Save result').click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Save result').click();
  await expect(page.getByTestId('changes')).toContainText(
    'Before: 11–5, 8–11, 11–7After: 11–5, 11–8',
  );
});

test('records: a late result goes to the abandoned match of its players, or else is added', async ({
  page,
  hall,
}) => {
  await hall.night.close();
  await signIn(page, hall.asha, hall.nightPath);
  await button(page, 'Add a result').click();
  await pickPlayers(page, 'Dev', 'Chen');
  await expectAccessible(page);
  await button(dialog(page), /Chen vs Dev.*Abandoned at 3–1/).click();
  await typeScore(page, 11, 6);
  await button(page, 'Save result').click();
  await expect(button(page, /Chen vs Dev, 11 to 6.*Corrected/)).toBeVisible();
  expect((await hall.night.read()).matches).toHaveLength(6);

  await button(page, 'Add a result').click();
  await pickPlayers(page, GUEST, 'Dev');
  await typeScore(page, 13, 11);
  await page.route('**/results/*', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Save result').click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await page.unroute('**/results/*');
  await typeScore(page, 12, 10);
  await button(page, 'Save result').click();
  await button(page, 'Done').click();
  await expect(button(page, new RegExp(`${GUEST} vs Dev, 12 to 10.*Added`))).toBeVisible();
  expect((await hall.night.read()).matches).toHaveLength(7);
});

test('records: a correction made meanwhile is shown, with the typing kept', async ({
  page,
  hall,
}) => {
  await signIn(page, hall.asha, `/record/${hall.close}`);
  await button(page, 'Correct the result').click();
  await typeScore(page, 11, 2);
  await button(page, 'Change the format or players').click();
  await button(page, 'Seat B1: Ben').click();
  await pickPlayers(page, 'Dev');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await hall.night.correct(hall.close, [final(5, 11)]);

  await button(page, 'Save result').click();
  await expect(dialog(page).getByRole('alert')).toContainText('It is now Asha vs Ben, 5–11.');
  await button(page, 'Save result').click();
  await expect(page.getByTestId('changes')).toContainText(
    'Before: Asha vs Ben · 5–11After: Asha vs Dev · 11–2',
  );
});

test('records: a finished carrom game joins tonight in at most 10 taps', async ({ page, hall }) => {
  const carrom = { ...SIMPLE, format: 'points', target: 25, boardLimit: 8, teamSize: 2 } as const;
  await hall.asha.call(api.changeClub, {
    params: { clubId: hall.club.id },
    body: { usualGames: { carrom } },
  });
  const taps = await countTaps(page);
  await signIn(page, hall.asha, '/club');
  const tap = async (target: Locator, digits = '') => {
    await target.click();
    await page.keyboard.type(digits);
  };
  await tap(button(page, 'Add a result'));
  await tap(radio(dialog(page), 'Carrom'));
  for (const name of ['Asha', 'Chen', 'Ben', 'Dev'])
    await tap(dialog(page).getByRole('checkbox', { name }));
  await tap(page.getByTestId('entry-A'), '23');
  await tap(page.getByTestId('entry-B'), '16');
  await tap(radio(dialog(page), 'Chen'));
  await expect(page.getByText('Ended early')).toBeVisible();
  await tap(button(page, 'Save result'));
  await expect(standing(page, '2. Asha & Chen, Won 1, Lost 0, Margin +7')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(10);
});

test("records: a past night's sheet is typed in, redated, and found by its month", async ({
  page,
  hall,
}) => {
  await signIn(page, hall.asha, '/history');
  await expect(page.getByTestId('night-row')).toBeVisible();
  await button(page, 'Add a past night').click();
  await dialog(page).getByLabel('Date').fill('2024-03-05');
  await expectAccessible(page);
  await button(page, 'Add').click();
  for (const loser of ['Ben', 'Dev']) {
    await pickPlayers(page, 'Chen', loser);
    await typeScore(page, 10, 4);
    await button(page, 'Save result').click();
    await expect(page.getByText(`Added: Chen vs ${loser}, 10–4`)).toBeVisible();
  }
  await button(page, 'Done').click();
  await expect(standing(page, '1. Chen, Played 2, Won 2, Lost 0, Points 20')).toBeVisible();

  const lastYear = new Date().getFullYear() - 1;
  await button(page, 'Change the date').click();
  await dialog(page).getByLabel('Date', { exact: true }).fill(`${lastYear}-02-03`);
  await button(page, 'Save').click();
  await button(page.getByTestId('night'), 'Back').click();
  await button(page, 'Month: All time').click();
  await button(page, 'The year before').click();
  await button(page, `February ${lastYear}`).click();
  await expect(page.getByTestId('night-row')).toHaveText([/3 Feb.*2 matches · 3 people/]);
  const { text } = await download(page, 'Export these results as CSV');
  expect(text.trim().split('\r\n')).toHaveLength(3);
});

test('records: staff accept an offline match, whose record is a score sheet that names the sender', async ({
  page,
  hall,
}) => {
  const matchId = randomUUID();
  const actions = [...board('A', 12, 'A1'), ...board('B', 4), ...board('A', 17, 'B1')];
  await signIn(page, hall.asha, '/history');
  await hall.ben.call(api.sendOfflineMatch, {
    params: { clubId: hall.club.id, matchId },
    body: {
      setup: { ...SIMPLE, format: 'pts29' },
      players: [
        { seat: 'A1', playerId: hall.ben.id, name: 'Ben' },
        { seat: 'B1', playerId: randomUUID(), name: 'Zed' },
      ],
      startedAt: Date.now(),
      localDate: '2025-01-07',
      events: actions.map((action, index) => ({
        ...action,
        seq: index + 1,
        at: Date.now(),
      })) as never,
    },
  });
  await button(page, 'Review').click();
  await expect(dialog(page)).toContainText(/Ben vs Zed \(new\)29–4.*A player was not checked in/s);
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await expect(page.getByTestId('night-row')).toContainText('6 matches · 7 people');

  await page.goto(`/record/${matchId}`);
  await expect(
    standing(page, 'Board 2 · Zed. Break: Zed Queen not covered. Points 0–4, Total 12–4'),
  ).toBeVisible();
  await expect(page.getByTestId('changes')).toContainText(/Ben sent this match.*Asha accepted it/);
});

test('records: staff take over, from its record, a match that closing left unfinished', async ({
  page,
  hall,
}) => {
  await hall.night.close();
  await signIn(page, hall.asha, `/record/${hall.abandoned}`);
  await button(page, 'Open the scoreboard').click();
  await button(page, 'Take over').click();
  await button(dialog(page), 'Take over').click();
  await expect(button(page, /^Undo/)).toBeVisible();
  for (let point = 0; point < 8; point++) await page.getByTestId('half-A').click();
  await expect.poll(async () => (await hall.night.read()).matches.at(-1)?.status).toBe('finished');
});

test('records: staff export a night and the whole club as CSV', async ({ page, hall }) => {
  await hall.night.close();
  const later = await scoreNight(hall.asha, hall.club, [hall.asha, hall.ben], {
    date: '2025-01-14',
  });
  await later.play(QUICK, ['Asha', 'Ben'], [final(1, 11)]);
  await signIn(page, hall.asha, '/history');

  const whole = await download(page, 'Export every result as CSV');
  expect(whole.name).toBe('Riverside-Club-results.csv');
  expect(whole.text).toMatch(/^\uFEFFNight,/);
  expect(whole.text).toContain(`,Ben,,${GUEST},,finished,B,1,4,11,B,`);
  expect(whole.text).toContain(",Asha,,'=1+1,,");
  expect(whole.text.trim().split('\r\n')).toHaveLength(10);

  await button(page, /Tue 14 Jan 2025/).click();
  const one = await download(page, 'Export this night as CSV');
  expect(one.name).toBe('Riverside-Club-2025-01-14.csv');
  expect(one.text.trim().split('\r\n')).toHaveLength(2);
});

test('records: history filters by sport and player, pages, and keeps its place', async ({
  page,
  hall,
}) => {
  for (let count = 0; count < 30; count++)
    await hall.night.add(QUICK, ['Asha', 'Dev'], [final(11, 1)]);
  await signIn(page, hall.asha, '/history');
  await radio(page, 'My matches').click();
  await button(page, /Asha vs Dev/)
    .first()
    .hover();
  await expectAccessible(page);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Asha vs Ben, 11 to 9/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  const oldest = button(page, /^Asha vs Ben, /);
  await oldest.click();
  await button(page, 'Correct the result').click();
  await typeScore(page, 9, 11);
  await button(page, 'Save result').click();
  await button(page.getByTestId('record'), 'Back').click();
  await expect(oldest).toBeInViewport();
  await expect(oldest).toHaveAccessibleName(/9 to 11\. Ben wins\. Corrected/);

  await button(page, 'Player: Any player').click();
  await dialog(page).getByRole('checkbox', { name: 'Ben' }).click();
  await expect(rowsIn(page, 'history', 'match-row').filter({ visible: true })).toHaveCount(2);
  await button(page, 'Sport: Both sports').click();
  await button(dialog(page), 'Carrom').click();
  await expect(page.getByText('Nothing found')).toBeVisible();

  await radio(page, 'Club nights').click();
  await button(page, 'Player: Ben').click();
  await dialog(page).getByRole('checkbox', { name: 'Chen' }).click();
  await button(page, /1 match · 6 people · Carrom/).click();
  await expect(rowsIn(page, 'night', 'match-row')).toHaveText([/Board 1.*Chen0Dev.*8/]);
});

test('records: what was opened reads offline, and an unsynced match is marked', async ({
  page,
  hall,
}) => {
  await signIn(page, hall.asha, '/history');
  await button(page, /Tue 7 Jan 2025/).click();
  await button(page, /^Asha & Ben vs Chen & Dev/).click();
  await expect(page.getByRole('group', { name: /All wins/ })).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('headToHead'));
  await page.route('**/api/**', (route) => route.abort());

  await page.reload();
  await expect(page.getByText('Asha & Ben win')).toBeVisible();
  await expect(page.getByText('Offline – showing what was last loaded')).toBeVisible();
  await page.goto('/casual');
  await button(page, 'Start').click();
  await page.getByTestId('half-A').click();
  await expect(page.getByText('Offline – scores saved on this device')).toBeVisible();

  await page.goto('/history');
  await button(page, /Tue 7 Jan 2025/).click();
  await expect(standing(page, '1. Asha, Played 3, Won 3, Lost 0, Points 52')).toBeVisible();
  await button(page.getByTestId('night'), 'Back').click();
  await radio(page, 'My matches').click();
  await button(page, /1 to 0\. Live\. Not synced/).click();
  await expect(page.getByText('Not synced: this score is only on this device.')).toBeVisible();

  await button(page.getByTestId('record'), 'Back').click();
  await page.unroute('**/api/**');
  await expect(button(page, /^Player 1 vs Player 2\. Live/)).toBeVisible({ timeout: 60_000 });
  await expect(button(page, /Not synced/)).toHaveCount(0);
});

test('stats: my figures, and the leaderboard, pairs and queens of the club', async ({
  page,
  hall,
}) => {
  for (const score of [final(11, 1), final(1, 11)])
    await hall.night.play(QUICK, ['Ben', 'Asha', 'Chen', GUEST], [score]);
  await signIn(page, hall.asha, '/stats');
  await expect(page.getByRole('group', { name: 'Table tennis' })).toContainText('4Wins1Losses80%');
  await expect(page.getByTestId('chemistry')).toContainText(/Asha & Ben.*2 won · 1 lost67%/);
  await expectAccessible(page);

  await radio(page, 'Club').click();
  const leaderboard = page.getByTestId('leaderboard-row').filter({ visible: true });
  await expect(leaderboard).toHaveText([/^1Asha \(you\)/, /^2Ben/, /^3Chen/, /^4Dev/]);
  await expect(leaderboard.first()).toHaveText(/% win rate\d+won$/);
  await expectAccessible(page);
  await radio(page, 'Carrom').click();
  await expect(page.getByTestId('queens')).toContainText('1Chen1');

  await hall.night.setVoided(hall.carrom, true);
  await expect(radio(page, 'Carrom')).toHaveCount(0);
});

test('acceptance 12: a fresh account has no games and no win rate', async ({ page, account }) => {
  await signIn(page, await account('Noor'));
  await openTab(page, 'Stats');
  await expect(page.getByText('No games yet')).toBeVisible();
  for (const name of ['Table tennis', 'Carrom']) {
    await expect(page.getByRole('group', { name })).toContainText('0Wins0Losses—Win rate');
  }
  await expectAccessible(page);
});

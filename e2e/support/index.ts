import AxeBuilder from '@axe-core/playwright';
import { api, type RequestOf } from '@club-scoreboard/core';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createAccount, signInByApi, type Account } from './accounts';
import { AppServer } from './server';

export { Account, createAccount, newPhone, printedSignIn } from './accounts';
export { AppServer, expect };

export const TABLET = { viewport: { width: 1280, height: 800 } };

export const VIEWPORTS = [
  [360, 640],
  [390, 844],
  [844, 390],
  [800, 1280],
  [1280, 800],
  [1920, 1080],
  // 1280×800 with the browser zoomed to 200%.
  [640, 400],
];

interface TestFixtures {
  /** A new account with that name. */
  account: (name: string) => Promise<Account>;
  /** Another device, signed in if given an account, and open at `path`. */
  openDevice: (
    account: Account | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  pageErrors: Error[];
}

interface WorkerFixtures {
  /** `test.use({ serverMode: 'demo' })` at the top of a file for the demo's club and 000000. */
  serverMode: AppServer['mode'];
  /** Shared by a worker's tests, which keep apart by making accounts and clubs of their own. */
  server: AppServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverMode: ['serve', { scope: 'worker', option: true }],
  server: [
    async ({ serverMode }, use) => {
      const server = new AppServer(serverMode);
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ server }, use) => {
    // The test before may have left it stopped.
    await server.start();
    await use(server.url);
  },
  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (error) => errors.push(error.error()));
      await use(errors);
      expect(errors, 'uncaught errors in a page').toEqual([]);
    },
    { auto: true },
  ],
  account: ({ server }, use) => use((name) => createAccount(server, name)),
  openDevice: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (account, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      context.on('weberror', (error) => pageErrors.push(error.error()));
      const page = await context.newPage();
      pages.push(page);
      await (account ? signIn(page, account, path) : page.goto(path));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

/** What a new device of that account keeps under the key `account`. */
export async function storedSignIn(
  account: Account,
  deviceId: string = randomUUID(),
  serverUrl = account.server.url,
) {
  const { token, user } = await signInByApi(account.server, account.phone);
  const value = {
    deviceId,
    chosenServerUrl: null,
    user,
    grant: { serverUrl, token },
    toRevoke: [],
  };
  return JSON.stringify({ format: 1, value });
}

/** Opens `path` as a new device of that account, with a sign-in of its own and no forms to fill. */
export async function signIn(page: Page, account: Account, path = '/', deviceId?: string) {
  const { origin, href } = new URL(path, account.server.url);
  const stored = await storedSignIn(account, deviceId, origin);
  await page.goto(`${origin}/api/health`);
  await page.evaluate((text) => localStorage.setItem('account', text), stored);
  await page.goto(href);
}

/** A club with three tables and two boards, with these members approved. */
export async function createClub(
  owner: Account,
  members: Account[] = [],
  details: Partial<RequestOf<typeof api.createClub>['body']> = {},
) {
  const club = await owner.call(api.createClub, {
    body: {
      name: 'Riverside Club',
      sports: ['tt', 'carrom'],
      tableCount: 3,
      boardCount: 2,
      ...details,
    },
  });
  for (const member of members) {
    await member.call(api.joinClub, { body: { code: club.inviteCode! } });
    await owner.call(api.approveMember, {
      params: { clubId: club.id, userId: member.id },
      body: {},
    });
  }
  return club;
}

export function button(page: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Pick<Page, 'getByRole'>, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function dialog(page: Page) {
  return page.getByRole('dialog').or(page.getByRole('alertdialog')).last();
}

export function openTab(page: Page, name: 'Home' | 'Club' | 'History' | 'Stats' | 'Profile') {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Five rounds in a row must have no request. A launch's own can come late, so it may start again. */
export async function expectNoRequests(page: Page, play: (round: number) => Promise<void>) {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  let rounds = 0;
  await expect(async () => {
    requests.length = 0;
    for (let count = 0; count < 5; count++) await play(++rounds);
    expect(requests).toEqual([]);
  }).toPass({ timeout: 30_000 });
  return rounds;
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}

import type { Page } from '@playwright/test';

import { button, field, printedSignIn, type Account } from '.';

export async function askForCode(page: Page, phone: string) {
  await page.getByRole('radio', { name: 'Phone' }).click();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
}

/** Signs in as a user would, so the device keeps its id and its games. */
export async function signInThroughForm(page: Page, { server, phone }: Account) {
  const { code } = await printedSignIn(server, phone, () => askForCode(page, phone));
  await field(page, '6-digit code').fill(code);
  await button(page, 'Sign in').click();
}

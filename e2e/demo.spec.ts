import { button, expect, field, newPhone, test } from './support';
import { askForCode } from './support/signInForm';

test.use({ serverMode: 'demo' });

test('the demo is marked, and takes 000000', async ({ page }) => {
  const mark = page.getByText('Demo', { exact: true });
  await page.goto('/');
  await expect(mark).toBeVisible();
  await askForCode(page, newPhone());
  await field(page, '6-digit code').fill('000000');
  await button(page, 'Sign in').click();
  await expect(field(page, 'Display name')).toBeVisible();
  await expect(mark).toBeVisible();
});

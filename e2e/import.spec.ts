import { workbook } from '../server/src/imports/testing/sheets';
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

const SHEET = [
  ['Spring ladder'],
  ['Played', 'Home', 'Away', 'Score'],
  ['03/04/2025', 'Asha R', 'Jo', '11-7, 11-9'],
  ['03/04/2025', 'jo', 'Kim', '14-11'],
  ['10/04/2025', 'Asha R', 'Kim', '11-Jul'],
];

test('a workbook is previewed, mended, saved and taken back', async ({ page, account }) => {
  const asha = await account('Asha');
  await createClub(asha);
  await signIn(page, asha, '/club');
  await button(page, 'Club menu').click();
  await button(page, 'Import results').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV or .xlsx file').click();
  const buffer = Buffer.from(workbook({ Ladder: SHEET }));
  await (await choosing).setFiles({ name: 'ladder.xlsx', mimeType: 'application/zip', buffer });

  await expect(button(page, 'Answer 1 question first')).toBeDisabled();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(button(page, /Jo beat Kim/)).toContainText('14–11 · Thu 3 Apr 2025 · Row 4');
  await expect(button(page, /Jo beat Kim/)).toContainText('kept as written');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Left out' }).click();
  await button(page, /Row 5: A spreadsheet has turned the score into a date/).click();
  await field(page, 'Column D: Score').fill('11-7');
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Names' }).click();
  await button(page, /Asha R.*2 results.*New regular/).click();
  await dialog(page).getByRole('checkbox', { name: 'Asha' }).click();
  await button(page, 'Done').click();
  await expect(button(page, /Asha.*Known/)).toBeVisible();
  await button(page, 'Import 3 results').click();
  await expect(page.getByText('Thu 3 Apr 2025 to Thu 10 Apr 2025')).toBeVisible();

  const imports = page.url();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await button(page, /Thu 10 Apr 2025/).click();
  await expect(page.getByText('Imported', { exact: true })).toBeVisible();

  await page.goto(imports);
  await button(page, 'Take back').click();
  await button(dialog(page), 'Take back').click();
  await expect(page.getByText('3 results')).toHaveCount(0);
});

test('pasted cells are dated by one answer, and add nothing a second time', async ({
  page,
  account,
}) => {
  const asha = await account('Asha');
  const club = await createClub(asha, [], { sports: ['carrom'] });
  await signIn(page, asha, `/clubs/${club.id}/import`);
  const paste = async () => {
    await button(page, 'Paste cells').click();
    await field(page, 'Cells').fill('Zoë & Jo\tKim & சாம்\t23:16\nJo & Kim\tZoë & சாம்\t9:25');
    await button(page, 'Preview').click();
  };
  await paste();
  await expect(page.getByText('saved as "Not covered"')).toBeVisible();
  await page.getByLabel('2 rows have no date').fill('2025-03-14');
  await expect(button(page, /Zoë & சாம் beat Jo & Kim/)).toContainText('25–9 · Fri 14 Mar 2025');
  await button(page, 'Import 2 results').click();
  await paste();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await expect(button(page, /The club has this result already/)).toHaveCount(2);
});

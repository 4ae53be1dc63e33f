import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import {
  button,
  createClub,
  dialog,
  expect,
  expectAccessible,
  field,
  newPhone,
  openTab,
  printedSignIn,
  signIn,
  test,
} from './support';
import { choose } from './support/night';

async function join(page, code) {
  await button(page, 'Join with code').click();
  await field(page, 'Invitation code').fill(code);
  await button(page, 'Join').click();
}

test('acceptance 8: a request to join is approved, and the club appears on Home', async ({
  page,
  account,
  openDevice,
}) => {
  const [asha, ben] = [await account('Asha'), await account('Ben')];
  const { inviteCode } = await createClub(asha);
  await signIn(page, asha);
  const newcomer = await openDevice(ben);

  await join(newcomer, 'WRONG234');
  await expect(dialog(newcomer).getByRole('alert')).toContainText('Code not found');
  await expect(field(newcomer, 'Invitation code')).toHaveValue('WRONG234');
  await expectAccessible(newcomer);
  await field(newcomer, 'Invitation code').fill(
    ` ${inviteCode!.slice(0, 4)}-${inviteCode!.slice(4)}`.toLowerCase(),
  );
  await button(newcomer, 'Join').click();
  await expect(newcomer.getByTestId('my-clubs')).toContainText('Pending');
  await expect(button(newcomer, /Riverside Club/)).toBeHidden();
  await openTab(newcomer, 'Club');
  await expect(newcomer.getByText('Waiting for approval')).toBeVisible();
  await openTab(newcomer, 'Home');

  await button(page, 'Review').click();
  await expect(button(page, 'Approve Ben')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Approve Ben').click();

  await expect(button(newcomer, /Riverside Club/)).toContainText('No night open');
  await expect(page.getByRole('heading', { name: 'Members · 2' })).toBeVisible();
  await expectAccessible(newcomer);
});

test('creating a club checks its limits, makes one though an answer is lost, and can be undone', async ({
  page,
  context,
  account,
}) => {
  const asha = await account('Asha');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, asha);
  await button(page, 'Create a club').click();
  await field(page, 'Club name').fill('R');
  await button(page, 'Create').click();
  await expect(dialog(page)).toContainText('at least 2 characters');
  await field(page, 'Club name').fill('Riverside');
  await field(page, 'Tables').fill('31');
  await field(page, 'Boards').fill('many');
  await page.getByRole('checkbox', { name: 'Carrom' }).click();
  await expect(dialog(page)).toContainText('Enter a number from 1 to 30');
  await expectAccessible(page);
  await field(page, 'Tables').fill('3');

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await page.route('**/api/clubs', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Create').click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await expect(field(page, 'Club name')).toHaveValue('Riverside');
  await page.unroute('**/api/clubs');

  await field(page, 'Tables').fill('4');
  await button(page, 'Create').click();
  await button(page, 'Copy code').click();
  const clubs = await asha.call(api.listMyClubs);
  expect(clubs).toMatchObject([{ name: 'Riverside', sports: ['tt'], role: 'owner' }]);
  const club = await asha.call(api.getClub, { params: { clubId: clubs[0].id } });
  expect(club.stations).toHaveLength(4);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(club.inviteCode);
  await button(page, 'Open club').click();
  await expect(page).toHaveURL('/club');

  await choose(page, 'Club menu', 'Club settings');
  await button(page, 'Delete club').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('No clubs yet')).toBeVisible();
});

test('staff change a role, reject, remove, and replace the code', async ({
  page,
  account,
  openDevice,
}) => {
  const [asha, ben, chen] = [await account('Asha'), await account('Ben'), await account('Chen')];
  const club = await createClub(asha, [ben]);
  await chen.call(api.joinClub, { body: { code: club.inviteCode! } });
  const path = `/clubs/${club.id}/members`;
  await signIn(page, asha, path);
  const bens = await openDevice(ben, path);
  const manage = async (name, item, confirm = item) => {
    await button(page, `Manage ${name}`).click();
    await button(page, new RegExp(`^${item}`)).click();
    await button(page.getByRole('alertdialog'), confirm).click();
  };
  await expect(bens.getByText('Ben (you)')).toBeVisible();
  await expect(button(bens, /Manage|Approve|Copy/)).toHaveCount(0);

  await manage('Asha', 'Make member');
  await expect(dialog(page)).toContainText('needs an owner');
  await button(page, 'Cancel').click();

  await manage('Ben', 'Make staff');
  await button(bens, 'Reject Chen').click();
  await button(bens, 'Reject').click();
  await expect(button(page, 'Approve Chen')).toBeHidden();
  await expect(button(bens, 'Manage Asha')).toBeHidden();

  await button(page, 'New code').click();
  await button(page, 'Replace').click();
  await expect(bens.getByTestId('invite-code')).not.toHaveText(club.inviteCode!);

  await manage('Ben', 'Remove from club', 'Remove');
  await expect(bens.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await bens.goto('/');
  await expect(bens.getByText('Staff have removed you from Riverside Club')).toBeVisible();
});

test('an announcement reaches members as a banner, and can be edited, pinned and deleted', async ({
  page,
  account,
  openDevice,
}) => {
  const [asha, ben] = [await account('Asha'), await account('Ben')];
  const club = await createClub(asha, [ben]);
  const params = { clubId: club.id };
  const member = await openDevice(ben);
  await signIn(page, asha, `/clubs/${club.id}/announcements`);
  // Once Home follows the club's night, it also hears its announcements.
  await ben.call(api.checkIn, {
    params,
    body: { localDate: new Date().toISOString().slice(0, 10) },
  });
  await expect(button(member, /Riverside Club/)).toContainText('1 here');

  await button(page, 'New post').click();
  await field(page, 'Message').fill('x'.repeat(1001));
  await button(page, 'Post').click();
  await expect(dialog(page)).toContainText('1000 characters at most');
  await expectAccessible(page);
  await field(page, 'Message').fill('<b>Doubles</b> at 8');
  await button(page, 'Post').click();
  await expect(member.getByTestId('toast')).toContainText('Riverside Club: <b>Doubles</b> at 8');

  await member.goto(`/clubs/${club.id}/announcements`);
  await button(page, 'Announcement options').click();
  await button(page, 'Edit').click();
  await field(page, 'Message').fill('Doubles at 9');
  await page.getByRole('switch', { name: 'Pin to the Club tab' }).click();
  await button(page, 'Save').click();
  await expect(member.getByTestId('announcement')).toContainText(/Pinned.*Doubles at 9/);
  await expect(button(member, /New post|options|Edit/)).toHaveCount(0);

  await button(page, 'Edit rules').click();
  await field(page, 'Rules').fill('Indoor shoes only.');
  await asha.call(api.changeClub, { params, body: { rulesText: 'No food.' } });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(/Their version.*No food.*Someone else has changed/);
  await button(page, 'Save').click();
  await expect(member.getByText('Indoor shoes only.')).toBeVisible();
  await expectAccessible(member);

  await button(page, 'Announcement options').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(member.getByText('No announcements yet')).toBeVisible();
});

test("settings save stations and switches, and leave another organiser's change alone", async ({
  page,
  account,
  openDevice,
}) => {
  const asha = await account('Asha');
  const club = await createClub(asha);
  const params = { clubId: club.id };
  await signIn(page, asha, `/clubs/${club.id}/settings`);
  await page.getByRole('switch', { name: /Auto-approve/ }).click();
  await asha.call(api.changeClub, { params, body: { winnerStays: true } });
  await button(page, 'Remove table 2').click();
  await button(page, 'Add table').click();
  await field(page, 'Label of table 1').fill('');
  await page.getByRole('checkbox', { name: 'Carrom' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter the label');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Label of table 1').fill('By the window');
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Settings saved');
  const saved = await asha.call(api.getClub, { params });
  expect(saved).toMatchObject({ sports: ['tt'], autoApprove: true, winnerStays: true });
  expect(saved.stations.map((station) => station.label)).toEqual([
    'By the window',
    'Table 3',
    'Table 2',
  ]);

  await field(page, 'Club name').fill('Not this');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/club');

  const newcomer = await openDevice(await account('Ben'));
  await join(newcomer, club.inviteCode);
  await expect(button(newcomer, /Riverside Club/)).toBeVisible();
});

test('settings show a real conflict, and keep what is typed during a slow save', async ({
  page,
  account,
}) => {
  const asha = await account('Asha');
  const club = await createClub(asha, [], { sports: ['tt'] });
  const params = { clubId: club.id };
  const saved = () => asha.call(api.getClub, { params });
  await signIn(page, asha, `/clubs/${club.id}/settings`);
  await field(page, 'Club name').fill('Mine');
  await page.getByRole('switch', { name: /^Winner Stays/ }).click();
  await page.getByRole('radio', { name: '2 wins' }).click();
  await button(page, /Singles · To 10/).click();
  await page.getByRole('radio', { name: 'To 11' }).click();
  await button(page, 'Done').click();
  const stations = [...club.stations, { id: randomUUID(), sport: 'tt', label: 'Stage' }];
  await asha.call(api.changeClub, { params, body: { name: 'Theirs', stations } });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Someone else has changed the club's name");
  await expect(field(page, 'Club name')).toHaveValue('Mine');
  await expect(field(page, 'Label of table 4')).toHaveValue('Stage');

  await page.route(`**/api/clubs/${club.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await field(page, 'Label of table 1').fill('Window');
    await route.continue();
  });
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Settings saved');
  expect(await saved()).toMatchObject({
    name: 'Mine',
    stations,
    winnerStaysCap: 2,
    usualGames: { tt: { format: 'tt11' } },
  });
  await page.unroute(`**/api/clubs/${club.id}`);
  await button(page, 'Save').click();
  await expect.poll(async () => (await saved()).stations[0].label).toBe('Window');
});

test('Back during a slow save goes on by itself once the save is done', async ({
  page,
  account,
}) => {
  const asha = await account('Asha');
  const club = await createClub(asha);
  await signIn(page, asha, '/club');
  await choose(page, 'Club menu', 'Club settings');
  await field(page, 'Club name').fill('Lakeside');
  await page.route(`**/api/clubs/${club.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await expect(button(page, 'Discard')).toBeVisible();
    await route.continue();
  });
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/club');
  await expect(page.getByRole('heading', { name: 'Lakeside' })).toBeVisible();
});

test("an invitation's link survives sign-in, and approval attaches a regular", async ({
  page,
  server,
  account,
  openDevice,
}) => {
  const asha = await account('Asha');
  const params = { clubId: (await createClub(asha)).id };
  const playerId = randomUUID();
  await asha.call(api.savePlayer, { params: { ...params, playerId }, body: { name: 'Sam P' } });
  await signIn(page, asha, `/clubs/${params.clubId}/members`);
  await button(page, 'Show QR code').click();
  await expect(page.getByRole('img', { name: 'QR code of the invitation' })).toBeVisible();
  const invited = await openDevice(null, await page.getByTestId('invite-link').innerText());
  await button(page, 'Done').click();

  const email = `sam${newPhone()}@example.com`;
  await expect(button(invited, 'Open in the phone app')).toBeVisible();
  await expectAccessible(invited);
  await field(invited, 'E-mail address').fill(email);
  const { link } = await printedSignIn(server, email, () => button(invited, 'Send link').click());
  // A mail app opens its links in a browser of its own.
  const sam = await openDevice(null, link);
  await button(sam, 'Sign in here').click();
  await field(sam, 'Display name').fill('Sam Patel');
  await button(sam, 'Continue').click();
  await expect(sam.getByText('Join Riverside Club')).toBeVisible();
  const invitation = sam.url();
  await button(sam, 'Join').click();
  await button(sam, 'Withdraw').click();
  await button(sam, 'Withdraw request').click();
  await expect(sam.getByText('No clubs yet')).toBeVisible();
  await sam.goto(invitation);
  await button(sam, 'Join').click();
  await expect(button(sam, 'Withdraw')).toBeVisible();

  await button(page, 'Approve Sam Patel').click();
  const suggestion = dialog(page).getByRole('checkbox', { name: 'Sam P' });
  await expect(suggestion).not.toBeChecked();
  await suggestion.click();
  await button(dialog(page), 'Approve').click();
  await expect(button(sam, /Riverside Club/)).toBeVisible();
  expect(await asha.call(api.listPlayers, { params })).toMatchObject([
    { name: 'Asha' },
    { name: 'Sam Patel', merged: [{ playerId }] },
  ]);
});

test('every pinned announcement shows on the Club tab', async ({ page, account }) => {
  const asha = await account('Asha');
  const params = { clubId: (await createClub(asha)).id };
  for (const body of ['Pinned first', 'Pinned second']) {
    await asha.call(api.postAnnouncement, {
      params,
      body: { id: randomUUID(), body, pinned: true },
    });
  }
  await signIn(page, asha, '/club');
  await expect(page.getByRole('link', { name: 'Pinned' })).toHaveCount(2);
});

test('a member renames themselves, leaves a club and deletes the account', async ({
  page,
  account,
}) => {
  const [asha, ben] = [await account('Asha'), await account('Ben')];
  const club = await createClub(asha, [ben]);
  const names = async () =>
    (await asha.call(api.listMembers, { params: { clubId: club.id } })).map(({ name }) => name);
  await signIn(page, ben);
  await openTab(page, 'Profile');
  await button(page, 'Change name').click();
  await field(page, 'Display name').fill('Benoît');
  await button(page, 'Save').click();
  await expect(page.getByText('Benoît', { exact: true })).toBeVisible();
  expect(await names()).toEqual(['Asha', 'Benoît']);
  await expectAccessible(page);

  await button(page, 'Leave Riverside Club').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('None yet')).toBeVisible();
  expect(await names()).toEqual(['Asha']);

  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Delete for good').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
  await expect(ben.call(api.getMe)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('Home keeps its clubs offline, marked as old', async ({ page, account, server }) => {
  const asha = await account('Asha');
  await createClub(asha);
  await signIn(page, asha);
  const club = button(page, /Riverside Club/);
  await expect(club).toBeVisible();
  const place = await club.boundingBox();
  const mark = page.getByText('Offline – showing what was last loaded');

  await server.stop();
  await expect(mark).toBeVisible();
  expect(await club.boundingBox()).toEqual(place);
  await server.start();
  await expect(mark).toBeHidden({ timeout: 60_000 });
});

import { api } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createTestClub, testServer } from '../testing';
import { PATIENT } from '../testing/process';

async function setUp() {
  const server = await testServer();
  const { club, owner, members, params } = await createTestClub(server, ['Asha', 'Ben']);
  const of = (user) => ({ ...params, userId: user.id });
  return {
    ...{ server, club, owner, params, asha: members[0], ben: members[1] },
    chen: await server.signIn('Chen'),
    join: (user, code = club.inviteCode) => user.call(api.joinClub, { body: { code } }),
    approve: (user) => owner.call(api.approveMember, { params: of(user) }),
    reject: (user) => owner.call(api.rejectMember, { params: of(user) }),
    setRole: (by, user, role) => by.call(api.changeRole, { params: of(user), body: { role } }),
    remove: (by, user) => by.call(api.removeMember, { params: of(user) }),
    autoApprove: () => owner.call(api.changeClub, { params, body: { autoApprove: true } }),
  };
}

test('a request waits for staff, who alone see it, and approval opens the club', async () => {
  const { club, owner, asha, chen, params, join, approve } = await setUp();
  const typed = ` ${club.inviteCode.slice(0, 4)}-${club.inviteCode.slice(4)} `.toLowerCase();
  expect(await join(chen, typed)).toMatchObject({ name: 'Riverside', status: 'pending' });
  await expect(chen.call(api.getClub, { params })).rejects.toMatchObject({ status: 403 });
  expect(await owner.call(api.getClub, { params })).toMatchObject({ pendingRequests: 1 });
  expect(await owner.call(api.listMembers, { params })).toHaveLength(4);
  expect(await asha.call(api.listMembers, { params })).toHaveLength(3);

  const feed = await chen.connect();
  await approve(chen);
  await expect.poll(() => feed.heard('account:changed'), PATIENT).not.toEqual([]);
  expect(await chen.call(api.listMyClubs)).toMatchObject([{ id: club.id, status: 'active' }]);
});

test('a rejected request is gone, and cannot be approved from a stale screen', async () => {
  const { owner, chen, join, approve, remove } = await setUp();
  await join(chen);
  await remove(owner, chen);
  await expect(approve(chen)).rejects.toMatchObject({ status: 404 });
  expect(await chen.call(api.listMyClubs)).toEqual([]);
});

test('Reject from a stale list does not remove someone who has been approved', async () => {
  const { chen, join, approve, reject } = await setUp();
  await join(chen);
  await approve(chen);
  await expect(reject(chen)).rejects.toMatchObject({ code: 'changed_elsewhere' });
  expect(await chen.call(api.listMyClubs)).toMatchObject([{ status: 'active' }]);
});

test('those rejected or removed are told which, until they dismiss it or ask again', async () => {
  const { owner, ben, chen, join, reject, remove } = await setUp();
  await join(chen);
  await reject(chen);
  await reject(chen);
  await remove(owner, ben);
  expect(await chen.call(api.listClubNotices)).toMatchObject([
    { clubName: 'Riverside', kind: 'rejected' },
  ]);
  const [notice] = await ben.call(api.listClubNotices);
  expect(notice.kind).toBe('removed');

  await chen.call(api.dismissClubNotice, { params: { noticeId: notice.id } });
  expect(await ben.call(api.listClubNotices)).toEqual([notice]);
  await ben.call(api.dismissClubNotice, { params: { noticeId: notice.id } });
  await join(chen);
  for (const user of [ben, chen]) expect(await user.call(api.listClubNotices)).toEqual([]);
});

test('a request can be withdrawn, which is no way round approval', async () => {
  const { owner, asha, ben, params, join, remove, autoApprove } = await setUp();
  await autoApprove();
  await remove(owner, ben);
  await join(ben);
  await ben.call(api.withdrawRequest, { params });
  expect(await owner.call(api.getClub, { params })).toMatchObject({ pendingRequests: 0 });
  expect(await join(ben)).toMatchObject({ status: 'pending' });
  await expect(asha.call(api.withdrawRequest, { params })).rejects.toThrow('been approved');
});

test('approving attaches a regular, and a refused attachment approves nobody', async () => {
  const { owner, asha, chen, params, join } = await setUp();
  const playerId = randomUUID();
  await owner.call(api.savePlayer, { params: { ...params, playerId }, body: { name: 'Chen L' } });
  await join(chen);
  const approveAs = (id) =>
    owner.call(api.approveMember, {
      params: { ...params, userId: chen.id },
      body: { playerId: id },
    });
  await expect(approveAs(asha.id)).rejects.toMatchObject({ code: 'merge_refused' });
  expect(await chen.call(api.listMyClubs)).toMatchObject([{ status: 'pending' }]);

  await approveAs(playerId);
  const players = () => owner.call(api.listPlayers, { params });
  expect((await players()).find(({ userId }) => userId === chen.id).merged).toEqual([
    { playerId, name: 'Chen L' },
  ]);
  await chen.call(api.deleteMe);
  expect(JSON.stringify(await players())).not.toContain('Chen');
});

test('an invitation names its club to someone signed out, until the code is replaced', async () => {
  const { server, club, owner, params } = await setUp();
  const code = new URL(club.inviteLink).searchParams.get('code');
  const open = () => server.anonymous.call(api.getInvitation, { query: { code } });
  expect(await open()).toEqual({ clubName: 'Riverside' });
  await owner.call(api.renewInviteCode, { params });
  await expect(open()).rejects.toThrow('Code not found');
});

test('auto-approve admits newcomers and those who left, but not those removed', async () => {
  const { owner, asha, ben, chen, params, join, setRole, remove, autoApprove } = await setUp();
  await autoApprove();
  await setRole(owner, asha, 'staff');
  await asha.call(api.leaveClub, { params });
  await remove(owner, ben);
  expect(await join(chen)).toMatchObject({ status: 'active' });
  expect(await join(asha)).toMatchObject({ status: 'active', role: 'member' });
  expect([await join(ben), await join(ben)]).toMatchObject([
    { status: 'pending' },
    { status: 'pending' },
  ]);
  expect(await join(owner)).toMatchObject({ status: 'active', role: 'owner' });
});

test('a new code replaces the old', async () => {
  const { owner, chen, params, join } = await setUp();
  const { inviteCode } = await owner.call(api.renewInviteCode, { params });
  await expect(join(chen)).rejects.toThrow('Code not found');
  expect(await join(chen, inviteCode)).toMatchObject({ status: 'pending' });
});

test('one account runs out of guesses, and its neighbour does not', async () => {
  const { server, chen, join } = await setUp();
  for (let guess = 0; guess < 15; guess++)
    await expect(join(chen, 'X')).rejects.toThrow('Code not found');
  await expect(join(chen)).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await join(await server.signIn('Dev'))).toMatchObject({ status: 'pending' });
});

test('staff manage members, and only an owner touches an owner', async () => {
  const { owner, asha, ben, setRole, remove } = await setUp();
  await setRole(owner, asha, 'staff');
  await setRole(asha, ben, 'staff');
  const refused = { code: 'forbidden' };
  await expect(setRole(asha, asha, 'owner')).rejects.toMatchObject(refused);
  await expect(setRole(asha, owner, 'member')).rejects.toMatchObject(refused);
  await expect(remove(asha, owner)).rejects.toMatchObject(refused);
  await setRole(owner, asha, 'owner');
  await remove(asha, owner);
  expect(await owner.call(api.listMyClubs)).toEqual([]);
});

test('the last owner stays one', async () => {
  const { owner, params, setRole, remove } = await setUp();
  const refused = { code: 'last_owner' };
  await expect(setRole(owner, owner, 'staff')).rejects.toMatchObject(refused);
  await expect(remove(owner, owner)).rejects.toMatchObject(refused);
  await expect(owner.call(api.leaveClub, { params })).rejects.toMatchObject(refused);
});

test('two owners who step down at once leave one', async () => {
  const { owner, asha, ben, params, setRole } = await setUp();
  await setRole(owner, asha, 'owner');
  await Promise.allSettled([setRole(owner, owner, 'member'), asha.call(api.deleteMe)]);
  const members = await ben.call(api.listMembers, { params });
  expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
});

test('a removed member loses the API and the live feed at once', async () => {
  const { club, owner, asha, ben, params, remove } = await setUp();
  const [removed, kept] = [await asha.connect(), await ben.connect()];
  for (const feed of [removed, kept]) expect(await feed.watch(club.id)).toEqual({ ok: true });
  await remove(owner, asha);
  await owner.call(api.postAnnouncement, {
    params,
    body: { id: randomUUID(), body: 'Members only', pinned: false },
  });
  await expect.poll(() => kept.heard('club:announced'), PATIENT).toHaveLength(1);
  expect(await removed.heard('club:announced')).toEqual([]);
  expect(await removed.watch(club.id)).toMatchObject({ code: 'forbidden' });
  await expect(asha.call(api.getClub, { params })).rejects.toMatchObject({ status: 403 });
});

test('a removal whose live message was lost is caught by the next check', async () => {
  const { server, club, asha } = await setUp();
  const feed = await asha.connect();
  await feed.watch(club.id);
  const { db, live } = server.context;
  await db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('userId', '=', asha.id)
    .execute();
  await server.runJobs();
  live.toClub(club.id).emit('club:changed', { clubId: club.id, topic: 'records' });
  expect(await feed.heard('club:changed')).not.toContainEqual({
    clubId: club.id,
    topic: 'records',
  });
});

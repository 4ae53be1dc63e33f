import { api } from '@club-scoreboard/core';

import { type Allowance, spend } from '../allowances';
import { write } from '../context';
import { type Feature, OK, serve } from '../http/serve';
import { deleteMatchesOfDeletedAccounts } from '../matches/deleteCasual';
import { deleteAccount, rename } from './accountChanges';
import { deleteClub } from './deleteClub';
import { newInviteCode } from './inviteCodes';
import { approve, changeRole, joinClub, leave, reject, remove, withdraw } from './members';
import { dismissNotice, listNotices } from './notices';
import { findInvitingClub, listMembers, listMyClubs, readClub } from './read';
import { changeClub, createClub } from './settings';

const JOINS_PER_ACCOUNT: Allowance = { name: 'joins', limit: 15, minutes: 15 };
const JOINS_PER_NETWORK: Allowance = { name: 'network joins', limit: 2000, minutes: 15 };
const INVITATIONS_PER_NETWORK: Allowance = { name: 'invitations', limit: 2000, minutes: 15 };

export const clubs: Feature = {
  routes: [
    serve(api.renameMe, ({ context, caller, body }) =>
      write(context, (tx) => rename(tx, caller.userId, body.displayName)),
    ),
    serve(api.deleteMe, async ({ context, caller }) => {
      await write(context, (tx) => deleteAccount(tx, caller.userId));
      await deleteMatchesOfDeletedAccounts(context);
      return OK;
    }),
    serve(api.listMyClubs, ({ context, caller }) => listMyClubs(context, caller.userId)),
    serve(api.createClub, ({ context, caller, body }) =>
      write(context, (tx) => createClub(tx, caller.userId, body)),
    ),
    serve(api.listClubNotices, ({ context, caller }) => listNotices(context, caller.userId)),
    serve(api.dismissClubNotice, async ({ context, caller, params }) => {
      await write(context, (tx) => dismissNotice(tx, caller.userId, params.noticeId));
      return OK;
    }),
    serve(api.getInvitation, async ({ context, query, ip }) => {
      await spend(context, INVITATIONS_PER_NETWORK, ip);
      return { clubName: (await findInvitingClub(context, query.code)).name };
    }),
    serve(api.joinClub, async ({ context, caller, body, ip }) => {
      await spend(context, JOINS_PER_ACCOUNT, caller.userId);
      await spend(context, JOINS_PER_NETWORK, ip);
      return write(context, (tx) => joinClub(tx, caller.userId, body.code));
    }),
    serve(api.withdrawRequest, async ({ context, caller, params }) => {
      await write(context, (tx) => withdraw(tx, params.clubId, caller.userId));
      return OK;
    }),
    serve(api.getClub, ({ context, membership }) => readClub(context, membership)),
    serve(api.changeClub, ({ context, membership, body }) =>
      write(context, (tx) => changeClub(tx, membership, body)),
    ),
    serve(api.deleteClub, async ({ context, membership }) => {
      await write(context, (tx) => deleteClub(tx, membership));
      return OK;
    }),
    serve(api.renewInviteCode, ({ context, membership }) =>
      write(context, (tx) => changeClub(tx, membership, { inviteCode: newInviteCode() })),
    ),
    serve(api.leaveClub, async ({ context, membership }) => {
      await write(context, (tx) => leave(tx, membership));
      return OK;
    }),
    serve(api.listMembers, ({ context, membership }) => listMembers(context, membership)),
    serve(api.approveMember, async ({ context, membership, params, body }) => {
      await write(context, (tx) => approve(tx, membership, params.userId, body?.playerId));
      return OK;
    }),
    serve(api.rejectMember, async ({ context, membership, params }) => {
      await write(context, (tx) => reject(tx, membership, params.userId));
      return OK;
    }),
    serve(api.changeRole, async ({ context, membership, params, body }) => {
      await write(context, (tx) => changeRole(tx, membership, params.userId, body.role));
      return OK;
    }),
    serve(api.removeMember, async ({ context, membership, params }) => {
      await write(context, (tx) => remove(tx, membership, params.userId));
      return OK;
    }),
  ],
};

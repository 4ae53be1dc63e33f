import { api } from '@club-scoreboard/core';

import { type Allowance, spend } from '../allowances';
import { write } from '../context';
import { type Feature, OK, serve } from '../http/serve';
import { newInviteCode } from './inviteCodes';
import { approve, changeRole, joinClub, leave, remove } from './members';
import { listMembers, listMyClubs, readClub } from './read';
import { changeClub, createClub } from './settings';

const JOINS_PER_ACCOUNT: Allowance = { name: 'joins', limit: 15, minutes: 15 };
const JOINS_PER_NETWORK: Allowance = { name: 'network joins', limit: 2000, minutes: 15 };

export const clubs: Feature = {
  routes: [
    serve(api.listMyClubs, ({ context, caller }) => listMyClubs(context, caller.userId)),
    serve(api.createClub, ({ context, caller, body }) =>
      write(context, (tx) => createClub(tx, caller.userId, body)),
    ),
    serve(api.joinClub, async ({ context, caller, body, ip }) => {
      await spend(context, JOINS_PER_ACCOUNT, caller.userId);
      await spend(context, JOINS_PER_NETWORK, ip);
      return write(context, (tx) => joinClub(tx, caller.userId, body.code));
    }),
    serve(api.getClub, ({ context, membership }) => readClub(context, membership)),
    serve(api.changeClub, ({ context, membership, body }) =>
      write(context, (tx) => changeClub(tx, membership, body)),
    ),
    serve(api.renewInviteCode, ({ context, membership }) =>
      write(context, (tx) => changeClub(tx, membership, { inviteCode: newInviteCode() })),
    ),
    serve(api.leaveClub, async ({ context, membership }) => {
      await write(context, (tx) => leave(tx, membership));
      return OK;
    }),
    serve(api.listMembers, ({ context, membership }) => listMembers(context, membership)),
    serve(api.approveMember, async ({ context, membership, params }) => {
      await write(context, (tx) => approve(tx, membership, params.userId));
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

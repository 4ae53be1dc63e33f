import { closingTime, type Endpoint, isStaff, type Role } from '@club-scoreboard/core';

import type { Context } from '../context';
import type { Database } from '../database/open';
import { prepared } from '../database/prepared';
import { Refusal } from '../Refusal';
import type { SignIn } from './authenticate';
import { checkPathIds } from './pathIds';
import { refuseIfRemoved } from './removedMatches';
import { admitScreen, findScreen } from './screenAccess';

export interface Membership {
  clubId: string;
  userId: string;
  role: Role;
  /** Set on a club screen, whose role is `member`. A wall has no station. */
  screen?: { stationId: string | null };
}

const findRole = prepared((db, ids: { clubId: string; userId: string }) =>
  db
    .selectFrom('memberships')
    .select('role')
    .where('clubId', '=', ids.clubId)
    .where('userId', '=', ids.userId)
    .where('status', '=', 'active'),
);

const findMatchHome = prepared((db, { id }: { id: string }) =>
  db.selectFrom('matches').select(['ownerId', 'clubId']).where('id', '=', id),
);

export async function requireMembership(
  db: Database,
  clubId: string,
  userId: string,
): Promise<Membership> {
  const [found] = await findRole(db, { clubId, userId });
  if (found) return { clubId, userId, role: found.role };
  const screen = await findScreen(db, userId);
  if (screen?.clubId !== clubId)
    throw new Refusal('forbidden', 'You are not a member of this club');
  return { clubId, userId, role: 'member', screen: { stationId: screen.stationId } };
}

export function requireStaff({ role }: Membership): void {
  if (!isStaff(role)) throw new Refusal('forbidden', 'Only club staff can do that');
}

/** Passes staff, a station's screen, and members who are checked in tonight. */
export async function requirePlayer({ db, now }: Context, membership: Membership): Promise<void> {
  if (isStaff(membership.role) || membership.screen?.stationId) return;
  const checkIn = await db
    .selectFrom('sessions')
    .innerJoin('checkIns', 'checkIns.sessionId', 'sessions.id')
    .innerJoin('players', 'players.id', 'checkIns.playerId')
    .select('sessions.openedAt')
    .where('sessions.clubId', '=', membership.clubId)
    .where('sessions.closedAt', 'is', null)
    .where('players.clubId', '=', membership.clubId)
    .where('players.keptId', '=', membership.userId)
    .where('checkIns.checkedOutAt', 'is', null)
    .executeTakeFirst();
  if (!checkIn || closingTime(checkIn.openedAt) <= now())
    throw new Refusal('not_checked_in', 'Check in first');
}

async function admitToMatch(db: Database, id: string, userId: string): Promise<Membership | null> {
  const [match] = await findMatchHome(db, { id });
  if (match?.clubId) return requireMembership(db, match.clubId, userId);
  if (!match) await refuseIfRemoved(db, id);
  if (match?.ownerId !== userId) throw new Refusal('not_found', 'Match not found');
  return null;
}

/** Checks who may call a route. Rules that depend on the thing itself are in the features. */
export async function admit(
  context: Context,
  endpoint: Endpoint,
  { userId, screen }: SignIn,
  params: Record<string, string>,
): Promise<Membership | null> {
  const { db } = context;
  const { access } = endpoint;
  if (screen) await admitScreen(db, endpoint, { userId, ...screen }, params);
  if (access === 'public' || access === 'account') return null;
  if (access === 'match') return admitToMatch(db, params.id ?? params.matchId ?? '', userId);
  const { clubId = '', ...ids } = params;
  const membership = await requireMembership(db, clubId, userId);
  if (access === 'staff') requireStaff(membership);
  if (access === 'player') await requirePlayer(context, membership);
  await checkPathIds(db, endpoint, clubId, ids);
  return membership;
}

import type { ClubNotice, Role, Sport } from '@club-scoreboard/core';

import type { Flag, Json, Time } from './columns';

export interface ClubRow {
  id: string;
  name: string;
  inviteCode: string;
  autoApprove: Flag;
  winnerStays: Flag;
  winnerStaysCap: 2 | 3 | null;
  rejoinQueue: Flag;
  /** A setup for each sport that has one. */
  usualGames: Json;
  rulesText: string;
  createdAt: Time;
  /** Raising it locks the club's night for the transaction, and versions the tonight panel. */
  version: number;
}

/** Key: club and user. */
export interface MembershipRow {
  clubId: string;
  userId: string;
  role: Role;
  /** `removed` is by staff; `left` is by choice. */
  status: 'pending' | 'active' | 'left' | 'removed';
  joinedAt: Time;
  /** From a removal or a rejection until the next approval, auto-approve does not apply. */
  needsApproval: Flag | null;
}

export interface StationRow {
  id: string;
  clubId: string;
  sport: Sport;
  label: string;
  position: number;
  lastSetup: Json | null;
  removedAt: Time | null;
}

export interface AnnouncementRow {
  id: string;
  clubId: string;
  authorId: string;
  body: string;
  pinned: Flag;
  createdAt: Time;
}

export interface ClubNoticeRow extends ClubNotice {
  userId: string;
  /** Null once the club is deleted. */
  clubId: string | null;
  at: Time;
}

export interface ClubTables {
  clubNotices: ClubNoticeRow;
  clubs: ClubRow;
  memberships: MembershipRow;
  stations: StationRow;
  announcements: AnnouncementRow;
}

import type { MatchChange, MatchStatus, Role, Seat, Side, Sport } from '@club-scoreboard/core';

// One shape serves SQLite and PostgreSQL: flags are 0 or 1, times epoch ms, JSON is text.
type Flag = 0 | 1;
type Time = number;
type Json = string;

/** One row. Its shape is the same in every format, so that any version can read it. */
export interface MetaRow {
  format: number;
  mode: 'real' | 'demo';
  secret: string;
}

export interface UserRow {
  id: string;
  email: string | null;
  phone: string | null;
  displayName: string;
  avatarUrl: string | null;
  createdAt: Time;
  /** A deleted account keeps its row, without name or address, so that its matches stay whole. */
  deletedAt: Time | null;
}

/** A token works only while its row is here. */
export interface SignInRow {
  id: string;
  userId: string;
  expiresAt: Time;
}

/** A link and a code that were sent together, to an e-mail address or a phone number. */
export interface SignInCodeRow {
  linkHash: string;
  codeHash: string;
  address: string;
  tries: number;
  expiresAt: Time;
}

/** How much of a limit has been used in its current period. */
export interface AllowanceRow {
  id: string;
  used: number;
  expiresAt: Time;
}

export interface ClubRow {
  id: string;
  name: string;
  inviteCode: string;
  autoApprove: Flag;
  winnerStays: Flag;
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
  /** `removed` is by staff, and needs approval to return; `left` is by choice. */
  status: 'pending' | 'active' | 'left' | 'removed';
  joinedAt: Time;
  /** 2 for the club's second member of this name. */
  namesake: number;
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

/** Unique: one row per club without `closedAt`. */
export interface SessionRow {
  id: string;
  clubId: string;
  date: string;
  openedBy: string;
  openedAt: Time;
  closedAt: Time | null;
}

/** Unique: session and user. */
export interface CheckInRow {
  id: string;
  sessionId: string;
  userId: string | null;
  guestName: string | null;
  /** 1, or 2 and up for a later arrival with the same name. */
  namesake: number;
  checkedInAt: Time;
  checkedOutAt: Time | null;
}

export interface QueueEntryRow {
  id: string;
  sessionId: string;
  sport: Sport;
  position: number;
  joinedAt: Time;
}

/** Key: check-in and sport, so a person waits once per sport. */
export interface QueuePlaceRow {
  entryId: string;
  checkInId: string;
  sport: Sport;
}

/** Key: station, so it has one match. */
export interface StationUseRow {
  stationId: string;
  matchId: string;
  heldUntil: Time | null;
}

/** Key: check-in, so a person sits in one live match. */
export interface SeatUseRow {
  checkInId: string;
  matchId: string;
}

/** What cancelling a seating has to put back. It outlives a cancelled match, but not the night. */
export interface SeatingRow {
  matchId: string;
  sessionId: string;
  afterMatchId: string | null;
  /** The queue entries that the players were taken from. */
  takenPlaces: Json;
}

export interface MatchRow {
  id: string;
  /** Set on a casual match, which has no club, session or station. */
  ownerId: string | null;
  clubId: string | null;
  sessionId: string | null;
  stationId: string | null;
  /** As it was at seating. */
  stationLabel: string | null;
  sport: Sport;
  setup: Json;
  scorerId: string | null;
  scorerDevice: string | null;
  scorerTurn: number;
  version: number;
  lastSeq: number;
  startedAt: Time;
  releasedAt: Time | null;
  voided: Flag;
  /** The actions that staff entered in place of the log. */
  correction: Json | null;
  // Derived from the log and the three marks above, in the same transaction.
  status: MatchStatus;
  winner: Side | null;
  games: Json;
  score: Json;
  endedAt: Time | null;
}

/** Key: match and seat. A club player's name comes from the check-in, so renames follow. */
export interface MatchPlayerRow {
  matchId: string;
  seat: Seat;
  userId: string | null;
  checkInId: string | null;
  typedName: string | null;
}

/** Key: match and seq. Rows are never changed. */
export interface MatchEventRow {
  matchId: string;
  seq: number;
  event: Json;
}

/** Key: match and user. Puts a match in the history of each member in it, or of its owner. */
export interface AppearanceRow {
  matchId: string;
  userId: string;
  clubId: string | null;
  sessionId: string | null;
  sport: Sport;
  startedAt: Time;
}

/** A running total over the matches that count. Key: every column but the three counts. */
export interface TallyRow {
  /** A club, or an account for its own figures across clubs and casual matches. */
  scopeId: string;
  /** `first` alone, `first` partnered with `second`, or the team `first` against `second`. */
  kind: 'player' | 'pair' | 'rivalry';
  sport: Sport;
  first: string;
  second: string;
  wins: number;
  losses: number;
  queens: number;
}

/** Key: match and the version that the change gave it. Rows are never changed. */
export interface MatchChangeRow {
  matchId: string;
  version: number;
  kind: MatchChange['kind'];
  userId: string;
  at: Time;
  before: Json | null;
  after: Json;
}

export interface Tables {
  meta: MetaRow;
  users: UserRow;
  signIns: SignInRow;
  signInCodes: SignInCodeRow;
  allowances: AllowanceRow;
  clubs: ClubRow;
  memberships: MembershipRow;
  stations: StationRow;
  announcements: AnnouncementRow;
  sessions: SessionRow;
  checkIns: CheckInRow;
  queueEntries: QueueEntryRow;
  queuePlaces: QueuePlaceRow;
  stationUses: StationUseRow;
  seatUses: SeatUseRow;
  seatings: SeatingRow;
  matches: MatchRow;
  matchPlayers: MatchPlayerRow;
  matchEvents: MatchEventRow;
  matchChanges: MatchChangeRow;
  appearances: AppearanceRow;
  tallies: TallyRow;
}

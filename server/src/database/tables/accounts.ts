import type { Time } from './columns';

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
  /** The device that asked for it, or '' if it gave no id. */
  deviceId: string;
  /** On that device, and on all others. */
  tries: number;
  triesElsewhere: number;
  expiresAt: Time;
}

/** A device that has signed in to the account. Key: user and device. */
export interface KnownDeviceRow {
  userId: string;
  deviceId: string;
  seenAt: Time;
}

/** How much of a limit has been used in its current period. */
export interface AllowanceRow {
  id: string;
  used: number;
  expiresAt: Time;
}

export interface AccountTables {
  users: UserRow;
  signIns: SignInRow;
  signInCodes: SignInCodeRow;
  knownDevices: KnownDeviceRow;
  allowances: AllowanceRow;
}

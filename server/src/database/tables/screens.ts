/**
 * A club screen signs in as a user of its own, which has no address. The row outlives the screen,
 * so that its user is never taken for an account.
 */
export interface ScreenRow {
  userId: string;
  id: string;
  /** Null once the screen, or its club, has been removed. */
  clubId: string | null;
  /** Null on a wall. */
  stationId: string | null;
  createdAt: number;
}

/** A device that shows a code, and waits for staff to enter it. */
export interface ScreenPairingRow {
  secretHash: string;
  codeHash: string;
  /** Set once the code has been entered. */
  screenId: string | null;
  expiresAt: number;
}

export interface ScreenTables {
  screens: ScreenRow;
  screenPairings: ScreenPairingRow;
}

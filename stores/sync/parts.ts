import type { Account } from './account';
import type { Connection } from './connection';
import type { LogStorage } from './logStorage';
import type { MatchStore } from './matchStore';
import type { ServerUpdates } from './serverUpdates';

/** The parts of a device on which the others are built. */
export interface DeviceParts {
  account: Account;
  connection: Connection;
  matchStore: MatchStore;
  logStorage: LogStorage;
  serverUpdates: ServerUpdates;
}

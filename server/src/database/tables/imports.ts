import type { Json, Time } from './columns';

export interface ImportRow {
  id: string;
  clubId: string;
  userId: string;
  /** An import is saved and removed in steps. One that a crash left in either is removed. */
  state: 'saving' | 'saved' | 'removing';
  changedAt: Time;
  /** Of the request, to tell a retry from another use of the id. */
  digest: string;
  added: number;
  firstDate: string;
  lastDate: string;
  /** Who each name was taken for. Names are hashed, so a deleted account leaves none here. */
  players: Json;
  /** One for each result, by which a later import knows it again. */
  fingerprints: Json;
}

export interface ImportTables {
  imports: ImportRow;
}

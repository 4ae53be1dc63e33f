import { api, type NamedPlayer, type Player } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi, refetchWhere } from './client/queries';

/** Names and results show in almost every read. This also works while the live feed is down. */
async function shown<Answer>(clubId: string, change: Promise<Answer>): Promise<Answer> {
  const answer = await change;
  void refetchWhere(
    (path, ofClub) => path !== api.listPlayers.path && (ofClub ?? clubId) === clubId,
  );
  await refetchApi(api.listPlayers);
  return answer;
}

export function addRegulars(
  clubId: string,
  players: Omit<NamedPlayer, 'userId'>[],
): Promise<Player[]> {
  return shown(clubId, call(api.addRegulars, { params: { clubId }, body: { players } }));
}

/** Adds or renames a regular, or keeps a guest as one. */
export function savePlayer(
  clubId: string,
  playerId: string,
  name: string,
  lastSeenAs?: string,
): Promise<Player> {
  const params = { clubId, playerId };
  return shown(clubId, call(api.savePlayer, { params, body: { name, lastSeenAs } }));
}

export function setArchived(clubId: string, playerId: string, archived: boolean): Promise<Player> {
  const params = { clubId, playerId };
  return shown(clubId, call(api.setPlayerArchived, { params, body: { archived } }));
}

export function mergePlayer(clubId: string, playerId: string, into: string): Promise<Player> {
  return shown(clubId, call(api.mergePlayer, { params: { clubId, playerId }, body: { into } }));
}

export function undoMerge(clubId: string, playerId: string): Promise<Player> {
  return shown(clubId, call(api.undoMerge, { params: { clubId, playerId } }));
}

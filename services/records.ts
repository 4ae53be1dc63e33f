import {
  api,
  exportFileName,
  type AddedResult,
  type Entry,
  type MatchRecord,
  type NightRecord,
} from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi, setApiData } from './client/queries';
import { saveCsv } from './platform/saveCsv';

type MatchIds = { clubId: string; matchId: string };

/** Shows a change at once, also while the live feed is down. */
function show(record: MatchRecord): void {
  setApiData(api.getMatchRecord, { params: { id: record.match.id } }, record);
  const { getNight, listNights, listMyMatches, getClubStats, getMyStats } = api;
  void refetchApi(getNight, listNights, listMyMatches, getClubStats, getMyStats);
}

export async function correctResult(params: MatchIds, entries: Entry[]): Promise<void> {
  show(await call(api.correctResult, { params, body: { entries } }));
}

export async function setVoided(params: MatchIds, voided: boolean): Promise<void> {
  show(await call(api.setVoided, { params, body: { voided } }));
}

/** The caller keeps `matchId` across retries, so that a lost reply cannot count a match twice. */
export async function addResult(
  params: MatchIds & { sessionId: string },
  body: AddedResult,
): Promise<void> {
  show(await call(api.addResult, { params, body }));
}

export async function exportResults(
  club: { id: string; name: string },
  night?: Pick<NightRecord, 'id' | 'date'>,
): Promise<void> {
  const text = await call(api.exportResults, {
    params: { clubId: club.id },
    query: { sessionId: night?.id },
  });
  // Decoding the answer drops its byte order mark, without which Excel garbles names.
  await saveCsv(
    exportFileName(club.name, { from: night?.date, to: night?.date }),
    text.replace(/^\uFEFF?/, '\uFEFF'),
  );
}

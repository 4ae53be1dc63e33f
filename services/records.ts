import {
  api,
  exportFileName,
  type AddedResult,
  type CasualResultEdit,
  type ClubResultEdit,
  type ExportQuery,
  type MatchRecord,
  type NightRecord,
  type Seat,
} from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi, setApiData } from './client/queries';
import { saveCsv } from './platform/saveCsv';

type MatchIds = { clubId: string; matchId: string };
type NightIds = { clubId: string; sessionId: string };

/** A change shows at once, also while the live feed is down. */
function refetchRecords(): Promise<void> {
  const { getNight, listNights, listMyMatches, listPlayerMatches, getClubStats, getMyStats } = api;
  return refetchApi(
    getNight,
    listNights,
    listMyMatches,
    listPlayerMatches,
    getClubStats,
    getMyStats,
  );
}

function show(record: MatchRecord): MatchRecord {
  setApiData(api.getMatchRecord, { params: { id: record.match.id } }, record);
  void refetchRecords();
  return record;
}

function showNight(night: NightRecord): NightRecord {
  setApiData(api.getNight, { params: { clubId: night.clubId, sessionId: night.id } }, night);
  void refetchRecords();
  return night;
}

export async function reloadRecord(id: string): Promise<MatchRecord> {
  return show(await call(api.getMatchRecord, { params: { id } }));
}

export async function correctResult(params: MatchIds, body: ClubResultEdit): Promise<MatchRecord> {
  return show(await call(api.correctResult, { params, body }));
}

export async function setVoided(params: MatchIds, voided: boolean): Promise<void> {
  show(await call(api.setVoided, { params, body: { voided } }));
}

/** The caller keeps `matchId` across retries, so that a lost reply cannot count a match twice. */
export async function addResult(
  params: MatchIds & NightIds,
  body: AddedResult,
): Promise<MatchRecord> {
  return show(await call(api.addResult, { params, body }));
}

export async function correctCasualMatch(id: string, body: CasualResultEdit): Promise<MatchRecord> {
  return show(await call(api.correctCasualMatch, { params: { id }, body }));
}

export async function markMySeat(id: string, seat: Seat | null): Promise<void> {
  show(await call(api.markMySeat, { params: { id }, body: { seat } }));
}

export async function deleteCasualMatch(id: string): Promise<void> {
  await call(api.deleteCasualMatch, { params: { id } });
  void refetchRecords();
}

export async function decideWaitingMatches(
  clubId: string,
  matchIds: string[],
  accepted: boolean,
): Promise<void> {
  try {
    for (const matchId of matchIds) {
      await call(api.decideWaitingMatch, { params: { clubId, matchId }, body: { accepted } });
    }
  } finally {
    void refetchRecords();
    await refetchApi(api.listWaitingMatches);
  }
}

export async function addPastNight(clubId: string, date: string): Promise<NightRecord> {
  return showNight(await call(api.addPastNight, { params: { clubId }, body: { date } }));
}

export async function changeNightDate(params: NightIds, date: string): Promise<void> {
  showNight(await call(api.changeNightDate, { params, body: { date } }));
}

export async function deleteEmptyNight(params: NightIds): Promise<void> {
  await call(api.deleteEmptyNight, { params });
  void refetchApi(api.listNights);
}

export async function exportResults(
  club: { id: string; name: string },
  query: ExportQuery,
): Promise<void> {
  const text = await call(api.exportResults, { params: { clubId: club.id }, query });
  // Decoding the answer drops its byte order mark, without which Excel garbles names.
  await saveCsv(exportFileName(club.name, query), text.replace(/^\uFEFF?/, '\uFEFF'));
}

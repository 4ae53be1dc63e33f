import { api, type ClubTopic, type Endpoint } from '@club-scoreboard/core';

import { onLive, onResync } from './live';
import { refetchApi, refetchWhere, setApiData } from './queries';

const pathsOf = (...endpoints: Endpoint[]): string[] => endpoints.map(({ path }) => path);

/** Reads that no result can change. Every other read is a record or a statistic. */
const NOT_RECORDS = pathsOf(
  api.getMe,
  api.listMyClubs,
  api.getClub,
  api.listMembers,
  api.listAnnouncements,
  api.getTonight,
);

const TOUCHED_BY: Record<ClubTopic, (path: string) => boolean> = {
  details: (path) => pathsOf(api.getClub, api.listMyClubs).includes(path),
  // Names and memberships show almost everywhere. The tonight panel has messages of its own.
  members: (path) => path !== api.getTonight.path,
  announcements: (path) => path === api.listAnnouncements.path,
  records: (path) => !NOT_RECORDS.includes(path),
};

/** Also refreshes the account's own reads, which span its clubs. */
function refresh(topic: ClubTopic, clubId: string | null): void {
  void refetchWhere((path, ofClub) => (!ofClub || ofClub === clubId) && TOUCHED_BY[topic](path));
}

/** Keeps every read on screen fresh. A point causes no fetch. */
export function refreshQueriesLive(): void {
  // An undo takes a match that has ended out of the records again.
  const ended = new Set<string>();
  onResync(() => void refetchWhere(() => true));
  onLive('club:changed', ({ topic, clubId }) => refresh(topic, clubId));
  onLive('club:tonight', () => void refetchApi(api.listMyClubs));
  onLive('club:tonightChanged', ({ attendanceChanged }) => {
    if (attendanceChanged) void refetchApi(api.listMyClubs);
  });
  onLive('match:changed', ({ clubId }) => clubId ?? refresh('records', null));
  onLive('match:scored', ({ clubId, matchId, score, status }) => {
    if (clubId) return;
    if (status !== 'live' || ended.delete(matchId)) refresh('records', null);
    if (status !== 'live') ended.add(matchId);
    setApiData(api.listLiveCasualMatches, {}, (matches) =>
      matches?.map((match) => (match.id === matchId ? { ...match, score, status } : match)),
    );
  });
}

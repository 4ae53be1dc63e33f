import { api, type ClubTopic, type Endpoint, type Tonight } from '@club-scoreboard/core';

import { inTurn } from '../platform/inTurn';
import { onLive, onResync } from './live';
import { refetchWhere, setApiData } from './queries';

const CASUAL_REFRESH_GAP_MS = 500;

type PathTest = (path: string) => boolean;

function oneOf(...endpoints: Endpoint[]): PathTest {
  return (path) => endpoints.some((endpoint) => endpoint.path === path);
}

/** Reads that no result can change. Every other read is a record or a statistic. */
const isNoRecord = oneOf(
  api.getMe,
  api.listMyClubs,
  api.getClub,
  api.listMembers,
  api.listAnnouncements,
  api.listClubNotices,
  api.listScreens,
  api.getTonight,
);

/** Names show almost everywhere. The tonight panel has messages of its own. */
const showsNames: PathTest = (path) => path !== api.getTonight.path;

const TOUCHED_BY: Record<ClubTopic | 'attendance', PathTest> = {
  details: oneOf(api.getClub, api.listMyClubs, api.listScreens),
  members: showsNames,
  announcements: oneOf(api.listAnnouncements),
  groups: (path) => path.includes('/groups'),
  screens: oneOf(api.listScreens),
  records: (path) => !isNoRecord(path),
  attendance: oneOf(api.listMyClubs, api.listNights, api.getNight, api.listPlayers),
};

/** Also refreshes the account's own reads, which span its clubs. */
function refresh(topic: keyof typeof TOUCHED_BY, clubId: string): void {
  // A newer server may name a topic that this app does not know.
  const isTouched = TOUCHED_BY[topic] ?? showsNames;
  void refetchWhere((path, ofClub) => (!ofClub || ofClub === clubId) && isTouched(path));
}

/** Adding thousands of games to an account brings a message for each. */
const refreshCasualRecords = inTurn(async () => {
  await refetchWhere((path, ofClub) => !ofClub && TOUCHED_BY.records(path));
  await new Promise((resume) => setTimeout(resume, CASUAL_REFRESH_GAP_MS));
});

function attendanceOf({ session, people }: Tonight): string {
  return [session?.id, ...people.map(({ checkedOutAt }) => checkedOutAt ?? 'here')].join();
}

/** Keeps every read on screen fresh. A point causes no fetch. */
export function refreshQueriesLive(): void {
  // An undo takes a match that has ended out of the records again.
  const ended = new Set<string>();
  const attendance = new Map<string, string>();
  onResync(() => {
    attendance.clear();
    void refetchWhere(() => true);
  });
  onLive('club:changed', ({ topic, clubId }) => refresh(topic, clubId));
  onLive('club:tonight', (tonight) => {
    const { clubId } = tonight;
    if (attendance.get(clubId) !== attendanceOf(tonight)) refresh('attendance', clubId);
    attendance.set(clubId, attendanceOf(tonight));
  });
  onLive('club:tonightChanged', ({ clubId, attendanceChanged }) => {
    if (!attendanceChanged) return;
    attendance.delete(clubId);
    refresh('attendance', clubId);
  });
  onLive('match:changed', ({ clubId }) => clubId ?? refreshCasualRecords());
  onLive('match:scored', ({ clubId, matchId, score, status }) => {
    if (clubId) return;
    if (status !== 'live' || ended.delete(matchId)) void refreshCasualRecords();
    if (status !== 'live') ended.add(matchId);
    setApiData(api.listLiveCasualMatches, {}, (matches) =>
      matches?.map((match) => (match.id === matchId ? { ...match, score, status } : match)),
    );
  });
}

import { router, type Href } from 'expo-router';

export function seatingHref(clubId: string, stationId: string, afterMatchId?: string): Href {
  const after = afterMatchId ? `&afterMatchId=${afterMatchId}` : '';
  return `/clubs/${clubId}/seat?stationId=${stationId}${after}`;
}

/** Seating with the next random doubles already drawn. */
export function drawHref(clubId: string, stationId: string, afterMatchId: string): Href {
  return `/clubs/${clubId}/seat?stationId=${stationId}&afterMatchId=${afterMatchId}&draw=doubles`;
}

export function openScoreboard(matchId: string, how: 'navigate' | 'replace' = 'navigate'): void {
  router[how](`/match/${matchId}`);
}

export function returnToClub(): void {
  router.dismissTo('/club');
}

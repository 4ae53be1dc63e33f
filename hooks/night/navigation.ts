import { router, type Href } from 'expo-router';

export function seatingHref(clubId: string, stationId: string, afterMatchId?: string): Href {
  const after = afterMatchId ? `&afterMatchId=${afterMatchId}` : '';
  return `/clubs/${clubId}/seat?stationId=${stationId}${after}`;
}

export function openBoard(matchId: string, how: 'navigate' | 'replace' = 'navigate'): void {
  router[how](`/match/${matchId}`);
}

export function returnToClub(): void {
  router.dismissTo('/club');
}

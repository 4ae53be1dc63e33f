import type { HistoryFilter } from '@club-scoreboard/core';
import { router } from 'expo-router';

export type NightOptions = Pick<HistoryFilter, 'sport' | 'playerId'> & { add?: 'result' };

export function openNight(clubId: string, sessionId: string, options: NightOptions = {}): void {
  router.navigate({ pathname: '/night/[sessionId]', params: { sessionId, clubId, ...options } });
}

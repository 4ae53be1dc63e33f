import { router } from 'expo-router';

import { share } from '@/hooks/shared/share';

export { addRegulars, mergePlayer, savePlayer, setArchived, undoMerge } from '@/services/players';

export function openPlayer(clubId: string, playerId: string): void {
  router.push(`/clubs/${clubId}/players/${playerId}`);
}

export async function shareLeaderboard(text: string): Promise<void> {
  await share('Leaderboard', text);
}

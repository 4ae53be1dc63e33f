import { router } from 'expo-router';

import { shareText } from '@/services/platform/shareText';
import { showToast } from '@/stores/toast';

export { addRegulars, mergePlayer, savePlayer, setArchived, undoMerge } from '@/services/players';

export function openPlayer(clubId: string, playerId: string): void {
  router.push(`/clubs/${clubId}/players/${playerId}`);
}

export async function shareLeaderboard(text: string): Promise<void> {
  if ((await shareText(text)) === 'copied') showToast('Leaderboard copied');
}

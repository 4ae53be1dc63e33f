import { router } from 'expo-router';

export { addRegulars, mergePlayer, savePlayer, setArchived, undoMerge } from '@/services/players';

export function openPlayer(clubId: string, playerId: string): void {
  router.push(`/clubs/${clubId}/players/${playerId}`);
}

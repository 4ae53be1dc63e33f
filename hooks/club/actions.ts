import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { shareText } from '@/services/platform/shareText';
import { accountStore } from '@/stores/account';
import { selectClub } from '@/stores/selectedClub';
import { showFailure, showToast } from '@/stores/toast';

export { deleteAnnouncement, editAnnouncement, postAnnouncement } from '@/services/announcements';
export { changeClub, createClub, joinClub, leaveClub, renewInviteCode } from '@/services/clubs';
export { newId } from '@/services/platform/ids';
export { approveMember, changeRole, removeMember } from '@/services/members';

export function openClub(clubId: string): void {
  selectClub(clubId);
  router.navigate('/club');
}

export async function copyInviteCode(code: string): Promise<void> {
  if (await setStringAsync(code)) showToast('Code copied');
  else showFailure('The code could not be copied. Select it and copy it by hand.');
}

export async function shareInvitation(clubName: string, code: string): Promise<void> {
  const { serverUrl } = accountStore.getState();
  const text = `Join ${clubName} on Club Scoreboard. Sign in at ${serverUrl} and choose "Join with code": ${code}`;
  if ((await shareText(text)) === 'copied') showToast('Invitation copied');
}

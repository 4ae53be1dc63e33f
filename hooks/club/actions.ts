import { isolated, type Club } from '@club-scoreboard/core';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { deleteClub, joinClub } from '@/services/clubs';
import { share } from '@/hooks/shared/share';
import { selectClub } from '@/stores/selectedClub';
import { showFailure, showToast } from '@/stores/toast';

export { deleteAnnouncement, editAnnouncement, postAnnouncement } from '@/services/announcements';
export {
  changeClub,
  createClub,
  dismissClubNotice,
  leaveClub,
  renewInviteCode,
  withdrawRequest,
} from '@/services/clubs';
export { newId } from '@/services/platform/ids';
export { approveMember, changeRole, rejectMember, removeMember } from '@/services/members';

export function openClub(clubId: string): void {
  selectClub(clubId);
  router.navigate('/club');
}

export async function joinWithCode(code: string): Promise<void> {
  const { name, status } = await joinClub(code);
  showToast(status === 'active' ? `You are a member of ${name}` : `Request sent to ${name}`);
}

export async function acceptInvitation(code: string): Promise<void> {
  await joinWithCode(code);
  router.dismissTo('/');
}

export async function deleteClubAndLeave(clubId: string): Promise<void> {
  await deleteClub(clubId);
  router.dismissTo('/');
}

export async function copyInviteCode(code: string): Promise<void> {
  if (await setStringAsync(code)) showToast('Code copied');
  else showFailure('The code could not be copied. Select it and copy it by hand.');
}

export async function shareInvitation({ name, inviteLink, inviteCode }: Club): Promise<void> {
  const text = `Join ${isolated(name)} on Club Scoreboard: ${inviteLink}\nOr choose "Join with code" and enter ${inviteCode}`;
  await share('Invitation', text);
}

import { groupText, type Group } from '@club-scoreboard/core';

import { shareText } from '@/services/platform/shareText';
import { showToast } from '@/stores/toast';

export { addEntrant, deleteGroup, setWithdrawn, startGroup } from '@/services/groups';

export async function shareGroup(group: Group): Promise<void> {
  if ((await shareText(groupText(group))) === 'copied') showToast('Round robin copied');
}

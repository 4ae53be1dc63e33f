import { groupText, type Group } from '@club-scoreboard/core';

import { share } from '@/hooks/shared/share';

export { addEntrant, deleteGroup, setWithdrawn, startGroup } from '@/services/groups';

export async function shareGroup(group: Group): Promise<void> {
  await share('Round robin', groupText(group));
}

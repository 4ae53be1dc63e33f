import { nightSummary, type NightRecord } from '@club-scoreboard/core';

import { share } from '@/hooks/shared/share';

export { newId } from '@/services/platform/ids';
export {
  addPastNight,
  addResult,
  changeNightDate,
  correctResult,
  decideWaitingMatches,
  deleteEmptyNight,
  exportResults,
  setVoided,
} from '@/services/records';

export async function shareNight(night: NightRecord): Promise<void> {
  await share('Summary', nightSummary(night));
}

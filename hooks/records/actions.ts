import { nightSummary, type NightRecord } from '@club-scoreboard/core';

import { shareText } from '@/services/platform/shareText';
import { showToast } from '@/stores/toast';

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
  if ((await shareText(nightSummary(night))) === 'copied') showToast('Summary copied');
}

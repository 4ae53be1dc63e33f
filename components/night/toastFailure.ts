import { messageOf } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

/** For work that has no form to show its failure in. */
export function toastFailure(work: Promise<unknown>): Promise<unknown> {
  return work.catch((error: unknown) => showFailure(messageOf(error)));
}

import { shareText } from '@/services/platform/shareText';
import { showToast } from '@/stores/toast';

/** Opens the share sheet. Where there is none, it copies the text and says "<what> copied". */
export async function share(what: string, text: string): Promise<void> {
  if ((await shareText(text)) === 'copied') showToast(`${what} copied`);
}

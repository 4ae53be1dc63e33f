import { setStringAsync } from 'expo-clipboard';

/** Copies the text where the browser has no share sheet, as on most desktops and on plain HTTP. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    if (await setStringAsync(text)) return 'copied';
    throw new Error('This browser can neither share nor copy it.');
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

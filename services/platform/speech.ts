import { speak, stop } from 'expo-speech';

import { screenReaderIsOn } from './screenReader';

let latestCall = 0;

export function stopSpeaking(): Promise<void> {
  latestCall += 1;
  // A device may have no voice.
  return stop().catch(() => {});
}

/** Cuts off whatever is being said. A screen reader has the same news, and is not talked over. */
export async function say(text: string): Promise<void> {
  const stopped = stopSpeaking();
  const call = latestCall;
  const [screenReader] = await Promise.all([screenReaderIsOn(), stopped]);
  if (!screenReader && call === latestCall) speak(text, { language: 'en' });
}

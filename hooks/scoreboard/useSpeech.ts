import { useEffect } from 'react';
import { z } from 'zod';

import { say, stopSpeaking } from '@/services/platform/speech';
import { definePreference } from '@/stores/preference';

/** Whether the device speaks the score. */
export const callsScore = definePreference('callsScore', z.boolean(), false);

/** Says each new text aloud, and falls silent when the screen is left. */
export function useSpeech(text: string | null): void {
  useEffect(() => {
    if (!text) return;
    say(text).catch(() => {});
    return () => void stopSpeaking();
  }, [text]);
}

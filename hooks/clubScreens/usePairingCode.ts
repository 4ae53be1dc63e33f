import { api } from '@club-scoreboard/core';
import { useEffect, useState } from 'react';

import { call, type ApiError } from '@/services/client/api';

import { becomeScreen } from './actions';

const ASK_EVERY_MS = 2000;

export interface PairingCode {
  code: string | null;
  error: string | null;
}

/** A code for staff to enter, replaced when it expires. Once they have, the device is a screen. */
export function usePairingCode(): PairingCode {
  const [shown, setShown] = useState<PairingCode>({ code: null, error: null });

  useEffect(() => {
    let pairing: { code: string; secret: string } | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    async function ask(): Promise<void> {
      let error: string | null = null;
      try {
        pairing ??= await call(api.startPairing);
        const { signedIn } = await call(api.collectPairing, { body: { secret: pairing.secret } });
        if (signedIn && !stopped) return await becomeScreen(signedIn);
      } catch (failure) {
        const { code, message } = failure as ApiError;
        if (pairing && code === 'not_found') pairing = null;
        else error = message;
      }
      if (stopped) return;
      setShown({ code: pairing?.code ?? null, error });
      timer = setTimeout(ask, ASK_EVERY_MS);
    }

    void ask();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, []);

  return shown;
}

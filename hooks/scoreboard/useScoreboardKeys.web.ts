import { useEffect } from 'react';

import type { ScoreboardKeys } from './useScoreboardKeys';

const KEYS: Record<string, keyof ScoreboardKeys> = {
  ArrowLeft: 'left',
  PageUp: 'left',
  ArrowRight: 'right',
  PageDown: 'right',
  Backspace: 'undo',
};

const WANTS_THE_KEYS = 'input:focus, textarea:focus, [role=dialog], [role=alertdialog]';

export function useScoreboardKeys(keys: ScoreboardKeys): void {
  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      const name = KEYS[event.key];
      const press = name && keys[name];
      if (!press || event.altKey || event.ctrlKey || event.metaKey) return;
      if (document.querySelector(WANTS_THE_KEYS)) return;
      event.preventDefault();
      if (!event.repeat) press();
    };
    window.addEventListener('keydown', onKey, { capture: true });
    return () => window.removeEventListener('keydown', onKey, { capture: true });
  }, [keys]);
}

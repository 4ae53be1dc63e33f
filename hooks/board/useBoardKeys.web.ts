import { useEffect, useEffectEvent } from 'react';

import type { BoardKeys } from './useBoardKeys';

const KEYS: Record<string, keyof BoardKeys> = {
  ArrowLeft: 'left',
  PageUp: 'left',
  ArrowRight: 'right',
  PageDown: 'right',
  Backspace: 'undo',
};

const WANTS_THE_KEYS = 'input:focus, textarea:focus, [role=dialog], [role=alertdialog]';

export function useBoardKeys(keys: BoardKeys): void {
  const onKey = useEffectEvent((event: KeyboardEvent): void => {
    const name = KEYS[event.key];
    const press = name && keys[name];
    if (!press || event.altKey || event.ctrlKey || event.metaKey) return;
    if (document.querySelector(WANTS_THE_KEYS)) return;
    event.preventDefault();
    if (!event.repeat) press();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, { capture: true });
    return () => window.removeEventListener('keydown', listener, { capture: true });
  }, []);
}

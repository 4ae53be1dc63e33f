import { useEffect, type ReactNode } from 'react';

import { endGesture, noteLanding } from './gesture';

function onPointerDown({ clientX, clientY, timeStamp, pointerType }: PointerEvent): void {
  noteLanding({ x: clientX, y: clientY, at: timeStamp, mouse: pointerType === 'mouse' });
}

/** Listens on the window, since controls stop their events from bubbling. */
export function TapWatcher({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    window.addEventListener('pointerdown', onPointerDown, options);
    window.addEventListener('keydown', endGesture, options);
    window.addEventListener('input', endGesture, options);
    return () => listening.abort();
  }, []);
  return children;
}

import { useEffect, type ReactNode } from 'react';

import { endGesture, GAP_MS, noteLanding, reachOf, type Landing } from './gesture';

/** Keeps a second tap from the browser's own controls, such as a field or a date picker. */
function cover(landing: Landing): void {
  const reach = reachOf(landing);
  const patch = document.body.appendChild(document.createElement('div'));
  patch.style.cssText = `position: fixed; z-index: 10000; padding: ${reach}px; border-radius: 50%;
    left: ${landing.x - reach}px; top: ${landing.y - reach}px`;
  patch.dataset.testid = 'tap-guard';
  patch.onmousedown = (event) => event.preventDefault();
  const wait = patch.animate(null, GAP_MS);
  wait.startTime = Math.min(landing.at, performance.now());
  wait.onfinish = () => patch.remove();
}

function onPointerDown({
  clientX: x,
  clientY: y,
  timeStamp,
  pointerType,
  target,
}: PointerEvent): void {
  const landing = { x, y, at: timeStamp, mouse: pointerType === 'mouse' };
  const pressed = (target as Element).closest('[role=button]');
  const coverIfMoved = (): void => {
    if (!pressed?.contains(document.elementFromPoint(x, y))) cover(landing);
  };
  noteLanding(landing, (repeatable) =>
    // After the paint, so that a point's frame does not wait for it.
    repeatable ? requestAnimationFrame(() => setTimeout(coverIfMoved)) : cover(landing),
  );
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

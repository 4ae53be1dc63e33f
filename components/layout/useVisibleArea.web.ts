import { useEffect } from 'react';

function fitToVisibleArea(): void {
  const root = document.getElementById('root');
  if (!root || !visualViewport) return;
  const { height, offsetTop, scale } = visualViewport;
  // A pinch shrinks the visible area too, and must not lay the app out again.
  const covered = scale <= 1 && height < document.documentElement.clientHeight - 1;
  root.style.height = covered ? `${height}px` : '';
  root.style.transform = covered ? `translateY(${offsetTop}px)` : '';
}

/** Safari's keyboard covers the page and does not resize it, which would hide every footer. */
export function useVisibleArea(): void {
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['resize', 'scroll']) {
      visualViewport?.addEventListener(type, fitToVisibleArea, { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);
}

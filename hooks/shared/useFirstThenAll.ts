import { useEffect, useState } from 'react';

/**
 * The start of a long list, and the rest a frame later, so that its screen opens at once. A
 * transition would not do: each score from a busy hall would start it again.
 */
export function useFirstThenAll<Item>(items: readonly Item[], first: number): readonly Item[] {
  const [whole, setWhole] = useState(items.length <= first);
  useEffect(() => {
    if (whole) return;
    const frame = requestAnimationFrame(() => setWhole(true));
    return () => cancelAnimationFrame(frame);
  }, [whole]);
  return whole ? items : items.slice(0, first);
}

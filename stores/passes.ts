import { create } from 'zustand';

const NOBODY: string[] = [];

export const usePassStore = create<Record<string, string[] | undefined>>(() => ({}));

/** The check-ins that were called after a match and let that turn go. */
export function usePassing(afterMatchId = ''): string[] {
  return usePassStore((passes) => passes[afterMatchId] ?? NOBODY);
}

export function passTurn(afterMatchId: string, checkInIds: string[]): void {
  usePassStore.setState((passes) => ({
    [afterMatchId]: [...(passes[afterMatchId] ?? []), ...checkInIds],
  }));
}

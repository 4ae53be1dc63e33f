import { create } from 'zustand';

/**
 * For each match, the length of its log when its Winner Stays countdown was stopped. Coming back to
 * that result does not start it again; a new finish after an Undo does.
 */
export const useStoppedCountdowns = create<Record<string, number>>(() => ({}));

export function stopCountdown(matchId: string, logLength: number): void {
  useStoppedCountdowns.setState({ [matchId]: logLength });
}

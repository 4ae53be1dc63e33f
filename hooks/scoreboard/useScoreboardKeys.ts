export type ScoreboardKeys = Partial<Record<'left' | 'right' | 'undo', () => void>>;

/** Keyboards and clickers work on the web build: React Native reports no key outside a field. */
export function useScoreboardKeys(_keys: ScoreboardKeys): void {}

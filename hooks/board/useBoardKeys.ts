export type BoardKeys = Partial<Record<'left' | 'right' | 'undo', () => void>>;

/** Keyboards and clickers work on the web build: React Native reports no key outside a field. */
export function useBoardKeys(_keys: BoardKeys): void {}

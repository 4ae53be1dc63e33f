/** A browser swaps a late font in by itself. */
export const FONT_PATIENCE_MS: number = 500;

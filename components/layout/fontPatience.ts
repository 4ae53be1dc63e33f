/** The fonts are in the app, and text drawn before them would keep the system's. */
export const FONT_PATIENCE_MS: number = 5000;

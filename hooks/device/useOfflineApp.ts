/** A phone app has all its files with it. The web twin keeps them in the browser. */
export function useOfflineApp(): void {}

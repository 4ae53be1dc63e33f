/** A phone app has all its files with it. The web twin keeps them in the browser. */
export function useOfflineApp(): void {}

/** A phone app is updated by its store. */
export async function updateApp(): Promise<void> {}

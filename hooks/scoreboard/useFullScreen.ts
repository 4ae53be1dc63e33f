export interface FullScreen {
  available: boolean;
  on: boolean;
  toggle: () => void;
}

const NOT_NEEDED: FullScreen = { available: false, on: false, toggle: () => {} };

/** A phone app has the whole screen already. */
export function useFullScreen(): FullScreen {
  return NOT_NEEDED;
}

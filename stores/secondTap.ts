const DOUBLE_TAP_MS = 1000;

let tappedAt = -Infinity;

/** For a control that opens a board from where a half will be: a double tap must not score. */
export function expectSecondTap(): void {
  tappedAt = performance.now();
}

export function isSecondTapExpected(): boolean {
  return performance.now() - tappedAt < DOUBLE_TAP_MS;
}

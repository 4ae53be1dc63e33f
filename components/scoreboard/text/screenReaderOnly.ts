/** Out of sight, but not of a screen reader's reach, as `opacity: 0` would be on iOS. */
export const SCREEN_READER_ONLY = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  fontSize: 1,
} as const;

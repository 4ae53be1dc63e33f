/** For an update, where `undefined` leaves the column as it is. */
export function toFlag(value: boolean | undefined): 0 | 1 | undefined {
  if (value === undefined) return undefined;
  return value ? 1 : 0;
}

import { stationState, type StationState, type TonightStation } from '@club-scoreboard/core';

import { useServerNow } from './useServerNow';

/** Follows the clock while a finished match holds the station, since no message ends a hold. */
export function useStationState(station: TonightStation | undefined): StationState | null {
  const now = useServerNow(station?.heldUntil ? 1000 : null);
  return station ? stationState(station, now) : null;
}

import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';
import { useMatch } from '@/hooks/device/useMatch';
import type { ScreenPlace } from '@/stores/clubScreen';
import { useTonight } from '@/stores/tonight';

/** The match that a station's screen should show: the one that it scores, or else its station's. */
export function useStationMatchId({ clubId, stationId }: ScreenPlace): string | undefined {
  const [ownId] = useDeviceMatchIds('unfinished');
  const seatedId = useTonight(({ feeds }) => {
    const { tonight, heardAt } = feeds[clubId] ?? {};
    const station = tonight?.stations.find(({ id }) => id === stationId);
    // An old panel's match may have ended long ago.
    return heardAt || station?.heldUntil ? undefined : (station?.matchId ?? undefined);
  });
  // This device knows of a finish before the panel does.
  const ended = useMatch(seatedId ?? '', ({ status }) => status !== 'live');
  return ownId ?? (ended ? undefined : seatedId);
}

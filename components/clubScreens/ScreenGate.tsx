import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { WallScreen } from '@/components/wall/WallScreen';
import { useStationMatchId } from '@/hooks/clubScreens/useStationMatchId';
import { useMatch } from '@/hooks/device/useMatch';
import { useCountdown } from '@/hooks/night/useCountdown';
import { useInForeground } from '@/hooks/night/useInForeground';
import { useNight } from '@/hooks/night/useNight';
import { useAccount } from '@/stores/account';
import { useClubScreen, type ScreenPlace } from '@/stores/clubScreen';

import { RemovedScreen } from './RemovedScreen';
import { StationScreen } from './StationScreen';

const LINGER_SECONDS = 30;
const MAKE_WAY_SECONDS = 3;

/** Leaves a match that is no longer in play at the station, once nothing has happened for a while. */
function ReturnToStation({ place, matchId }: { place: ScreenPlace; matchId: string }): null {
  // Keeps the panel live, which says what is on the station.
  useNight(place.clubId);
  const currentId = useStationMatchId(place);
  const due = useInForeground() && currentId !== matchId;
  const events = useMatch(due ? matchId : '', (match) => match.events.length);
  useCountdown(currentId ? MAKE_WAY_SECONDS : LINGER_SECONDS, due ? String(events) : null, () =>
    router.dismissTo('/'),
  );
  return null;
}

interface ScreenGateProps {
  route: { name: string; params?: object };
  children: ReactNode;
}

/** On a club screen every page but a match's is the screen's own, so it cannot be led away. */
export function ScreenGate({ route, children }: ScreenGateProps): ReactElement {
  const place = useClubScreen();
  const removed = useAccount((account) => account.status === 'expired');
  if (!place) return <>{children}</>;
  if (removed) return <RemovedScreen />;
  if (!place.stationId) return <WallScreen clubId={place.clubId} />;
  const { matchId = '', afterMatchId }: Partial<Record<string, string>> = { ...route.params };
  if (!route.name.startsWith('match/'))
    return <StationScreen place={place} afterMatchId={afterMatchId} />;
  return (
    <>
      {children}
      <ReturnToStation place={place} matchId={matchId} />
    </>
  );
}

import type { ReactElement } from 'react';

import { TonightScreen, NoClubScreen } from '@/components/night/TonightScreen';
import { useCurrentClubId } from '@/hooks/club/useClubs';

export default function ClubTab(): ReactElement {
  const clubId = useCurrentClubId();
  return clubId ? <TonightScreen key={clubId} clubId={clubId} /> : <NoClubScreen />;
}

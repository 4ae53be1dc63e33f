import type { ReactElement } from 'react';

import { ClubScreen, NoClubScreen } from '@/components/night/ClubScreen';
import { useCurrentClubId } from '@/hooks/useClubs';

export default function ClubTab(): ReactElement {
  const clubId = useCurrentClubId();
  return clubId ? <ClubScreen key={clubId} clubId={clubId} /> : <NoClubScreen />;
}

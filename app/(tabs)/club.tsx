import type { ReactElement } from 'react';

import { ClubScreen, NoClubScreen } from '@/components/night/ClubScreen';
import { useSelectedClubId } from '@/stores/selectedClub';

export default function ClubTab(): ReactElement {
  const clubId = useSelectedClubId();
  return clubId ? <ClubScreen key={clubId} clubId={clubId} /> : <NoClubScreen />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InvitationScreen } from '@/components/club/InvitationScreen';

export default function JoinRoute(): ReactElement {
  const { code = '', server } = useLocalSearchParams<{ code?: string; server?: string }>();
  return <InvitationScreen code={code} server={server} />;
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function HomeTab(): ReactElement {
  return (
    <Screen title="Home" action={{ label: 'Casual game', onPress: () => router.push('/casual') }} />
  );
}

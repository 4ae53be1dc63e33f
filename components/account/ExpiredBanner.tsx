import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/shared';
import { useAccount } from '@/stores/account';

export function ExpiredBanner(): ReactElement | null {
  const expired = useAccount((account) => account.status === 'expired');
  if (!expired) return null;
  return (
    <Banner
      tone="warning"
      text="Your sign-in has ended. Scoring still works, and syncs when you sign in again."
      action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
    />
  );
}

import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { LinkScreen } from '@/components/account/LinkScreen';
import { SignInScreen } from '@/components/account/SignInScreen';
import { useAccount } from '@/stores/account';

export default function SignInRoute(): ReactElement | null {
  const { linkToken, invitation } = useLocalSearchParams<{
    linkToken?: string;
    invitation?: string;
  }>();
  const signedIn = useAccount((account) => account.status === 'signedIn');

  useFocusEffect(
    useCallback(() => {
      if (signedIn && !linkToken) router.dismissTo('/');
    }, [signedIn, linkToken]),
  );

  if (linkToken) return <LinkScreen linkToken={linkToken} invitation={invitation} />;
  return signedIn ? null : <SignInScreen />;
}

import type { ReactElement, ReactNode } from 'react';

import { useAccount } from '@/stores/account';

import { NameScreen } from './NameScreen';
import { SignInScreen } from './SignInScreen';

/** Asks for sign-in, then a name, in place: a link to a club still leads there afterwards. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement {
  const displayName = useAccount((account) => account.user?.displayName);
  if (displayName === undefined) return <SignInScreen />;
  if (displayName === '') return <NameScreen />;
  return <>{children}</>;
}

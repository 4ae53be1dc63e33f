import { useEffect, useState } from 'react';

import { useAccount } from '@/stores/account';
import { device } from '@/stores/device';
import { answerSignedOutGames, signedOutGamesToOffer } from '@/stores/matches';

/** The games played signed out that this device has not yet offered to an account. */
export function useSignedOutGames(): { count: number; answer: (add: boolean) => Promise<void> } {
  const userId = useAccount((account) => account.user?.id);
  const [count, setCount] = useState(0);

  useEffect(() => {
    void device.loadMatches().then(() => setCount(signedOutGamesToOffer()));
  }, [userId]);

  const answer = async (add: boolean): Promise<void> => {
    await answerSignedOutGames(add);
    const left = signedOutGamesToOffer();
    setCount(left);
    if (left > 0)
      throw new Error('This device could not save that. Free some space and try again.');
  };
  return { count, answer };
}

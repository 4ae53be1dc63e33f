import { SIGN_IN_CODE_MINUTES } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/layout';
import { setSentCode, useSentCode, type SentCode } from '@/stores/sentCode';

import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

/** `invitation` is the code of the club whose link led here. */
export function SignInSteps({ invitation }: { invitation?: string }): ReactElement {
  const sent = useSentCode();
  const [openedAt] = useState(Date.now);
  const [toCorrect, setToCorrect] = useState<SentCode['address']>();
  const correct = (): void => {
    setToCorrect(sent?.address);
    setSentCode(null);
  };
  return (
    <Card>
      {sent && openedAt - sent.at < SIGN_IN_CODE_MINUTES * 60_000 ? (
        <CodeStep sent={{ ...sent, invitation: invitation ?? sent.invitation }} onBack={correct} />
      ) : (
        <AddressStep last={toCorrect} invitation={invitation} />
      )}
    </Card>
  );
}

import type { MyClub } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/shared';
import { Button } from '@/components/ui';
import { withdrawRequest } from '@/hooks/club/actions';

export function WithdrawButton({ club }: { club: MyClub }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="text" label="Withdraw" needsConnection onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        needsConnection
        title={`Withdraw your request to join ${club.name}?`}
        message="To ask again you need its code."
        confirmLabel="Withdraw request"
        onConfirm={() => withdrawRequest(club.id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

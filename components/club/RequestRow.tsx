import { withLikeName, type Member } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Row } from '@/components/layout';
import { AttachChoice } from '@/components/players/AttachChoice';
import { ConfirmDialog, dayAndTime } from '@/components/shared';
import { Button, IconButton } from '@/components/ui';
import { approveMember } from '@/hooks/club/actions';
import { usePlayers } from '@/hooks/players/usePlayers';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

interface RequestRowProps {
  clubId: string;
  member: Member;
  onReject: () => void;
}

/** Approving takes one tap, unless a player without an account has a like name. */
export function RequestRow({
  clubId,
  member: { userId, name, joinedAt },
  onReject,
}: RequestRowProps): ReactElement {
  const withoutAccount = usePlayers(clubId).data?.filter((player) => !player.userId) ?? [];
  const [asking, setAsking] = useState(false);
  const [playerId, setPlayerId] = useState<string | null>(null);
  const ask = (): void => {
    setPlayerId(null);
    setAsking(true);
  };
  const approve = useTask(() => approveMember(clubId, userId), showFailure);
  return (
    <>
      <Row
        title={name}
        subtitle={`Asked ${dayAndTime(joinedAt)}`}
        onPress={withoutAccount.length > 0 ? ask : undefined}
        actions={
          <>
            <IconButton icon="close" label={`Reject ${name}`} onPress={onReject} />
            <Button
              label="Approve"
              aria-label={`Approve ${name}`}
              needsConnection
              busy={approve.busy}
              onPress={withLikeName(name, withoutAccount).length > 0 ? ask : approve.run}
            />
          </>
        }
      />
      <ConfirmDialog
        open={asking}
        needsConnection
        title={`Approve ${name}?`}
        confirmLabel="Approve"
        onConfirm={() => approveMember(clubId, userId, playerId ?? undefined)}
        onClose={() => setAsking(false)}
      >
        <AttachChoice clubId={clubId} name={name} value={playerId} onChange={setPlayerId} />
      </ConfirmDialog>
    </>
  );
}

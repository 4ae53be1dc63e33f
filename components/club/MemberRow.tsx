import type { Member } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { Avatar, dateAndTime, dayAndTime, fullDate, Pill } from '@/components/shared';
import { Button, IconButton } from '@/components/ui';
import { approveMember } from '@/hooks/club/actions';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { ROLE_LABELS } from './labels';

interface RequestRowProps {
  clubId: string;
  member: Member;
  onReject: () => void;
}

export function RequestRow({
  clubId,
  member: { userId, name, joinedAt },
  onReject,
}: RequestRowProps): ReactElement {
  const approve = useTask(() => approveMember(clubId, userId), showFailure);
  return (
    <Row
      title={name}
      subtitle={`Asked ${dayAndTime(joinedAt)}`}
      actions={
        <>
          <IconButton icon="close" label={`Reject ${name}`} onPress={onReject} />
          <Button
            label="Approve"
            aria-label={`Approve ${name}`}
            busy={approve.busy}
            onPress={approve.run}
          />
        </>
      }
    />
  );
}

interface MemberRowProps {
  member: Member;
  isMe: boolean;
  /** The time of joining then tells the two apart. */
  hasNamesake: boolean;
  onManage?: () => void;
}

export function MemberRow({
  member: { name, avatarUrl, role, joinedAt },
  isMe,
  hasNamesake,
  onManage,
}: MemberRowProps): ReactElement {
  return (
    <Row
      leading={<Avatar name={name} url={avatarUrl} />}
      title={isMe ? `${name} (you)` : name}
      subtitle={`Joined ${hasNamesake ? dateAndTime(joinedAt) : fullDate(joinedAt)}`}
      trailing={role !== 'member' && <Pill tone="live" label={ROLE_LABELS[role]} />}
      actions={
        onManage && <IconButton icon="more-vert" label={`Manage ${name}`} onPress={onManage} />
      }
    />
  );
}

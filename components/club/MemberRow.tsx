import type { Member } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { Avatar, fullDate, Pill } from '@/components/shared';
import { IconButton } from '@/components/ui';

import { ROLE_LABELS } from './labels';

interface MemberRowProps {
  member: Member;
  isMe: boolean;
  onPress: () => void;
  onManage?: () => void;
}

export function MemberRow({
  member: { name, avatarUrl, role, joinedAt },
  isMe,
  onPress,
  onManage,
}: MemberRowProps): ReactElement {
  return (
    <Row
      leading={<Avatar name={name} url={avatarUrl} />}
      title={isMe ? `${name} (you)` : name}
      subtitle={`Joined ${fullDate(joinedAt)}`}
      onPress={onPress}
      trailing={role !== 'member' && <Pill tone="live" label={ROLE_LABELS[role]} />}
      actions={
        onManage && <IconButton icon="more-vert" label={`Manage ${name}`} onPress={onManage} />
      }
    />
  );
}

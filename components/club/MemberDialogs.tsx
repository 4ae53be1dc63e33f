import type { Club, Member, Role } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog, Menu, type MenuItem } from '@/components/shared';
import type { IconName } from '@/components/ui';
import { changeRole, rejectMember, removeMember } from '@/hooks/club/actions';

const ROLES: { role: Role; label: string; icon: IconName; hint: string }[] = [
  {
    role: 'owner',
    label: 'Make owner',
    icon: 'workspace-premium',
    hint: 'Staff who can also make and remove owners.',
  },
  {
    role: 'staff',
    label: 'Make staff',
    icon: 'badge',
    hint: 'Runs the nights, members and settings.',
  },
  { role: 'member', label: 'Make member', icon: 'person', hint: 'Checks in, plays and scores.' },
];

interface MemberDialogsProps {
  club: Club;
  member: Member;
  isMe: boolean;
  onClose: () => void;
}

/** What staff can do about one member or request, each after a question. */
export function MemberDialogs({ club, member, isMe, onClose }: MemberDialogsProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'closed' | 'remove' | (typeof ROLES)[number]>('menu');
  const { userId, name } = member;
  const confirm = { open: true, needsConnection: true, onClose };

  if (member.status === 'pending') {
    return (
      <ConfirmDialog
        {...confirm}
        danger
        title={`Reject ${name}?`}
        message="They can ask again with the code."
        confirmLabel="Reject"
        onConfirm={() => rejectMember(club.id, userId)}
      />
    );
  }
  if (step === 'remove') {
    return (
      <ConfirmDialog
        {...confirm}
        danger
        title={`Remove ${name}?`}
        message="They lose access at once, and need approval to return. Their matches stay in the record."
        confirmLabel="Remove"
        onConfirm={() => removeMember(club.id, userId)}
      />
    );
  }
  if (typeof step === 'object') {
    return (
      <ConfirmDialog
        {...confirm}
        title={`Change the role of ${name}?`}
        message={step.hint}
        confirmLabel={step.label}
        onConfirm={() => changeRole(club.id, userId, step.role)}
      />
    );
  }
  const roles = ROLES.filter(
    ({ role }) => role !== member.role && (role !== 'owner' || club.myRole === 'owner'),
  );
  const items: (MenuItem | false)[] = [
    ...roles.map((choice) => ({
      ...choice,
      needsConnection: true,
      onPress: () => setStep(choice),
    })),
    !isMe && {
      label: 'Remove from club',
      icon: 'person-remove',
      danger: true,
      needsConnection: true,
      onPress: () => setStep('remove'),
    },
  ];
  return (
    <Menu open={step === 'menu'} title={name} items={items} onClose={() => setStep('closed')} />
  );
}

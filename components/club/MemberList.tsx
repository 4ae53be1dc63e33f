import { isStaff, type Club, type Member } from '@club-scoreboard/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { Card, RowGap, Section } from '@/components/layout';
import { ConfirmDialog } from '@/components/shared';
import { renewInviteCode } from '@/hooks/club/actions';
import { openPlayer } from '@/hooks/players/actions';
import { useAccount } from '@/stores/account';

import { Invitation } from './Invitation';
import { MemberDialogs } from './MemberDialogs';
import { MemberRow } from './MemberRow';
import { RequestRow } from './RequestRow';

function InvitationSection({ club }: { club: Club }): ReactElement {
  const [renewing, setRenewing] = useState(false);
  return (
    <Section
      title="Invitation code"
      action={{ label: 'New code', needsConnection: true, onPress: () => setRenewing(true) }}
    >
      <Card>
        <Invitation club={club} />
      </Card>
      <ConfirmDialog
        open={renewing}
        title="Replace the code?"
        message="The old code stops working. Members and waiting requests stay."
        confirmLabel="Replace"
        needsConnection
        onConfirm={() => renewInviteCode(club.id)}
        onClose={() => setRenewing(false)}
      />
    </Section>
  );
}

/** A heading, or a person. */
type Item = string | Member;

function itemsOf(members: readonly Member[]): Item[] {
  const under = (heading: string, status: Member['status']): Item[] => {
    const people = members.filter((member) => member.status === status);
    return people.length > 0 ? [`${heading} · ${people.length}`, ...people] : [];
  };
  return [...under('Requests', 'pending'), ...under('Members', 'active')];
}

export function MemberList({
  club,
  members,
}: {
  club: Club;
  members: readonly Member[];
}): ReactElement {
  const myId = useAccount((account) => account.user?.id);
  // A new key for each opening, so that the dialogs start from their menu.
  const [chosen, setChosen] = useState<{ member: Member; key: number } | null>(null);

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (typeof item === 'string') return <Section title={item} />;
    const choose = (): void => setChosen((last) => ({ member: item, key: (last?.key ?? 0) + 1 }));
    if (item.status === 'pending')
      return <RequestRow key={item.userId} clubId={club.id} member={item} onReject={choose} />;
    const mayManage = item.role === 'owner' ? club.myRole === 'owner' : isStaff(club.myRole);
    return (
      <MemberRow
        member={item}
        isMe={item.userId === myId}
        onPress={() => openPlayer(club.id, item.userId)}
        onManage={mayManage ? choose : undefined}
      />
    );
  };

  return (
    <>
      <FlashList
        data={itemsOf(members)}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.userId)}
        getItemType={(item) => (typeof item === 'string' ? 'heading' : item.status)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={club.inviteCode ? <InvitationSection club={club} /> : null}
        ItemSeparatorComponent={RowGap}
        ListFooterComponent={RowGap}
      />
      {chosen && (
        <MemberDialogs
          key={chosen.key}
          club={club}
          member={chosen.member}
          isMe={chosen.member.userId === myId}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

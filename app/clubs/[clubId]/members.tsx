import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberList } from '@/components/club/MemberList';
import { Screen } from '@/components/layout';
import { QueryState } from '@/components/shared';
import { useClub, useMembers } from '@/hooks/club/useClubs';

export default function MembersRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const club = useClub(clubId);
  const members = useMembers(clubId);
  return (
    <Screen
      title={club.data?.inviteCode ? 'Members and requests' : 'Members'}
      subtitle={club.data?.name}
      back="/club"
      scroll={false}
    >
      <QueryState query={club}>
        {(details) => (
          <QueryState query={members}>
            {(list) => <MemberList club={details} members={list} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

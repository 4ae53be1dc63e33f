import { isStaff } from '@club-scoreboard/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SettingsScreen } from '@/components/club/SettingsScreen';
import { Screen } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/shared';
import { useClub } from '@/hooks/club/useClubs';

export default function SettingsRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const club = useClub(clubId);
  if (club.data && isStaff(club.data.myRole)) return <SettingsScreen club={club.data} />;
  return (
    <Screen title="Club settings" back="/club">
      <QueryState query={club}>
        {() => (
          <EmptyState
            icon="lock-outline"
            title="For staff only"
            message="Ask the club's staff to change a setting."
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { groupProgress, type Fixture, type Group } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Heading, IconButton, Text } from '@/components/ui';
import { useIsStaff } from '@/hooks/club/useClubs';
import { shareGroup } from '@/hooks/groups/actions';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { FixtureResultDialog } from './FixtureResultDialog';
import { GroupGrid, type Pairing } from './GroupGrid';
import { GroupMenu } from './GroupMenu';

interface GroupSectionProps {
  clubId: string;
  group: Group;
}

export default function GroupSection({ clubId, group }: GroupSectionProps): ReactElement {
  const staff = useIsStaff(clubId);
  const [typing, setTyping] = useState<Pairing | null>(null);
  const share = useTask(() => shareGroup(group), showFailure);

  const actionOf = ({ result }: Fixture, pairing: Pairing): (() => void) | undefined => {
    if (result?.matchId) return () => router.navigate(`/record/${result.matchId}`);
    return staff ? () => setTyping(pairing) : undefined;
  };

  return (
    <View testID={`group-${group.name}`} className="gap-2 pt-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Heading>{group.name}</Heading>
          <Text variant="caption">{groupProgress(group)}</Text>
        </View>
        <IconButton icon="share" label={`Share ${group.name}`} onPress={share.run} />
        {staff && <GroupMenu clubId={clubId} group={group} />}
      </View>
      <GroupGrid clubId={clubId} group={group} actionOf={actionOf} />
      {typing && (
        <FixtureResultDialog
          clubId={clubId}
          group={group}
          pairing={typing}
          onClose={() => setTyping(null)}
        />
      )}
    </View>
  );
}

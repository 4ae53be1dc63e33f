import { queueFor, type QueueEntry, type Sport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { teamName } from '@/components/night/wording';
import { ConfirmDialog } from '@/components/shared';
import { Heading, IconButton, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Night } from '@/hooks/night/useNight';
import { leaveQueue } from '@/stores/nightActions';

export function StationQueue({ night, sport }: { night: Night; sport: Sport }): ReactElement {
  const [leaving, setLeaving] = useState<QueueEntry>();
  const entries = queueFor(night, sport);
  const nameOf = ({ checkInIds }: QueueEntry): string => teamName(night.people, checkInIds);
  return (
    <Card testID="screen-queue" className="gap-1">
      <Heading>Up Next</Heading>
      {entries.map((entry, index) => (
        <View key={entry.id} className="flex-row items-center gap-3">
          <Text className="font-digits text-xl text-muted">{index + 1}</Text>
          <Text variant="strong" className="min-w-0 flex-1 text-xl">
            {nameOf(entry)}
          </Text>
          <IconButton
            icon="close"
            label={`Take ${nameOf(entry)} out of Up Next`}
            color={colors.muted}
            className="-mr-3"
            onPress={() => setLeaving(entry)}
          />
        </View>
      ))}
      {entries.length === 0 && <Text className="text-muted">Nobody waiting</Text>}
      {leaving && (
        <ConfirmDialog
          open
          needsConnection
          title={`Take ${nameOf(leaving)} out of Up Next?`}
          confirmLabel="Take out"
          onConfirm={() => leaveQueue(night.club.id, leaving.id)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Card>
  );
}

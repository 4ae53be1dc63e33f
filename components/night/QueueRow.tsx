import type { QueueEntry } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Row } from '@/components/layout';
import { Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Night } from '@/hooks/night/useNight';
import { useServerNow } from '@/hooks/night/useServerNow';

import { teamName, waitingTime, whereabouts } from './wording';

const REFRESH_MS = 15_000;

interface QueueRowProps {
  night: Night;
  entry: QueueEntry;
  place: number;
  onPress?: () => void;
}

export function QueueRow({ night, entry, place, onPress }: QueueRowProps): ReactElement {
  const now = useServerNow(REFRESH_MS);
  const busy = night.people.find(
    (person) => person.matchId !== null && entry.checkInIds.includes(person.checkInId),
  );
  return (
    <Row
      testID="queue-entry"
      leading={<Text variant="score">{place}</Text>}
      title={teamName(night.people, entry.checkInIds)}
      subtitle={busy && `Busy: ${whereabouts(busy, night.stations)}`}
      trailing={<Text variant="caption">{waitingTime(entry.joinedAt, now)}</Text>}
      onPress={onPress}
      actions={
        night.staff && (
          <Sortable.Handle>
            <View testID="drag-handle" className="h-12 w-12 items-center justify-center">
              <Icon name="drag-handle" color={colors.muted} />
            </View>
          </Sortable.Handle>
        )
      }
    />
  );
}

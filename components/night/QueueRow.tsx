import type { QueueEntry } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { Text } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { useServerNow } from '@/hooks/night/useServerNow';

import { teamName, waitingTime, whereabouts } from './wording';

const REFRESH_MS = 15_000;

interface QueueRowProps {
  night: Night;
  entry: QueueEntry;
  place: number;
  /** What staff drag it by. */
  handle?: ReactElement;
  onPress?: () => void;
}

export function QueueRow({ night, entry, place, handle, onPress }: QueueRowProps): ReactElement {
  const now = useServerNow(REFRESH_MS);
  const busy = night.people.find(
    (person) => person.matchId !== null && entry.checkInIds.includes(person.checkInId),
  );
  const mine = entry.checkInIds.some((id) => id === night.me?.checkInId);
  return (
    <Row
      whole
      testID="queue-entry"
      leading={<Text variant="score">{place}</Text>}
      title={teamName(night.people, entry.checkInIds)}
      subtitle={
        busy ? `Busy: ${whereabouts(busy, night.stations)}` : mine ? 'Your place' : undefined
      }
      trailing={<Text variant="caption">{waitingTime(entry.joinedAt, now)}</Text>}
      onPress={onPress}
      actions={handle}
    />
  );
}

import {
  checkInIdsOf,
  freePeople,
  queuedIds,
  seatsFor,
  sideOf,
  turnsTonight,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckInButtons } from '@/components/checkIn/CheckIn';
import { Section } from '@/components/layout';
import { teamName, turnsLine } from '@/components/night/wording';
import { SIDE_COLORS } from '@/components/setup';
import { PeopleChips } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/night/useServerNow';

import type { DraftProps } from './Seats';

/** Says why "From Up Next" cannot be used, or else how many wait. */
function queueNote({ night, draft }: DraftProps): string {
  const waiting = queuedIds(night, draft.setup.sport);
  if (waiting.length === 0) return 'Nobody is in Up Next.';
  if (!draft.nextSeat) return 'Every seat is taken.';
  if (draft.fromQueue.length > 0) return `${waiting.length} in Up Next.`;
  return freePeople(night).some(({ checkInId }) => waiting.includes(checkInId))
    ? 'No team in Up Next fits the empty seats.'
    : 'Everyone in Up Next is playing.';
}

export function QuickFills({ night, draft }: DraftProps): ReactElement {
  const called = teamName(night.people, checkInIdsOf(draft.fromQueue));
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label="From Up Next"
          aria-label={called ? `From Up Next: ${called}` : undefined}
          className="shrink grow px-2"
          disabled={!called}
          onPress={draft.takeFromQueue}
        />
        <Button
          variant="outline"
          label="Random doubles"
          className="shrink grow px-2"
          disabled={!draft.draw}
          onPress={() => draft.draw?.()}
        />
      </View>
      <Text variant="caption">{queueNote({ night, draft })}</Text>
      {!draft.draw && <Text variant="caption">Random doubles needs four free people.</Text>}
    </View>
  );
}

export function FreePeople({ night, draft }: DraftProps): ReactElement {
  const now = useServerNow(null);
  const turns = turnsTonight(night);
  const free = freePeople(night).map(({ checkInId, name }) => {
    const own = turns.get(checkInId);
    return { id: checkInId, name, detail: own && turnsLine(own, now) };
  });
  const tooFew = free.length < seatsFor(draft.setup.teamSize).length;
  const colorOf = (id: string): string | undefined => {
    const seat = draft.players.find((player) => player.checkInId === id)?.seat;
    return seat && SIDE_COLORS[sideOf(seat)];
  };
  return (
    <Section title="Free to play">
      <PeopleChips
        candidates={free}
        picked={checkInIdsOf(draft.players)}
        colorOf={colorOf}
        onToggle={draft.togglePerson}
      />
      {tooFew && (
        <Text variant="caption">
          Too few people are free. Wait for a match to end, or for more to check in.
        </Text>
      )}
      {night.staff && <CheckInButtons night={night} />}
    </Section>
  );
}

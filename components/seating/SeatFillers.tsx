import { freePeople, seatsFor, sideOf } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout';
import { AddPeople } from '@/components/night/AddPeople';
import { teamName } from '@/components/night/wording';
import { SIDE_COLORS } from '@/components/setup';
import { PeopleChips } from '@/components/shared';
import { Button, Text } from '@/components/ui';

import type { DraftProps } from './Seats';

export function QuickFills({ night, draft }: DraftProps): ReactElement {
  const waiting = teamName(
    night.people,
    draft.fromQueue.map((player) => player.checkInId),
  );
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label="From Up Next"
        aria-label={waiting ? `From Up Next: ${waiting}` : undefined}
        className="shrink grow px-2"
        disabled={!waiting}
        onPress={draft.takeFromQueue}
      />
      <Button
        variant="outline"
        label="Random doubles"
        className="shrink grow px-2"
        disabled={!draft.shuffle}
        onPress={() => draft.shuffle?.()}
      />
    </View>
  );
}

export function FreePeople({ night, draft }: DraftProps): ReactElement {
  const free = freePeople(night).map(({ checkInId, name }) => ({ id: checkInId, name }));
  const tooFew = free.length < seatsFor(draft.setup.teamSize).length;
  const colorOf = (id: string): string | undefined => {
    const seat = draft.players.find((player) => player.checkInId === id)?.seat;
    return seat && SIDE_COLORS[sideOf(seat)];
  };
  return (
    <Section title="Free to play">
      <PeopleChips
        candidates={free}
        picked={draft.players.map((player) => player.checkInId)}
        colorOf={colorOf}
        onToggle={draft.togglePerson}
      />
      {tooFew && (
        <Text variant="caption">
          Too few people are free. Wait for a match to end, or for more to check in.
        </Text>
      )}
      {night.staff && <AddPeople night={night} />}
    </Section>
  );
}

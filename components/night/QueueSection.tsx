import { queueFor, SPORT_LABELS, type QueueEntry, type Sport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Menu, type MenuItem } from '@/components/shared';
import { DragList } from '@/components/shared/drag/DragList';
import { Text } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { leaveQueue, moveInQueue } from '@/stores/nightActions';

import { JoinQueueDialog } from './JoinQueueDialog';
import { QueueRow } from './QueueRow';
import { toastFailure } from './toastFailure';
import { teamName } from './wording';

function entryActions(night: Night, entries: QueueEntry[], entry: QueueEntry): MenuItem[] {
  const clubId = night.club.id;
  const place = entries.indexOf(entry);
  const moves = [
    { label: 'Move to the top', icon: 'vertical-align-top', to: 0, possible: place > 1 },
    { label: 'Move up', icon: 'arrow-upward', to: place - 1, possible: place > 0 },
    {
      label: 'Move down',
      icon: 'arrow-downward',
      to: place + 1,
      possible: entry !== entries.at(-1),
    },
  ] as const;
  return [
    ...moves
      .filter(({ possible }) => possible && night.staff)
      .map(({ label, icon, to }) => ({
        label,
        icon,
        needsConnection: true,
        onPress: () => toastFailure(moveInQueue(clubId, entry.id, to)),
      })),
    {
      label: night.staff ? 'Remove from Up Next' : 'Leave Up Next',
      icon: 'playlist-remove',
      danger: true,
      needsConnection: true,
      onPress: () => toastFailure(leaveQueue(clubId, entry.id)),
    },
  ];
}

export function QueueSection({ night, sport }: { night: Night; sport: Sport }): ReactElement {
  const [joining, setJoining] = useState(false);
  const [menuId, setMenuId] = useState<string | null>(null);
  const [refusedDrags, setRefusedDrags] = useState(0);
  const entries = queueFor(night, sport);
  const mine = entries.find((entry) => entry.checkInIds.some((id) => id === night.me?.checkInId));
  const menuEntry = entries.find((entry) => entry.id === menuId);
  const sportName = SPORT_LABELS[sport].toLowerCase();
  const verb = night.staff ? 'Add' : 'Join';
  const mayJoin = night.staff || (night.mayPlay && !mine);

  const row = (entry: QueueEntry, index: number, handle?: ReactElement): ReactElement => (
    <QueueRow
      key={entry.id}
      night={night}
      entry={entry}
      place={index + 1}
      handle={handle}
      onPress={night.staff || entry === mine ? () => setMenuId(entry.id) : undefined}
    />
  );

  const drop = (entryId: string, toIndex: number): void => {
    const move = moveInQueue(night.club.id, entryId, toIndex);
    // The list keeps the order that it was dragged into until it is made anew.
    move.catch(() => setRefusedDrags((count) => count + 1));
    void toastFailure(move);
  };

  return (
    <Section
      testID={`queue-${sport}`}
      title={`Up Next · ${sportName}`}
      action={
        mayJoin
          ? {
              label: verb,
              'aria-label': `${verb}: ${sportName} queue`,
              onPress: () => setJoining(true),
            }
          : undefined
      }
    >
      {entries.length === 0 && <Text variant="caption">Nobody is waiting.</Text>}
      {entries.length > 0 && night.staff ? (
        <DragList key={refusedDrags} items={entries} renderItem={row} onMove={drop} />
      ) : (
        entries.map((entry, index) => row(entry, index))
      )}
      {menuEntry && (
        <Menu
          open
          title={teamName(night.people, menuEntry.checkInIds)}
          items={entryActions(night, entries, menuEntry)}
          onClose={() => setMenuId(null)}
        />
      )}
      {joining && <JoinQueueDialog night={night} sport={sport} onClose={() => setJoining(false)} />}
    </Section>
  );
}

import {
  countOf,
  formatLabel,
  isolated,
  matchTitle,
  scoreLine,
  type WaitingMatch,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, ConfirmDialog, dateAndTime, DialogFailure } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { useIsStaff } from '@/hooks/club/useClubs';
import { decideWaitingMatches } from '@/hooks/records/actions';
import { useWaitingMatches } from '@/hooks/records/reads';
import { useTask } from '@/hooks/shared/useTask';

const STATES: Partial<Record<WaitingMatch['status'], string>> = {
  live: ', unfinished',
  abandoned: ', abandoned',
  void: ', void',
};

interface ReviewProps {
  clubId: string;
  matches: WaitingMatch[];
}

function Review({ clubId, matches }: ReviewProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [declining, setDeclining] = useState<WaitingMatch>();
  const accept = useTask((accepted: WaitingMatch[]) =>
    decideWaitingMatches(
      clubId,
      accepted.map(({ id }) => id),
      true,
    ),
  );
  const close = (): void => setOpen(false);

  const row = (match: WaitingMatch): ReactElement => {
    const { id, setup, games, players, status, startedAt, sender, reason } = match;
    return (
      <View
        key={id}
        role="group"
        aria-label={matchTitle(players)}
        className="gap-1 border-t border-line pt-3"
      >
        <Text variant="strong">{matchTitle(players)}</Text>
        <Text>{`${scoreLine(setup, games)}${STATES[status] ?? ''} · ${formatLabel(setup)}`}</Text>
        <Text variant="caption">{`${dateAndTime(startedAt)} · Sent by ${isolated(sender)}\n${reason}`}</Text>
        <View className="flex-row justify-end gap-2">
          <Button
            variant="text"
            label="Decline"
            disabled={accept.busy}
            onPress={() => setDeclining(match)}
          />
          <Button
            needsConnection
            variant="outline"
            label="Accept"
            disabled={accept.busy}
            onPress={() => accept.run([match])}
          />
        </View>
      </View>
    );
  };

  return (
    <>
      <Banner
        tone="warning"
        icon="cloud-queue"
        text={`${countOf(matches.length, 'offline match waits', 'offline matches wait')} for staff`}
        action={{ label: 'Review', onPress: () => setOpen(true) }}
      />
      <Dialog
        open={open}
        title="Matches played offline"
        onClose={close}
        footer={
          <>
            <DialogFailure text={accept.error} />
            <Button variant="outline" label="Close" onPress={close} />
            {matches.length > 1 && (
              <Button
                needsConnection
                label="Accept all"
                busy={accept.busy}
                onPress={() => accept.run(matches)}
              />
            )}
          </>
        }
      >
        <Text>Each joins its night, and counts, once you accept it.</Text>
        {matches.map(row)}
      </Dialog>
      {declining && (
        <ConfirmDialog
          open
          danger
          needsConnection
          title="Decline this match?"
          message={`${matchTitle(declining.players)} stays on its sender's device, and never counts.`}
          confirmLabel="Decline"
          onConfirm={() => decideWaitingMatches(clubId, [declining.id], false)}
          onClose={() => setDeclining(undefined)}
        />
      )}
    </>
  );
}

/** Tells staff of the offline matches that do not count by themselves, if there are any. */
export function WaitingMatches({ clubId }: { clubId: string }): ReactElement | null {
  const matches = useWaitingMatches(useIsStaff(clubId) ? clubId : null).data ?? [];
  return matches.length > 0 ? <Review clubId={clubId} matches={matches} /> : null;
}

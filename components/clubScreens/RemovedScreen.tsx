import { formatLabel, matchTitle, scoreLine } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Card, Screen } from '@/components/layout';
import { GameList } from '@/components/result/GameList';
import { ConfirmDialog, dayAndTime, EmptyState } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { leaveAccount } from '@/hooks/account/actions';
import { useDeviceMatchIds } from '@/hooks/device/useDeviceMatches';
import { useMatch } from '@/hooks/device/useMatch';

function UnsentScore({ id }: { id: string }): ReactElement | null {
  const match = useMatch(id, (whole) => whole);
  if (!match) return null;
  const { setup, players, games, startedAt, state } = match;
  const facts = [
    formatLabel(setup),
    dayAndTime(startedAt),
    state.finished ? 'Finished' : 'Unfinished',
  ];
  return (
    <>
      <Card className="gap-1">
        <Text variant="strong">{matchTitle(players)}</Text>
        <Text className="font-digits text-2xl">{scoreLine(setup, games)}</Text>
        <Text variant="caption">{facts.join(' · ')}</Text>
        {match.sync === 'waiting' && (
          <Text>Staff need only accept this one: it reached the club.</Text>
        )}
      </Card>
      {setup.sport === 'carrom' && <GameList setup={setup} players={players} games={games} />}
    </>
  );
}

export function RemovedScreen(): ReactElement {
  const [asking, setAsking] = useState(false);
  const unsent = useDeviceMatchIds('unsynced');
  const hasUnsent = unsent.length > 0;
  return (
    <Screen
      testID="removed-screen"
      title="Club screen"
      footer={
        <Button label="Done" onPress={() => (hasUnsent ? setAsking(true) : void leaveAccount())} />
      }
    >
      <EmptyState
        icon="tv-off"
        title="This screen was removed"
        message={
          hasUnsent
            ? 'The scores below never reached the club. Staff can enter them with “Add a result” on the night’s page.'
            : 'It has no unsent scores. Staff can set it up again in Club settings.'
        }
      />
      {unsent.map((id) => (
        <UnsentScore key={id} id={id} />
      ))}
      <ConfirmDialog
        danger
        open={asking}
        title="Have staff entered these scores?"
        message="They cannot be shown again."
        confirmLabel="Yes, they are entered"
        onConfirm={() => leaveAccount()}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

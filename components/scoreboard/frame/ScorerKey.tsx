import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/shared';
import { useStationActions } from '@/components/night/useStationActions';
import { Button, Text } from '@/components/ui';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { useMayTakeOver } from '@/hooks/scoreboard/useMayTakeOver';
import { useMatch } from '@/hooks/device/useMatch';
import { useTask } from '@/hooks/shared/useTask';
import { scoreInThisTab, takeOver } from '@/stores/matches';
import { showFailure } from '@/stores/toast';

import { BarKey, type KeyLook } from './BarKey';
import { UndoKey } from './UndoKey';

type Props = KeyLook & { match: MatchFacts };

function TakeOverKey({ match, ...look }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const scorer = useMatch(match.id, (held) => held.scorer?.name) ?? 'the scorer';
  const { free, dialogs } = useStationActions(match.id);
  return (
    <>
      <BarKey label="Take over" onPress={() => setAsking(true)} {...look} />
      <ConfirmDialog
        danger
        open={asking}
        title="Take over the scoring?"
        confirmLabel="Take over"
        onConfirm={() => takeOver(match.id)}
        onClose={() => setAsking(false)}
      >
        {free && (
          <View className="gap-2 rounded-xl bg-primary-wash p-3">
            <Text>
              If {scorer} is only offline, free the station instead. Their result still arrives
              later.
            </Text>
            <Button
              label={free.label}
              onPress={() => {
                setAsking(false);
                free.onPress();
              }}
            />
          </View>
        )}
        <Text>
          You go on from the last synced score. Points that {scorer} has not sent from the other
          device will not count.
        </Text>
      </ConfirmDialog>
      {dialogs}
    </>
  );
}

/** Undo for the scorer. For anyone else, the way to become the scorer, if there is one. */
export function ScorerKey({ match, ...look }: Props): ReactElement {
  const mayTakeOver = useMayTakeOver(match);
  const claim = useTask(() => takeOver(match.id), showFailure);
  switch (match.role) {
    case 'scorer':
      return <UndoKey matchId={match.id} {...look} />;
    case 'open':
      return (
        <BarKey
          {...look}
          tone="primary"
          label="Score this"
          disabled={claim.busy}
          onPress={claim.run}
        />
      );
    case 'otherTab':
      return (
        <BarKey
          {...look}
          tone="primary"
          label="Score here"
          onPress={() => scoreInThisTab(match.id)}
        />
      );
    default:
      return mayTakeOver ? (
        <TakeOverKey match={match} {...look} />
      ) : (
        <View style={{ width: 108 }} />
      );
  }
}

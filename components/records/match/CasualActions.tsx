import type { Seat } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AddToAccount } from '@/components/home/AddToAccount';
import { ChoiceChips, ConfirmDialog } from '@/components/shared';
import { Button } from '@/components/ui';
import { deleteCasualGame, markAsMine } from '@/hooks/records/casualGames';
import type { RecordView } from '@/hooks/records/useMatchRecord';
import { goBack } from '@/hooks/shared/goBack';
import { useTask } from '@/hooks/shared/useTask';

import { CasualCorrectionDialog } from '../editing/CorrectionDialog';
import { correctionLabel } from '../wording';

export function CasualActions({
  record: { match, mySeat, signedOut },
}: {
  record: RecordView;
}): ReactElement {
  const [open, setOpen] = useState<'correct' | 'delete' | null>(null);
  const mark = useTask((seat: Seat | 'none') =>
    markAsMine(match.id, seat === 'none' ? null : seat),
  );
  const close = (): void => setOpen(null);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon="edit"
          className="grow"
          label={correctionLabel(match)}
          onPress={() => setOpen('correct')}
        />
        <Button variant="dangerOutline" label="Delete" onPress={() => setOpen('delete')} />
      </View>
      <AddToAccount matchId={match.id} />
      {!signedOut && (
        <ChoiceChips<Seat | 'none'>
          label="Which one is you?"
          error={mark.error}
          options={[
            ...match.players.map(({ seat, name }) => ({ value: seat, label: name })),
            { value: 'none', label: 'None' },
          ]}
          value={mySeat ?? 'none'}
          onChange={mark.run}
        />
      )}
      {open === 'correct' && <CasualCorrectionDialog match={match} onClose={close} />}
      <ConfirmDialog
        danger
        open={open === 'delete'}
        title="Delete this game?"
        message="It goes from your history and stats for good."
        confirmLabel="Delete"
        onConfirm={async () => {
          await deleteCasualGame(match.id);
          goBack();
        }}
        onClose={close}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/shared';
import { Button } from '@/components/ui';
import { setVoided } from '@/hooks/records/actions';
import type { RecordView } from '@/hooks/records/useMatchRecord';

import { ClubCorrectionDialog } from '../editing/CorrectionDialog';
import { correctionLabel } from '../wording';

const QUESTIONS = {
  void: {
    title: 'Void this result?',
    message: 'It stays in the record, with your name, and counts nowhere.',
    confirmLabel: 'Void',
    danger: true,
  },
  restore: {
    title: 'Restore this result?',
    message: 'It stands again as it did before it was voided.',
    confirmLabel: 'Restore',
  },
};

export function StaffActions({
  club,
  record: { match, lostState },
}: {
  club: { id: string; sessionId: string };
  record: RecordView;
}): ReactElement {
  const [open, setOpen] = useState<'correct' | keyof typeof QUESTIONS | null>(null);
  const close = (): void => setOpen(null);
  const reverse = match.status === 'void' ? 'restore' : 'void';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        needsConnection
        variant="outline"
        icon="edit"
        className="grow"
        label={correctionLabel(match)}
        onPress={() => setOpen('correct')}
      />
      {match.status !== 'live' && (
        <Button
          needsConnection
          variant={reverse === 'void' ? 'dangerOutline' : 'outline'}
          label={QUESTIONS[reverse].confirmLabel}
          onPress={() => setOpen(reverse)}
        />
      )}
      {open === 'correct' && (
        <ClubCorrectionDialog
          club={club}
          match={match}
          games={match.status === 'corrected' ? undefined : lostState?.games}
          onClose={close}
        />
      )}
      {open && open !== 'correct' && (
        <ConfirmDialog
          open
          needsConnection
          {...QUESTIONS[open]}
          onConfirm={() => setVoided({ clubId: club.id, matchId: match.id }, open === 'void')}
          onClose={close}
        />
      )}
    </View>
  );
}

import { countOf, SPORT_LABELS, SPORTS, type Sport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import {
  Banner,
  ChoiceChips,
  DiscardDialog,
  EmptyState,
  Segmented,
  Spinner,
} from '@/components/shared';
import { Button } from '@/components/ui';
import { useImport, type PickedFile } from '@/hooks/imports/useImport';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';
import { useTask } from '@/hooks/shared/useTask';
import { showToast } from '@/stores/toast';

import { PreviewLists } from './PreviewLists';
import { Question } from './Question';

interface PreviewScreenProps {
  clubId: string;
  sports?: readonly Sport[];
  file: PickedFile;
  onClose: () => void;
}

export function PreviewScreen({
  clubId,
  sports = SPORTS,
  file,
  onClose,
}: PreviewScreenProps): ReactElement {
  const draft = useImport(clubId, file, sports[0]);
  const { preview, reading, error, answers } = draft;
  const [leaving, setLeaving] = useState(false);
  const isChanged = Object.keys(draft.changes).length > 0;
  const leaveGuard = useLeaveGuard(isChanged);
  const save = useTask(async () => {
    showToast(`${countOf(await draft.save(), 'result')} imported`);
    onClose();
  });
  const retry = { label: 'Try again', onPress: () => draft.answer({}) };

  const asked = [...(preview?.questions ?? []), ...(preview?.answered ?? [])].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
  const open = asked.filter(({ id }) => !answers[id]).length;
  const count = preview?.results.length ?? 0;
  const blocker =
    count === 0 ? 'Nothing to import' : open > 0 && `Answer ${countOf(open, 'question')} first`;

  return (
    <Screen
      title="Preview"
      subtitle={file.name}
      testID="import-preview"
      back={() => (isChanged ? setLeaving(true) : onClose())}
      scroll={false}
      footer={
        preview && (
          <>
            <Banner tone="error" text={error ?? save.error} action={error ? retry : undefined} />
            <Button
              label={blocker || `Import ${countOf(count, 'result')}`}
              disabled={Boolean(blocker || error)}
              busy={reading || save.busy}
              needsConnection
              onPress={save.run}
            />
          </>
        )
      }
    >
      {preview && (
        <PreviewLists clubId={clubId} draft={draft} preview={preview}>
          {preview.sheets.length > 1 && (
            <ChoiceChips
              label="Sheet"
              options={preview.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
              value={draft.changes.sheet ?? preview.sheet}
              onChange={draft.chooseSheet}
            />
          )}
          {sports.length > 1 && preview.columns.length > 0 && (
            <Segmented
              label="Sport"
              options={sports.map((sport) => ({ value: sport, label: SPORT_LABELS[sport] }))}
              value={answers.sport}
              onChange={(sport) => draft.answer({ sport })}
            />
          )}
          {asked.map((question) => (
            <Question
              key={question.id}
              question={question}
              answers={answers}
              onAnswer={draft.answer}
            />
          ))}
          <Banner text={preview.notes.join('\n')} />
        </PreviewLists>
      )}
      {!preview && reading && <Spinner />}
      {!preview && error && (
        <EmptyState icon="error-outline" title="Could not read it" message={error}>
          <Button label="Choose another" onPress={onClose} />
          <Button variant="outline" {...retry} />
        </EmptyState>
      )}
      <DiscardDialog open={leaving} onConfirm={onClose} onClose={() => setLeaving(false)} />
      <DiscardDialog {...leaveGuard} />
    </Screen>
  );
}

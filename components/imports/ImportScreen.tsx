import { api, countOf, nightLabel, type SavedImport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Card, Row, Screen, Section } from '@/components/layout';
import {
  Banner,
  ConfirmDialog,
  dateAndTime,
  FormDialog,
  FormField,
  QueryState,
} from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { useClub } from '@/hooks/club/useClubs';
import { pastedFile, pickFile, takeBackImport, type PickedFile } from '@/hooks/imports/useImport';
import { useApiQuery } from '@/hooks/shared/useApiQuery';
import { useTask } from '@/hooks/shared/useTask';

import { PreviewScreen } from './PreviewScreen';

const pasteSchema = z.object({ text: z.string().regex(/\S/, 'Paste the cells that you copied') });

function datesOf({ firstDate, lastDate }: SavedImport): string {
  return [...new Set([firstDate, lastDate])].map(nightLabel).join(' to ');
}

export default function ImportScreen({ clubId }: { clubId: string }): ReactElement {
  const club = useClub(clubId).data;
  const imports = useApiQuery(api.listImports, { params: { clubId } });
  const [file, setFile] = useState<PickedFile | null>(null);
  const [pasting, setPasting] = useState(false);
  const [takingBack, setTakingBack] = useState<SavedImport | null>(null);
  const pick = useTask(async () => setFile(await pickFile()));

  if (file) {
    return (
      <PreviewScreen
        clubId={clubId}
        sports={club?.sports}
        file={file}
        onClose={() => setFile(null)}
      />
    );
  }
  return (
    <Screen title="Import results" subtitle={club?.name} back="/club" testID="imports">
      <QueryState query={imports}>
        {(saved) => (
          <>
            <Card>
              <Text>
                Bring old results from a spreadsheet that has a row for each match. You see how it
                was read before anything is saved.
              </Text>
              {/* Older browsers never say that the picker was closed, so it can be opened again. */}
              <Button
                icon="upload-file"
                label="Choose a CSV or .xlsx file"
                needsConnection
                onPress={pick.restart}
              />
              <Button
                variant="outline"
                icon="content-paste"
                label="Paste cells"
                needsConnection
                onPress={() => setPasting(true)}
              />
              <Banner tone="error" text={pick.error} />
            </Card>
            {saved.length > 0 && (
              <Section title="Imported">
                {saved.map((one) => (
                  <Row
                    key={one.id}
                    whole
                    title={countOf(one.added, 'result')}
                    subtitle={`${datesOf(one)}\nBy ${one.by} on ${dateAndTime(one.at)}`}
                    actions={
                      <Button
                        variant="text"
                        label="Take back"
                        needsConnection
                        onPress={() => setTakingBack(one)}
                      />
                    }
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryState>
      <FormDialog
        open={pasting}
        title="Paste cells"
        submitLabel="Preview"
        schema={pasteSchema}
        defaultValues={{ text: '' }}
        onSubmit={({ text }) => setFile(pastedFile(text))}
        onClose={() => setPasting(false)}
      >
        {({ control }) => (
          <FormField
            control={control}
            name="text"
            label="Cells"
            hint="Copy them in the spreadsheet, with their headings if they have any."
            multiline
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            className="max-h-60"
          />
        )}
      </FormDialog>
      {takingBack && (
        <ConfirmDialog
          open
          danger
          needsConnection
          title={`Take back ${countOf(takingBack.added, 'result')}?`}
          message="They leave the history and the stats, with any corrections to them. So do the nights and regulars that only they needed."
          confirmLabel="Take back"
          onConfirm={() => takeBackImport({ clubId, importId: takingBack.id })}
          onClose={() => setTakingBack(null)}
        />
      )}
    </Screen>
  );
}

import { isStaff, rulesTextSchema, type Club } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Card, Section } from '@/components/layout';
import { FormDialog, FormField } from '@/components/shared';
import { Text } from '@/components/ui';
import { changeClub } from '@/hooks/club/actions';
import { useSharedText } from '@/hooks/club/conflicts';

import { TheirText } from './TheirText';

const schema = z.object({ rulesText: rulesTextSchema });

function RulesDialog({ club, onClose }: { club: Club; onClose: () => void }): ReactElement {
  const shared = useSharedText(club.rulesText);
  return (
    <FormDialog
      open
      needsConnection
      title="Club rules"
      submitLabel="Save"
      schema={schema}
      defaultValues={{ rulesText: club.rulesText }}
      onSubmit={({ rulesText }, changed) =>
        shared.save(rulesText, (was) =>
          changeClub(club.id, { ...changed, was: { rulesText: was } }),
        )
      }
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <FormField control={control} name="rulesText" label="Rules" multiline />
          <TheirText text={shared.theirs} />
        </>
      )}
    </FormDialog>
  );
}

export function RulesSection({ club }: { club: Club }): ReactElement {
  const { rulesText, myRole } = club;
  const [editing, setEditing] = useState(false);
  const edit = {
    label: 'Edit',
    'aria-label': 'Edit rules',
    needsConnection: true,
    onPress: () => setEditing(true),
  };
  return (
    <Section title="Club rules" action={isStaff(myRole) ? edit : undefined}>
      <Card>
        {rulesText ? (
          <Text selectable>{rulesText}</Text>
        ) : (
          <Text className="text-muted">No rules written yet.</Text>
        )}
      </Card>
      {editing && <RulesDialog club={club} onClose={() => setEditing(false)} />}
    </Section>
  );
}

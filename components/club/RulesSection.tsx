import { isStaff, rulesTextSchema, type Club } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Card, Section } from '@/components/layout';
import { FormDialog, FormField } from '@/components/shared';
import { Text } from '@/components/ui';
import { changeClub } from '@/hooks/club/actions';

const schema = z.object({ rulesText: rulesTextSchema });

export function RulesSection({ club: { id, rulesText, myRole } }: { club: Club }): ReactElement {
  const [editing, setEditing] = useState(false);
  const edit = { label: 'Edit', 'aria-label': 'Edit rules', onPress: () => setEditing(true) };
  return (
    <Section title="Club rules" action={isStaff(myRole) ? edit : undefined}>
      <Card>
        {rulesText ? (
          <Text selectable>{rulesText}</Text>
        ) : (
          <Text className="text-muted">No rules written yet.</Text>
        )}
      </Card>
      <FormDialog
        open={editing}
        title="Club rules"
        submitLabel="Save"
        schema={schema}
        defaultValues={{ rulesText }}
        onSubmit={(changes) => changeClub(id, changes)}
        onClose={() => setEditing(false)}
      >
        {({ control }) => <FormField control={control} name="rulesText" label="Rules" multiline />}
      </FormDialog>
    </Section>
  );
}

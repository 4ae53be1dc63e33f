import { formatLabel, MODE_LABELS, TEAM_SIZE_LABELS } from '@club-scoreboard/core';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Row } from '@/components/layout';
import { SetupPickers } from '@/components/setup';
import { Button, Dialog, Text } from '@/components/ui';

/** The format in one line, since it seldom changes. A tap opens the choices. */
export function FormatRow(props: ComponentProps<typeof SetupPickers>): ReactElement {
  const { value } = props;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Row
        testID="format"
        title={`${TEAM_SIZE_LABELS[value.teamSize]} · ${formatLabel(value)}`}
        subtitle={props.hideMode ? undefined : `${MODE_LABELS[value.mode]} mode`}
        trailing={
          <Text variant="strong" className="text-primary-dark">
            Change
          </Text>
        }
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={open}
        title="Format"
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <SetupPickers {...props} />
      </Dialog>
    </>
  );
}

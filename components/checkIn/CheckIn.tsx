import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { Button, Dialog, type IconName } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';

import { CheckInList } from './CheckInList';
import { GuestDialog } from './GuestDialog';

interface WaysInProps {
  night: Night;
  listIcon: IconName;
  onList: () => void;
}

function WaysIn({ night, listIcon, onList }: WaysInProps): ReactElement {
  const [addingGuest, setAddingGuest] = useState(false);
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        icon={listIcon}
        label="Who is here?"
        className="shrink grow px-2"
        onPress={onList}
      />
      <Button
        needsConnection
        variant="outline"
        icon="person-add-alt"
        label="Add guest"
        className="shrink grow px-2"
        onPress={() => setAddingGuest(true)}
      />
      {addingGuest && <GuestDialog night={night} onClose={() => setAddingGuest(false)} />}
    </View>
  );
}

/** Staff's check-in on the Club tab. The list opens by itself for each new night. */
export function CheckInSection({ night }: { night: Night }): ReactElement {
  const nobodyYet = night.people.every((person) => person === night.me);
  const [list, setList] = useState({ open: nobodyYet, nobodyYet });
  if (list.nobodyYet !== nobodyYet) setList({ open: list.open || nobodyYet, nobodyYet });
  return (
    <View testID="check-in" className="gap-2 pb-1">
      <WaysIn
        night={night}
        listIcon={list.open ? 'expand-less' : 'expand-more'}
        onList={() => setList({ open: !list.open, nobodyYet })}
      />
      {list.open && (
        <Card className="gap-3">
          <CheckInList night={night} />
        </Card>
      )}
    </View>
  );
}

/** The same, for a screen that has a list of names of its own. */
export function CheckInButtons({ night }: { night: Night }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <WaysIn night={night} listIcon="how-to-reg" onList={() => setOpen(true)} />
      <Dialog
        open={open}
        title="Who is here?"
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <CheckInList night={night} />
      </Dialog>
    </>
  );
}

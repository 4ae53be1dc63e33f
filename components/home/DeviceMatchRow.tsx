import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout';
import { MatchRow } from '@/components/records/MatchRow';
import { SyncDialog } from '@/components/scoreboard/syncStatus/SyncDialog';
import { Banner } from '@/components/shared';
import { useMatch } from '@/hooks/device/useMatch';

const ROWS_ON_HOME = 3;

/** A match that only this device has in full, with the reason if the server has not taken it. */
export function DeviceMatchRow({ id }: { id: string }): ReactElement | null {
  const match = useMatch(id, (whole) => whole);
  const [open, setOpen] = useState(false);
  if (!match) return null;
  const action = { label: 'Options', onPress: () => setOpen(true) };
  return (
    <View className="gap-1">
      <MatchRow match={match} dated unsynced={!match.signedOut} />
      <Banner text={match.refusal} action={match.sync === 'refused' ? action : undefined} />
      {open && <SyncDialog match={match} onClose={() => setOpen(false)} />}
    </View>
  );
}

interface LatestRowsProps {
  title: string;
  ids: string[];
  testID: string;
}

/** The first few of these matches, and a way to the rest. */
export function LatestRows({ ids, ...section }: LatestRowsProps): ReactElement | null {
  if (ids.length === 0) return null;
  const all = { label: `All ${ids.length}`, onPress: () => router.navigate('/games') };
  return (
    <Section {...section} action={ids.length > ROWS_ON_HOME ? all : undefined}>
      {ids.slice(0, ROWS_ON_HOME).map((id) => (
        <DeviceMatchRow key={id} id={id} />
      ))}
    </Section>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NightDateDialog } from '@/components/records/night/NightDateDialog';
import { WaitingMatches } from '@/components/records/WaitingMatches';
import { Button } from '@/components/ui';
import { addPastNight } from '@/hooks/records/actions';
import { openNight } from '@/hooks/records/navigation';

/** The ways in which staff bring results into a club's history. */
export function StaffTools({ clubId }: { clubId: string }): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <View className="gap-2 pb-2">
      <WaitingMatches clubId={clubId} />
      <View className="-mx-2 flex-row flex-wrap justify-between">
        <Button
          variant="text"
          icon="add"
          label="Add a past night"
          onPress={() => setAdding(true)}
        />
        <Button
          variant="text"
          icon="upload-file"
          label="Import"
          aria-label="Import results"
          onPress={() => router.navigate(`/clubs/${clubId}/import`)}
        />
      </View>
      {adding && (
        <NightDateDialog
          title="Add a past night"
          submitLabel="Add"
          onSubmit={async (date) => {
            const night = await addPastNight(clubId, date);
            setAdding(false);
            openNight(clubId, night.id, { add: 'result' });
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

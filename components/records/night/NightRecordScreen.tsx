import { nightLabel, type NightRecord } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { clockTime, QueryState } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { changeNightDate, exportResults, shareNight } from '@/hooks/records/actions';
import type { NightOptions } from '@/hooks/records/navigation';
import { useNightRecord } from '@/hooks/records/reads';
import { useIsStaff } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { NightDateDialog } from './NightDateDialog';
import { NightRecordBody } from './NightRecordBody';

function subtitleOf({ clubName, openedAt, closedAt }: NightRecord): string {
  if (closedAt === openedAt) return clubName;
  const from = clockTime(openedAt);
  const hours = closedAt === null ? `Open since ${from}` : `${from}–${clockTime(closedAt)}`;
  return `${hours} · ${clubName}`;
}

function NightActions({ night, staff }: { night: NightRecord; staff: boolean }): ReactElement {
  const share = useTask(() => shareNight(night), showFailure);
  const [redating, setRedating] = useState(false);
  const { id: sessionId, clubId, clubName, date } = night;
  const download = useTask(
    () => exportResults({ id: clubId, name: clubName }, { sessionId, from: date, to: date }),
    showFailure,
  );
  return (
    <>
      {staff && (
        <IconButton
          icon="edit-calendar"
          label="Change the date"
          className="-mr-2"
          onPress={() => setRedating(true)}
        />
      )}
      {redating && (
        <NightDateDialog
          title="Change the date"
          submitLabel="Save"
          date={date}
          onSubmit={(to) => changeNightDate({ clubId, sessionId }, to)}
          onClose={() => setRedating(false)}
        />
      )}
      {staff && (
        <IconButton
          icon="file-download"
          label="Export this night as CSV"
          className="-mr-2"
          disabled={download.busy}
          onPress={download.run}
        />
      )}
      <IconButton icon="share" label="Share the summary" className="-mr-2" onPress={share.run} />
    </>
  );
}

interface NightScreenProps {
  clubId: string | null;
  sessionId: string;
  options: NightOptions;
}

export function NightRecordScreen({ clubId, sessionId, options }: NightScreenProps): ReactElement {
  const query = useNightRecord(clubId, sessionId);
  const staff = useIsStaff(clubId);
  const night = query.error?.outOfReach ? undefined : query.data;
  return (
    <Screen
      wide
      back="/history"
      scroll={false}
      testID="night"
      title={night ? nightLabel(night.date) : 'Club night'}
      subtitle={night && subtitleOf(night)}
      right={night && <NightActions night={night} staff={staff} />}
    >
      <QueryState query={query}>
        {(loaded) => <NightRecordBody night={loaded} options={options} staff={staff} />}
      </QueryState>
    </Screen>
  );
}

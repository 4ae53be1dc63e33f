import { nightLabel, type HistoryFilter, type NightRecord } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { clockTime, QueryState } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { exportResults, shareNight } from '@/hooks/records/actions';
import { useNightRecord } from '@/hooks/records/reads';
import { useIsStaff } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { NightRecordBody } from './NightRecordBody';

function subtitleOf({ clubName, openedAt, closedAt }: NightRecord): string {
  const from = clockTime(openedAt);
  const hours = closedAt === null ? `Open since ${from}` : `${from}–${clockTime(closedAt)}`;
  return `${hours} · ${clubName}`;
}

function NightActions({ night, staff }: { night: NightRecord; staff: boolean }): ReactElement {
  const share = useTask(() => shareNight(night), showFailure);
  const club = { id: night.clubId, name: night.clubName };
  const download = useTask(() => exportResults(club, night), showFailure);
  return (
    <>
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
  filter: HistoryFilter;
}

export function NightRecordScreen({ clubId, sessionId, filter }: NightScreenProps): ReactElement {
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
        {(loaded) => <NightRecordBody night={loaded} filter={filter} staff={staff} />}
      </QueryState>
    </Screen>
  );
}

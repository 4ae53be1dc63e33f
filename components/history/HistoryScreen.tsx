import { isStaff, type HistoryFilter } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout';
import { Segmented } from '@/components/shared';
import { exportResults } from '@/hooks/records/actions';
import { useClub } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { Filters, isFiltered } from './Filters';
import { MyMatchList, NightList } from './HistoryLists';

const LISTS = [
  { value: 'nights', label: 'Club nights' },
  { value: 'mine', label: 'My matches' },
] as const;

export function HistoryScreen({ clubId }: { clubId: string | null }): ReactElement {
  const club = useClub(clubId).data;
  const [list, setList] = useState<(typeof LISTS)[number]['value']>('nights');
  const [filter, setFilter] = useState<HistoryFilter>({});
  const download = useTask(() => club && exportResults(club, filter), showFailure);
  const staff = club !== undefined && isStaff(club.myRole);
  const showsNights = clubId !== null && list === 'nights';
  // Another filter is another list, which starts at its top.
  const listKey = JSON.stringify(filter);

  return (
    <Screen
      title="History"
      subtitle={showsNights ? club?.name : 'Your club and casual matches'}
      testID="history"
      scroll={false}
      action={
        showsNights && staff
          ? {
              label: 'Export',
              'aria-label': isFiltered(filter)
                ? 'Export these results as CSV'
                : 'Export every result as CSV',
              needsConnection: true,
              icon: 'file-download',
              variant: 'outline',
              busy: download.busy,
              onPress: download.run,
            }
          : undefined
      }
    >
      {clubId && (
        <Segmented hideLabel label="Show" options={LISTS} value={list} onChange={setList} />
      )}
      <Filters clubId={clubId} value={filter} onChange={setFilter} />
      {showsNights ? (
        <NightList key={listKey} clubId={clubId} filter={filter} staff={staff} />
      ) : (
        <MyMatchList key={listKey} filter={filter} />
      )}
    </Screen>
  );
}

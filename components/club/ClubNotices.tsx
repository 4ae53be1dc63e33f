import { isolated, type ClubNotice } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/shared';
import { dismissClubNotice } from '@/hooks/club/actions';
import { useClubNotices } from '@/hooks/club/useClubs';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

function textOf({ kind, clubName }: ClubNotice): string {
  const club = isolated(clubName);
  return {
    rejected: `Your request to join ${club} was rejected. You can ask again with its code.`,
    removed: `Staff have removed you from ${club}. Your matches stay in its record.`,
    deleted: `The owner of ${club} has deleted it.`,
  }[kind];
}

/** Says why a club has gone from my list. */
export function ClubNotices(): ReactElement {
  const notices = useClubNotices().data ?? [];
  const dismiss = useTask(dismissClubNotice, showFailure);
  return (
    <>
      {notices.map((notice) => (
        <Banner
          key={notice.id}
          tone="warning"
          text={textOf(notice)}
          action={{ label: 'OK', needsConnection: true, onPress: () => dismiss.run(notice.id) }}
        />
      ))}
    </>
  );
}

import type { ReactElement } from 'react';

import { loadWhenShown } from '@/components/shared/loadWhenShown';
import { useGroups } from '@/hooks/groups/useGroups';

const GroupSection = loadWhenShown(() => import('./GroupSection'));

interface GroupsProps {
  clubId: string;
  sessionId: string | undefined;
}

/** A night's round robins. Most nights have none, and then nothing is drawn or loaded. */
export function Groups({ clubId, sessionId }: GroupsProps): ReactElement {
  const groups = useGroups(clubId, sessionId).data;
  return (
    <>
      {groups?.map((group) => (
        <GroupSection key={group.id} clubId={clubId} group={group} />
      ))}
    </>
  );
}

import { lazy, Suspense, type ReactElement } from 'react';

import { Spinner } from '@/components/shared';
import { useGroups } from '@/hooks/groups/useGroups';

const GroupSection = lazy(() => import('./GroupSection'));

interface GroupsProps {
  clubId: string;
  sessionId: string | undefined;
}

/** A night's round robins. Most nights have none, and then nothing is drawn or loaded. */
export function Groups({ clubId, sessionId }: GroupsProps): ReactElement {
  const groups = useGroups(clubId, sessionId).data;
  return (
    <Suspense fallback={<Spinner />}>
      {groups?.map((group) => (
        <GroupSection key={group.id} clubId={clubId} group={group} />
      ))}
    </Suspense>
  );
}

import { isHere, stationState, type TonightStation } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/shared';
import { useServerNow } from '@/hooks/night/useServerNow';

import type { DraftProps } from './Seats';

interface SeatingNoticeProps extends DraftProps {
  station: TonightStation;
  afterMatchId?: string;
}

/** Says what others have done to the station or the players since the screen was opened. */
export function SeatingNotice({
  night,
  draft,
  station,
  afterMatchId,
}: SeatingNoticeProps): ReactElement {
  const now = useServerNow(1000);
  const [heldUntil] = useState(station.matchId === afterMatchId ? station.heldUntil : null);

  if (stationState(station, now) !== 'free' && station.matchId !== afterMatchId) {
    const spare = night.stations.find(
      (other) => other.sport === station.sport && stationState(other, now) === 'free',
    );
    const action = spare && {
      label: `Use ${spare.label}`,
      onPress: () => router.setParams({ stationId: spare.id, afterMatchId: undefined }),
    };
    return <Banner tone="warning" text={`${station.label} is in use.`} action={action} />;
  }
  const freed = afterMatchId && station.matchId === null && now < (heldUntil ?? 0);
  const lost = night.people
    .filter(({ checkInId }) => draft.lostIds.includes(checkInId))
    .map(
      (person) =>
        `${person.name} ${isHere(person) ? 'is now in another match' : 'has checked out'}.`,
    );
  const news = freed ? [`Staff freed ${station.label}, so others may take it.`, ...lost] : lost;
  return <Banner tone="warning" text={news.join(' ')} />;
}

import {
  leaderboardText,
  SPORTS,
  type LeaderboardOrder,
  type Period,
  type Sport,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SportSwitch } from '@/components/setup';
import { QueryState } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { useNight } from '@/hooks/night/useNight';
import { shareLeaderboard } from '@/hooks/players/actions';
import { useClubStats } from '@/hooks/players/stats';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { ClubFigures } from './ClubFigures';
import { PeriodPicker } from './PeriodPicker';

export function ClubStats({ clubId }: { clubId: string }): ReactElement {
  const { club, session } = useNight(clubId).data ?? {};
  const [period, setPeriod] = useState<Period>({});
  const [order, setOrder] = useState<LeaderboardOrder>('wins');
  const [chosen, setSport] = useState<Sport>();
  const allTime = useClubStats(clubId, {}).data;
  const stats = useClubStats(clubId, period);

  const played = SPORTS.filter((sport) => allTime?.[sport].players.length);
  const sport = played.find((one) => one === chosen) ?? played[0] ?? club?.sports[0] ?? 'tt';
  const players = stats.data?.[sport].players ?? [];
  const view = { clubName: club?.name ?? 'Leaderboard', sport, period, order };
  const share = useTask(() => shareLeaderboard(leaderboardText(players, view)), showFailure);

  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <PeriodPicker openNight={session?.date} value={period} onChange={setPeriod} />
        {players.length > 0 && (
          <IconButton icon="share" label="Share the leaderboard" onPress={share.run} />
        )}
      </View>
      <QueryState query={stats}>
        {(figures) => (
          <ClubFigures
            clubId={clubId}
            sport={sport}
            stats={figures[sport]}
            order={order}
            onOrder={setOrder}
          >
            <SportSwitch sports={played} value={sport} onChange={setSport} />
          </ClubFigures>
        )}
      </QueryState>
    </>
  );
}

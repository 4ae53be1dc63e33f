import { SPORTS, type PlayerRecord, type Sport } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/history/PagedList';
import { Screen, Section } from '@/components/layout';
import { MatchRow } from '@/components/records/MatchRow';
import { SportSwitch } from '@/components/setup';
import { EmptyState, QueryState } from '@/components/shared';
import { PlayerFigures } from '@/components/stats/PlayerFigures';
import { IconButton } from '@/components/ui';
import { useClub, useIsStaff } from '@/hooks/club/useClubs';
import { usePlayerMatches, usePlayerRecord } from '@/hooks/players/stats';

import { usePlayerMenu } from './usePlayerMenu';
import { kindLabel } from './wording';

function PlayerPage({ clubId, player }: { clubId: string; player: PlayerRecord }): ReactElement {
  const [chosen, setSport] = useState<Sport>();
  const played = SPORTS.filter((sport) => player.sports[sport].lastResults.length > 0);
  const sport = played.find((one) => one === chosen) ?? played[0];
  const ids = { clubId, playerId: player.playerId };
  return (
    <PagedList
      pages={usePlayerMatches(ids, played.length > 1 ? sport : undefined)}
      renderItem={(match) => <MatchRow match={match} dated />}
      header={
        sport ? (
          <View className="gap-2">
            <SportSwitch sports={played} value={sport} onChange={setSport} />
            <PlayerFigures clubId={clubId} sport={sport} record={player.sports[sport]} />
            <Section title="Matches" />
          </View>
        ) : null
      }
      empty={
        <EmptyState
          icon="leaderboard"
          title="No games yet"
          message="Their results show here once they finish a match at this club."
        />
      }
    />
  );
}

export function PlayerScreen(ids: { clubId: string; playerId: string }): ReactElement {
  const { clubId } = ids;
  const record = usePlayerRecord(ids);
  const player = record.data;
  const clubName = useClub(clubId).data?.name;
  const staff = useIsStaff(clubId);
  const menu = usePlayerMenu(clubId);
  return (
    <Screen
      title={player?.name ?? 'Player'}
      subtitle={[player && kindLabel(player), clubName].filter(Boolean).join(' · ')}
      testID="player"
      back={`/clubs/${clubId}/players`}
      scroll={false}
      right={
        staff &&
        player && (
          <IconButton icon="more-vert" label="Manage player" onPress={() => menu.open(player)} />
        )
      }
    >
      <QueryState query={record}>
        {(found) => <PlayerPage clubId={clubId} player={found} />}
      </QueryState>
      {menu.dialogs}
    </Screen>
  );
}

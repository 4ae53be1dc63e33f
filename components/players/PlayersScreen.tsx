import { nameMatches, type Player } from '@club-scoreboard/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { Row, RowGap, Screen, Section } from '@/components/layout';
import { Avatar, EmptyState, QueryState } from '@/components/shared';
import { IconButton, Input } from '@/components/ui';
import { useClub, useIsStaff } from '@/hooks/club/useClubs';
import { openPlayer } from '@/hooks/players/actions';
import { usePlayers } from '@/hooks/players/usePlayers';

import { AddPlayersDialog } from './AddPlayersDialog';
import { usePlayerMenu } from './usePlayerMenu';
import { kindLabel } from './wording';

/** A heading, or a player. */
type Item = string | Player;

function itemsOf(players: readonly Player[]): Item[] {
  const lasting = players.filter(({ kind }) => kind !== 'guest');
  const groups = {
    'Members and regulars': lasting.filter(({ archived }) => !archived),
    Guests: players
      .filter(({ kind }) => kind === 'guest')
      .sort((first, second) => Date.parse(second.guestOn ?? '') - Date.parse(first.guestOn ?? '')),
    'No longer here': lasting.filter(({ archived }) => archived),
  };
  return Object.entries(groups).flatMap(([heading, group]) =>
    group.length > 0 ? [`${heading} · ${group.length}`, ...group] : [],
  );
}

export function PlayersScreen({ clubId }: { clubId: string }): ReactElement {
  const staff = useIsStaff(clubId);
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const menu = usePlayerMenu(clubId);

  const renderItem = ({ item }: { item: Item }): ReactElement =>
    typeof item === 'string' ? (
      <Section title={item} />
    ) : (
      <Row
        testID="player-row"
        leading={<Avatar name={item.name} url={item.avatarUrl} muted={item.archived} />}
        title={item.name}
        subtitle={kindLabel(item)}
        chevron={!staff}
        onPress={() => openPlayer(clubId, item.playerId)}
        actions={
          staff && (
            <IconButton
              icon="more-vert"
              label={`Manage ${item.name}`}
              onPress={() => menu.open(item)}
            />
          )
        }
      />
    );

  return (
    <Screen
      title="Players"
      subtitle={useClub(clubId).data?.name}
      testID="players"
      back="/club"
      scroll={false}
      action={
        staff
          ? { label: 'Add players', needsConnection: true, onPress: () => setAdding(true) }
          : undefined
      }
    >
      <Input
        aria-label="Search players"
        placeholder="Search players"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <QueryState query={usePlayers(clubId)}>
        {(players) => (
          <FlashList
            data={itemsOf(players.filter(({ name }) => nameMatches(name, search)))}
            renderItem={renderItem}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.playerId)}
            getItemType={(item) => typeof item}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={RowGap}
            ListFooterComponent={RowGap}
            ListEmptyComponent={
              <EmptyState icon="search" title="Nobody by that name" message="Try fewer letters." />
            }
          />
        )}
      </QueryState>
      {adding && (
        <AddPlayersDialog
          clubId={clubId}
          onAdded={() => setSearch('')}
          onClose={() => setAdding(false)}
        />
      )}
      {menu.dialogs}
    </Screen>
  );
}

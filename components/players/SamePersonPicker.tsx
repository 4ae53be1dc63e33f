import { nameMatches, withLikeName, type Player } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/shared';
import { Input, Text } from '@/components/ui';

import { choiceLabel } from './wording';

const MOST_SHOWN = 8;
const MOST_FOUND = 30;

interface SamePersonPickerProps {
  /** Those with a name like this are offered first. None is chosen until it is tapped. */
  name: string;
  candidates: readonly Player[];
  value: string | null;
  onChange: (playerId: string | null) => void;
}

export function SamePersonPicker({
  name,
  candidates,
  value,
  onChange,
}: SamePersonPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const alike = withLikeName(name, candidates).slice(0, MOST_SHOWN);
  const others = candidates.filter((player) => !alike.includes(player));
  const needsSearch = others.length > MOST_SHOWN;
  const found = needsSearch && !search ? [] : others.filter((one) => nameMatches(one.name, search));

  const chips = (players: Player[]): ReactElement => (
    <View className="flex-row flex-wrap gap-2">
      {players.map((player) => (
        <Chip
          key={player.playerId}
          label={choiceLabel(player)}
          checked={player.playerId === value}
          onPress={() => onChange(player.playerId === value ? null : player.playerId)}
        />
      ))}
    </View>
  );

  return (
    <View className="gap-2">
      {alike.length > 0 && (
        <>
          <Text variant="caption">Like names</Text>
          {chips(alike)}
          {others.length > 0 && <Text variant="caption">Others</Text>}
        </>
      )}
      {needsSearch && (
        <Input
          aria-label="Search by name"
          placeholder="Search by name"
          autoCorrect={false}
          value={search}
          onChangeText={(typed) => {
            setSearch(typed);
            // The search could hide the one who is chosen.
            onChange(null);
          }}
        />
      )}
      {found.length > 0 && chips(found.slice(0, MOST_FOUND))}
      {found.length > MOST_FOUND && <Text variant="caption">Type more to find the others.</Text>}
      {search !== '' && found.length === 0 && (
        <Text variant="caption">Nobody else by that name.</Text>
      )}
      {candidates.length === 0 && <Text variant="caption">Nobody to choose from.</Text>}
    </View>
  );
}

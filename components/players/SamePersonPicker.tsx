import { nameMatches, withLikeName, type Player } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/shared';
import { Input, Text } from '@/components/ui';

import { choiceLabel } from './wording';

const MOST_SHOWN = 8;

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
  const found = candidates.filter((player) => nameMatches(player.name, search));
  const alike = withLikeName(name, found);
  const groups = [
    { label: 'Like names', players: alike },
    { label: alike.length > 0 && 'Others', players: found.filter((one) => !alike.includes(one)) },
  ].filter(({ players }) => players.length > 0);

  return (
    <View className="gap-2">
      {candidates.length > MOST_SHOWN && (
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
      {groups.map(({ label, players }) => (
        <View key={String(label)} className="gap-1.5">
          {label && <Text variant="caption">{label}</Text>}
          <View className="flex-row flex-wrap gap-2">
            {players.slice(0, MOST_SHOWN).map((player) => (
              <Chip
                key={player.playerId}
                label={choiceLabel(player)}
                checked={player.playerId === value}
                onPress={() => onChange(player.playerId === value ? null : player.playerId)}
              />
            ))}
          </View>
          {players.length > MOST_SHOWN && (
            <Text variant="caption">Search to find the other {players.length - MOST_SHOWN}.</Text>
          )}
        </View>
      ))}
      {found.length === 0 && <Text variant="caption">Nobody to choose from.</Text>}
    </View>
  );
}

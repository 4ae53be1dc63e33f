import { nameMatches } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { byName } from '@/components/shared';
import { Icon, Input, Pressable, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { WalkUp } from '@/hooks/clubScreens/useWalkUps';

const MOST_SHOWN = 48;

interface NameTilesProps {
  /** The likeliest first: any past the limit are found by searching. */
  people: readonly WalkUp[];
  picked: readonly string[];
  columns: number;
  /** The ground of a picked tile. */
  colorOf?: (playerId: string) => string | undefined;
  onToggle: (playerId: string) => void;
}

export function NameTiles({
  people,
  picked,
  columns,
  colorOf,
  onToggle,
}: NameTilesProps): ReactElement {
  const [search, setSearch] = useState('');
  const shown = people
    .filter(({ name }) => nameMatches(name, search))
    .filter(({ playerId }, index) => index < MOST_SHOWN || picked.includes(playerId))
    .sort(byName);

  return (
    <View className="gap-2">
      {people.length > MOST_SHOWN && (
        <Input
          aria-label="Search by name"
          placeholder="Not below? Search by name"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View className="-m-1 flex-row flex-wrap">
        {shown.map(({ playerId, name }) => {
          const checked = picked.includes(playerId);
          const ground = checked ? (colorOf?.(playerId) ?? colors.primary.DEFAULT) : colors.surface;
          return (
            <View
              key={playerId}
              className="p-1"
              style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
            >
              <Pressable
                role="checkbox"
                aria-checked={checked}
                onPress={() => {
                  onToggle(playerId);
                  setSearch('');
                }}
                className="min-h-20 grow justify-center rounded-xl border border-outline px-3 py-2 active:opacity-70"
                style={{ backgroundColor: ground }}
              >
                <Text
                  variant="strong"
                  className={`text-center ${name.length > 12 ? 'text-lg' : 'text-2xl'} ${checked ? 'text-white' : 'text-ink'}`}
                >
                  {name}
                </Text>
                {checked && (
                  <View className="absolute right-1 top-1">
                    <Icon name="check" size={18} color={colors.surface} />
                  </View>
                )}
              </Pressable>
            </View>
          );
        })}
      </View>
      {shown.length === 0 && (
        <Text variant="caption">
          {search ? 'Nobody by that name.' : 'Nobody is free.'} Staff add names under Players.
        </Text>
      )}
    </View>
  );
}

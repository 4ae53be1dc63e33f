import { nameMatches } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Input, Text } from '@/components/ui';

import { byName } from './byName';
import { Chip } from './Choices';

export interface Candidate {
  id: string;
  name: string;
  detail?: string;
}

interface PeopleChipsProps {
  candidates: readonly Candidate[];
  picked: readonly string[];
  onToggle: (id: string) => void;
  /** The ground of a picked chip. */
  colorOf?: (id: string) => string | undefined;
  /** How many people it takes for a search field to show. */
  searchFrom?: number;
  /** Shows them in the order given, and not by name. */
  keepOrder?: boolean;
}

const MOST_SHOWN = 60;

export function toggled(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/** People to pick with one tap each. */
export function PeopleChips({
  candidates,
  picked,
  onToggle,
  colorOf,
  searchFrom = 30,
  keepOrder = false,
}: PeopleChipsProps): ReactElement {
  const [search, setSearch] = useState('');
  const found = candidates.filter(({ name }) => nameMatches(name, search));
  if (!keepOrder) found.sort(byName);
  const hidden = found.length - MOST_SHOWN;

  return (
    <View className="gap-3">
      {(candidates.length >= searchFrom || search !== '') && (
        <Input
          aria-label="Search by name"
          placeholder="Search by name"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {found.slice(0, MOST_SHOWN).map(({ id, name, detail }) => (
          <Chip
            key={id}
            label={name}
            detail={detail}
            checked={picked.includes(id)}
            color={colorOf?.(id)}
            onPress={() => onToggle(id)}
          />
        ))}
      </View>
      {hidden > 0 && <Text variant="caption">Search to find the other {hidden}.</Text>}
      {found.length === 0 && search !== '' && <Text variant="caption">Nobody by that name.</Text>}
    </View>
  );
}

import { SPORT_LABELS, SPORTS, type Sport } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Labelled } from '@/components/shared';

interface SportChipsProps {
  value: readonly Sport[];
  onChange: (sports: Sport[]) => void;
  error?: string;
}

export function SportChips({ value, onChange, error }: SportChipsProps): ReactElement {
  const toggle = (toggled: Sport): void =>
    onChange(SPORTS.filter((sport) => value.includes(sport) !== (sport === toggled)));
  return (
    <Labelled label="Sports" error={error}>
      <View role="group" aria-label="Sports" className="flex-row flex-wrap gap-2">
        {SPORTS.map((sport) => (
          <Chip
            key={sport}
            label={SPORT_LABELS[sport]}
            checked={value.includes(sport)}
            onPress={() => toggle(sport)}
          />
        ))}
      </View>
    </Labelled>
  );
}

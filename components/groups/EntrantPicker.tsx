import { isolated, type Person } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { PeopleChips, toggled } from '@/components/shared';
import { Text } from '@/components/ui';

/** Partners are those who were picked one after the other. */
export function inTeams(picked: readonly string[], teamSize: number): string[][] {
  return picked.flatMap((_, index) =>
    index % teamSize === 0 ? [picked.slice(index, index + teamSize)] : [],
  );
}

interface EntrantPickerProps {
  people: readonly Person[];
  teamSize: number;
  /** Check-ins, in the order of picking. */
  picked: readonly string[];
  onChange: (picked: string[]) => void;
}

export function EntrantPicker({
  people,
  teamSize,
  picked,
  onChange,
}: EntrantPickerProps): ReactElement {
  const candidates = people.map(({ checkInId, name }) => ({ id: checkInId, name }));
  const nameOf = (id: string): string =>
    isolated(candidates.find((one) => one.id === id)?.name ?? '');
  if (people.length === 0)
    return <Text>Nobody to choose. Check them in on the Club tab first.</Text>;
  return (
    <>
      {teamSize === 2 && <Text variant="caption">Tap two names for each pair.</Text>}
      <PeopleChips
        candidates={candidates}
        picked={picked}
        onToggle={(id) => onChange(toggled(picked, id))}
      />
      {teamSize === 2 &&
        inTeams(picked, teamSize).map((pair, index) => (
          <Text key={pair[0]}>{`${index + 1}. ${pair.map(nameOf).join(' & ')}`}</Text>
        ))}
    </>
  );
}

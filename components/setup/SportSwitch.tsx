import { SPORT_LABELS, type Sport } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { Segmented } from '@/components/shared';

interface SportSwitchProps {
  sports: readonly Sport[];
  value: Sport;
  onChange: (sport: Sport) => void;
}

/** Shows only where there is a choice. */
export function SportSwitch({ sports, ...choice }: SportSwitchProps): ReactElement | null {
  if (sports.length < 2) return null;
  const options = sports.map((sport) => ({ value: sport, label: SPORT_LABELS[sport] }));
  return <Segmented hideLabel label="Sport" options={options} {...choice} />;
}

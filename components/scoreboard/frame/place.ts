import { formatLabel, SPORT_LABELS } from '@club-scoreboard/core';

import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { goBack } from '@/hooks/shared/goBack';

/** Such as "Table 1 · To 11". */
export function placeLabel({ club, setup }: MatchFacts): string {
  return `${club?.stationLabel ?? SPORT_LABELS[setup.sport]} · ${formatLabel(setup)}`;
}

export function leaveMatch({ club }: MatchFacts): void {
  goBack(club ? '/club' : '/');
}

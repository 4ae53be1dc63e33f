import { seatsOfSide, SIDES, type Seat, type Setup } from '@club-scoreboard/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SIDE_COLORS } from './sides';

interface SeatsLayoutProps {
  setup: Pick<Setup, 'teamSize'>;
  /** Drawn on its side's colour. */
  renderSeat: (seat: Seat) => ReactNode;
}

/** The seats as the players stand: a side at each end, with the net between them. */
export function SeatsLayout({ setup, renderSeat }: SeatsLayoutProps): ReactElement {
  return (
    <View className="gap-1 overflow-hidden rounded-xl">
      {SIDES.map((side) => (
        <View
          key={side}
          role="group"
          aria-label={`Side ${side}`}
          className="flex-row gap-2 p-3"
          style={{ backgroundColor: SIDE_COLORS[side] }}
        >
          {seatsOfSide(side, setup.teamSize).map((seat) => (
            <View key={seat} className="flex-1">
              {renderSeat(seat)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

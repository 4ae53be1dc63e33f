import {
  nameAt,
  rulesOf,
  seatsOfSide,
  sideName,
  type Seat,
  type Side,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIDE_COLORS } from '@/components/setup';
import { NameText, Stepper } from '@/components/shared';
import { Button } from '@/components/ui';
import { sizes } from '@/constants/theme';

import type { FieldProps } from './fieldProps';

/** One side's score and, where a pair's points were told apart, each player's own. */
export function SideScore({ side, ...field }: FieldProps & { side: Side }): ReactElement {
  const { setup, players, values, errorOf, change } = field;
  const name = sideName(players, side);
  const score = `score${side}` as const;
  const { target } = rulesOf(setup);
  const seats = seatsOfSide(side, setup.teamSize);
  const toldApart = setup.mode === 'advance' || seats.some((seat) => values[seat] !== 0);
  const ownSeats = toldApart && setup.teamSize === 2 && values.kind !== 'final' ? seats : [];
  // Carrom's final score shares its row with the queen.
  const stepperSize = setup.sport === 'tt' ? field.keySize : sizes.touch;
  const changeOwn = (seat: Seat, points: number): void => {
    const others = (values[score] || 0) - (values[seat] || 0);
    change({ [seat]: points, [score]: Math.max(0, others) + (points || 0) });
  };
  return (
    <View className="overflow-hidden rounded-xl border border-line bg-surface">
      <View className="flex-row px-4 py-2" style={{ backgroundColor: SIDE_COLORS[side] }}>
        <NameText name={name} variant="strong" className="text-lg text-white" />
      </View>
      <View className="flex-row flex-wrap items-start justify-between gap-2 p-3">
        <View className="shrink">
          <Stepper
            hideLabel
            size={stepperSize}
            label={`${name}'s score`}
            testID={`entry-${side}`}
            value={values[score]}
            onChange={(points) => change({ [score]: points })}
            error={errorOf(score)}
          />
        </View>
        {values.kind === 'final' && target !== null && (
          <Button
            variant="outline"
            label={`To ${target}`}
            aria-label={`To ${target} for ${name}`}
            className="border-primary bg-primary-wash px-3"
            style={{ minHeight: stepperSize, minWidth: stepperSize * 1.4 }}
            onPress={() => change({ [score]: target })}
          />
        )}
        {ownSeats.map((seat) => (
          <View key={seat} className="w-full">
            <Stepper
              label={`${nameAt(players, seat)}'s own points`}
              testID={`entry-${seat}`}
              value={values[seat]}
              onChange={(points) => changeOwn(seat, points)}
              error={errorOf(seat)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

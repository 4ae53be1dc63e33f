import {
  COINS_PER_SIDE,
  queenBonus,
  rulesOf,
  sideOf,
  type Position,
  type Setup,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { SIDE_COLORS, sideOptions } from '@/components/setup';
import { ChoiceKeys, Labelled, NumberInput } from '@/components/shared';
import { colors } from '@/constants/theme';

import type { FieldProps } from './fieldProps';
import type { GameValues } from './gameValues';
import { numberOptions, QUEEN_LABEL, queenOptions, USUAL_BOARD_POINTS } from './options';

const POINTS_LABEL = 'Board points, queen included';
const COINS_LABEL = "Loser's coins left";

export function SideField({
  name,
  label,
  ...field
}: FieldProps & { name: 'winner' | 'retired'; label: string }): ReactElement {
  const side = field.values[name];
  return (
    <Labelled label={label} error={field.errorOf(name)}>
      <ChoiceKeys
        label={label}
        columns={field.wide ? 1 : 2}
        textSize={16}
        keySize={field.keySize}
        color={SIDE_COLORS[side ?? 'A']}
        options={sideOptions(field.players)}
        value={side}
        onChange={(chosen) => field.change({ [name]: chosen })}
      />
    </Labelled>
  );
}

export function PointsField({ values, errorOf, change, keySize }: FieldProps): ReactElement {
  const onChange = (points: number): void => change({ points });
  return (
    <Labelled label={POINTS_LABEL} error={errorOf('points')}>
      <ChoiceKeys
        label="Usual points"
        columns={7}
        textSize={18}
        keySize={keySize}
        options={numberOptions(0, USUAL_BOARD_POINTS)}
        value={values.points}
        onChange={onChange}
      >
        <NumberInput
          testID="entry-points"
          aria-label={POINTS_LABEL}
          invalid={Boolean(errorOf('points'))}
          value={values.points ?? 0}
          onChange={onChange}
          style={{ height: keySize, fontSize: keySize * 0.4 }}
          className="min-h-0 rounded-[12px] px-0 py-0 text-center font-bold"
        />
      </ChoiceKeys>
    </Labelled>
  );
}

export function CoinsField({ values, errorOf, change, keySize }: FieldProps): ReactElement {
  return (
    <Labelled label={COINS_LABEL} error={errorOf('coins')}>
      <ChoiceKeys
        label={COINS_LABEL}
        columns={5}
        textSize={18}
        keySize={keySize}
        options={numberOptions(0, COINS_PER_SIDE)}
        value={values.coins}
        onChange={(coins) => change({ coins })}
      />
    </Labelled>
  );
}

export function QueenField(field: FieldProps): ReactElement {
  const { setup, players, values, wide } = field;
  const options = queenOptions(setup, players);
  return (
    <Labelled
      label={values.kind === 'final' ? "The last board's queen, covered by" : QUEEN_LABEL}
      error={field.errorOf('queen')}
    >
      <ChoiceKeys
        label={QUEEN_LABEL}
        columns={wide ? Math.ceil(options.length / 2) : 3}
        keySize={field.keySize}
        color={colors.queen}
        options={options}
        value={values.queen}
        onChange={(queen) => field.change({ queen })}
      />
    </Labelled>
  );
}

/** Such as "5 coins + queen 3 = 8", once the winner and the coins are chosen. */
export function boardSum(setup: Setup, before: Position, values: GameValues): string | null {
  const { winner, coins, queen } = values;
  if (!winner || coins === null) return null;
  const bonus = queenBonus(setup, before, winner, queen);
  const counted = `${coins} ${coins === 1 ? 'coin' : 'coins'}`;
  if (bonus > 0) return `${counted} + queen ${bonus} = ${coins + bonus}`;
  const value = rulesOf(setup).queen;
  const pastCutOff = value?.points && queen && queen !== 'none' && sideOf(queen) === winner;
  return `${counted} = ${coins}${pastCutOff ? ` (no queen past ${value.upTo})` : ''}`;
}

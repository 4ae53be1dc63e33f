import {
  QUEEN_NEEDED,
  scoreSchema,
  SEATS,
  SIDES,
  type Players,
  type Queen,
  type Setup,
  type Side,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { SIDE_COLORS, sideOptions } from '@/components/setup';
import { Banner, ChoiceChips, Stepper } from '@/components/shared';
import { Button } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';

import { QUEEN_LABEL, queenOptions } from './options';

export const WINNER_NEEDED = 'Choose the winner';

const boardSchema = z.object({
  winner: z.enum(SIDES, WINNER_NEEDED),
  points: scoreSchema,
  queen: z.enum([...SEATS, 'none'], QUEEN_NEEDED),
});
export type BoardEntry = z.infer<typeof boardSchema>;

interface SimpleBoardFormProps {
  setup: Setup;
  players: Players;
  initial?: { winner?: Side | null; points?: number; queen?: Queen | null };
  submitLabel?: string;
  onSave: (board: BoardEntry) => unknown;
}

/** The result of one carrom board. Nothing is preselected, and the queen must be answered. */
export function SimpleBoardForm({
  setup,
  players,
  initial,
  submitLabel = 'Save game',
  onSave,
}: SimpleBoardFormProps): ReactElement {
  const { control, submit, busy, failure } = useSchemaForm({
    schema: boardSchema,
    defaultValues: {
      winner: initial?.winner ?? undefined,
      points: initial?.points ?? 0,
      queen: initial?.queen ?? undefined,
    },
    onSubmit: onSave,
  });

  return (
    <View className="gap-4">
      <Controller
        control={control}
        name="winner"
        render={({ field, fieldState }) => (
          <ChoiceChips
            label="Winner"
            color={SIDE_COLORS[field.value]}
            options={sideOptions(players)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="points"
        render={({ field, fieldState }) => (
          <Stepper
            label="Board points, queen included"
            hint="As the players count them."
            testID="entry-points"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="queen"
        render={({ field, fieldState }) => (
          <ChoiceChips
            label={QUEEN_LABEL}
            color={colors.queen}
            options={queenOptions(setup, players)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button label={submitLabel} busy={busy} onPress={submit} />
      <Banner tone="error" text={failure} />
    </View>
  );
}

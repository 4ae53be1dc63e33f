import {
  checkFinalScore,
  scoreSchema,
  sideName,
  SIDES,
  targetOf,
  type MatchAction,
  type Players,
  type Setup,
} from '@club-scoreboard/core';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { SIDE_COLORS } from '@/components/setup';
import { Banner, Stepper } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';

const scoresSchema = z.object({ scoreA: scoreSchema, scoreB: scoreSchema });
export type Scores = z.infer<typeof scoresSchema>;

interface QuickScoreFormProps {
  setup: Setup;
  players: Players;
  initial?: Scores;
  submitLabel?: string;
  /** Hears the numbers as they are entered, possible or not. */
  onDraft?: (scores: Scores) => void;
  onSave: (action: Extract<MatchAction, { type: 'final' }>) => unknown;
}

/** The final score of one table tennis game. It saves only what the rules allow. */
export function QuickScoreForm({
  setup,
  players,
  initial,
  submitLabel = 'Save',
  onDraft,
  onSave,
}: QuickScoreFormProps): ReactElement {
  const form = useSchemaForm({
    schema: scoresSchema,
    defaultValues: { scoreA: initial?.scoreA ?? 0, scoreB: initial?.scoreB ?? 0 },
    onSubmit: ({ scoreA, scoreB }) =>
      checkFinalScore(setup.format, scoreA, scoreB) ?? onSave({ type: 'final', scoreA, scoreB }),
  });
  const { isSubmitted, errors } = form.formState;
  const { scoreA, scoreB } = form.watch();
  useEffect(() => onDraft?.({ scoreA, scoreB }), [onDraft, scoreA, scoreB]);
  const checked = isSubmitted && !errors.scoreA && !errors.scoreB;
  const problem = checked ? checkFinalScore(setup.format, scoreA, scoreB) : null;
  const target = targetOf(setup.format);

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        {SIDES.map((side) => {
          const name = sideName(players, side);
          return (
            <View
              key={side}
              className="min-w-[280px] max-w-full flex-1 overflow-hidden rounded-xl border border-line bg-surface"
            >
              <Text
                variant="strong"
                className="px-4 py-3 text-lg text-white"
                style={{ backgroundColor: SIDE_COLORS[side] }}
              >
                {name}
              </Text>
              <Controller
                control={form.control}
                name={`score${side}`}
                render={({ field, fieldState }) => (
                  <View className="flex-row flex-wrap items-start justify-between gap-2 p-3">
                    <View className="shrink">
                      <Stepper
                        hideLabel
                        label={`${name}'s score`}
                        testID={`entry-${side}`}
                        value={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                      />
                    </View>
                    <Button
                      variant="text"
                      label={`To ${target}`}
                      aria-label={`To ${target} for ${name}`}
                      onPress={() => field.onChange(target)}
                    />
                  </View>
                )}
              />
            </View>
          );
        })}
      </View>
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      <Banner tone="error" text={problem ?? form.failure} />
    </View>
  );
}

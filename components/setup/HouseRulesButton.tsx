import {
  hasOwnTarget,
  HOUSE_RULE_SCHEMAS,
  houseRulesOf,
  numberIn,
  withHouseRules,
  type HouseRule,
  type Setup,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormDialog, FormField, Segmented } from '@/components/shared';
import { Button, Text } from '@/components/ui';

import type { SetupProps } from './sides';

const SETS = [
  { value: 1, label: '1 set' },
  { value: 3, label: 'Best of 3 sets' },
] as const;

/** An empty field is no rule. */
function typedRule(rule: HouseRule): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((typed) => (typed.trim() ? numberIn(typed) : undefined))
    .pipe(HOUSE_RULE_SCHEMAS[rule]);
}

const fieldsSchema = z.object({
  target: typedRule('target'),
  boardLimit: typedRule('boardLimit'),
  minutes: typedRule('minutes'),
  bestOf: z.literal([1, 3]),
  queenPoints: typedRule('queenPoints'),
  queenUpTo: typedRule('queenUpTo'),
});

function schemaFor(setup: Setup): typeof fieldsSchema {
  return fieldsSchema
    .refine((rules) => rules.target !== undefined || !hasOwnTarget(withHouseRules(setup, rules)), {
      path: ['target'],
      message: 'Enter the points that win a set',
    })
    .refine((rules) => rules.queenPoints !== undefined || rules.queenUpTo === undefined, {
      path: ['queenPoints'],
      message: "Enter the queen's value, or clear its cut-off",
    });
}

function typedRules(setup: Setup): z.input<typeof fieldsSchema> {
  const rules = houseRulesOf(setup);
  const typed = (rule: HouseRule): string => String(rules[rule] ?? '');
  return {
    target: typed('target'),
    boardLimit: typed('boardLimit'),
    minutes: typed('minutes'),
    bestOf: rules.bestOf === 3 ? 3 : 1,
    queenPoints: typed('queenPoints'),
    queenUpTo: typed('queenUpTo'),
  };
}

/** Carrom's target, limits and queen, out of the way until they are asked for. */
export function HouseRulesButton({ value, onChange }: SetupProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="tune"
        label="House rules"
        className="px-2"
        onPress={() => setOpen(true)}
      />
      <FormDialog
        open={open}
        title="House rules"
        submitLabel="Use these rules"
        schema={schemaFor(value)}
        defaultValues={typedRules(value)}
        onSubmit={(rules) => onChange(withHouseRules(value, rules))}
        onClose={() => setOpen(false)}
      >
        {({ control }) => {
          const field = (name: HouseRule, label: string, whenEmpty: string): ReactElement => (
            <View className="min-w-[120px] flex-1">
              <FormField
                control={control}
                name={name}
                label={label}
                placeholder={whenEmpty}
                inputMode="numeric"
                selectTextOnFocus
              />
            </View>
          );
          return (
            <>
              <View className="flex-row">{field('target', 'Target', 'Points that win a set')}</View>
              <View className="flex-row flex-wrap gap-3">
                {field('boardLimit', 'Boards at most', 'No limit')}
                {field('minutes', 'Minutes at most', 'No limit')}
              </View>
              <Controller
                control={control}
                name="bestOf"
                render={({ field: { value: sets, onChange: setSets } }) => (
                  <Segmented label="Sets" options={SETS} value={sets} onChange={setSets} />
                )}
              />
              <View className="flex-row flex-wrap gap-3">
                {field('queenPoints', "Queen's value", 'Not added')}
                {field('queenUpTo', 'Counts up to', 'Any total')}
              </View>
              <Text variant="caption">
                With a value, the app adds the queen for the winner of a board who covered it.
              </Text>
            </>
          );
        }}
      </FormDialog>
    </>
  );
}

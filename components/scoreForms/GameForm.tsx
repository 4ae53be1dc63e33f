import {
  endedEarly,
  entrySetup,
  rulesOf,
  setIsUntouched,
  SIDES,
  tryActions,
  type MatchState,
  type Players,
  type Setup,
  type TypedAction,
} from '@club-scoreboard/core';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Labelled } from '@/components/shared';
import { Button, Input, Switch, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';

import { boardSum, CoinsField, PointsField, QueenField, SideField } from './BoardFields';
import type { FieldProps } from './fieldProps';
import { actionsOf, gameFormSchema, usualKind, type GameKind, type GameValues } from './gameValues';
import { SideScore } from './SideScore';

interface GameFormProps {
  setup: Setup;
  players: Players;
  /** The match before this game. */
  before: MatchState;
  initial: GameValues;
  /** A new value starts the form afresh. Unlike `key`, it leaves `besideSave` under the finger. */
  resetKey?: number;
  /** For a result typed in afterwards, which can also say that time was up or a side gave up. */
  afterwards?: boolean;
  /** Offers no other way to enter the game than the one that it starts with. */
  oneKind?: boolean;
  wide?: boolean;
  keySize?: number;
  submitLabel: (values: GameValues) => string;
  /** Buttons that stand before Save. */
  besideSave?: ReactNode;
  /** Hears the values as they are entered, possible or not. */
  onDraft?: (values: GameValues) => void;
  onSave: (actions: TypedAction[], values: GameValues) => unknown;
}

/** A field, with its share of the width in a form that is wide. */
type Column = [share: number, field: ReactElement];

function fieldsOf(field: FieldProps): Column[] {
  const { setup, values, errorOf, change } = field;
  const winner: Column = [2, <SideField key="winner" name="winner" label="Winner" {...field} />];
  const queen: Column = [3.4, <QueenField key="queen" {...field} />];
  const scores = SIDES.map((side): Column => [4, <SideScore key={side} side={side} {...field} />]);
  switch (values.kind) {
    case 'points':
      return [winner, [5.6, <PointsField key="points" {...field} />], queen];
    case 'coins':
      return [winner, [4.4, <CoinsField key="coins" {...field} />], queen];
    case 'sides':
      return [...scores, winner, queen];
    case 'final':
      return setup.sport === 'tt' ? scores : [...scores, queen];
    case 'retire':
      return [
        [2, <SideField key="retired" name="retired" label="Who gave up" {...field} />],
        ...scores,
      ];
    case 'written':
      return [
        winner,
        [
          4,
          <Labelled key="written" label="Score as written" error={errorOf('written')}>
            <Input
              aria-label="Score as written"
              placeholder="No score"
              value={values.written}
              onChangeText={(written) => change({ written })}
            />
          </Labelled>,
        ],
      ];
  }
}

/** The other ways in which this game can be entered, each with the label of its button. */
function otherKinds(props: GameFormProps, kind: GameKind): [GameKind, string][] {
  const { setup, before, afterwards, oneKind } = props;
  const { addsUp, queen } = rulesOf(setup);
  const usual = usualKind(setup);
  if (oneKind) return [];
  if (kind === 'retire') return [[usual, 'It was played out']];
  if (kind === 'written') return [[usual, 'Enter it by the rules']];
  const kinds: [GameKind, string][] = [];
  if (kind === 'coins') kinds.push(['points', 'Type the points']);
  if (kind === 'points' && queen) kinds.push(['coins', 'Count the coins']);
  if (setup.sport === 'carrom' && kind === 'final') kinds.push([usual, 'Board by board']);
  else if (addsUp && setIsUntouched(setup, before)) kinds.push(['final', 'Final score alone']);
  if (afterwards) kinds.push(['retire', 'Retire or walkover']);
  return kinds;
}

function noteOn(setup: Setup, before: MatchState, values: GameValues): string | null {
  if (values.kind === 'coins') return boardSum(setup, before, values) ?? '';
  if (values.kind !== 'final' || setup.sport === 'tt') return null;
  return endedEarly(setup, values) ? 'Ended early' : '';
}

/** One table tennis game, or one carrom board or set. It saves only what the rules allow. */
export function GameForm(props: GameFormProps): ReactElement {
  const { setup, players, before, initial, afterwards, wide = false, onDraft, onSave } = props;
  const { keySize = sizes.touch } = props;
  const problemWith = (entered: GameValues): string | null =>
    tryActions(entrySetup(setup), before, actionsOf(setup, entered)).problem;
  const form = useSchemaForm({
    schema: gameFormSchema(setup),
    defaultValues: initial,
    onSubmit: (entered) => problemWith(entered) ?? onSave(actionsOf(setup, entered), entered),
  });
  // The form's own `isSubmitted` turns true after the reset that a save brings about.
  const [isSubmitted, setSubmitted] = useState(false);
  const lastResetKey = useRef(props.resetKey);
  useLayoutEffect(() => {
    if (lastResetKey.current === props.resetKey) return;
    lastResetKey.current = props.resetKey;
    form.reset(initial);
    setSubmitted(false);
  }, [form, initial, props.resetKey]);
  const submit = (): void => {
    setSubmitted(true);
    form.submit();
  };
  const { errors } = form.formState;
  const values = form.watch();
  const change = (changes: Partial<GameValues>): void => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof GameValues, value);
    }
    if (isSubmitted) void form.trigger();
    onDraft?.({ ...form.getValues() });
  };
  const errorOf: FieldProps['errorOf'] = (name) => errors[name]?.message;
  const problem =
    isSubmitted && !form.busy && Object.keys(errors).length === 0 ? problemWith(values) : null;
  const note = noteOn(setup, before, values);
  const oneBoard = rulesOf(setup).addsUp && ['points', 'coins', 'sides'].includes(values.kind);
  const kinds = otherKinds(props, values.kind);
  const failure = <Banner tone="error" text={problem ?? form.failure} />;

  return (
    <View className={wide ? 'grow justify-between gap-2' : 'gap-3'}>
      <View className={wide ? 'flex-row gap-3' : 'gap-3'}>
        {fieldsOf({ setup, players, values, errorOf, change, wide, keySize }).map(
          ([share, field]) => (
            <View key={field.key} style={wide && { flex: share }}>
              {field}
            </View>
          ),
        )}
      </View>
      {afterwards && oneBoard && (values.timeUp || !before.timeUp) && (
        <Switch
          label="Time's up after this board"
          value={values.timeUp}
          onChange={(timeUp) => change({ timeUp })}
        />
      )}
      <View className={wide ? 'flex-row items-center gap-3' : 'gap-2'}>
        <View className={wide ? 'flex-1' : undefined}>
          {wide && (problem ?? form.failure)
            ? failure
            : note !== null && (
                <Text testID="form-note" role="status" variant="strong" className="min-h-7 text-lg">
                  {note}
                </Text>
              )}
        </View>
        {kinds.length > 0 && (
          <View className="-mx-3 flex-row flex-wrap justify-between">
            {kinds.map(([kind, label]) => (
              <Button key={label} variant="text" label={label} onPress={() => change({ kind })} />
            ))}
          </View>
        )}
        <View className="flex-row items-center gap-2">
          {props.besideSave}
          <Button
            label={props.submitLabel(values)}
            className={wide ? 'min-w-[160px]' : 'flex-1 px-2'}
            busy={form.busy}
            onPress={submit}
          />
        </View>
      </View>
      {!wide && failure}
    </View>
  );
}

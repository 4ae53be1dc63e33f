import { seatsFor, SEATS, SPORTS, type Seat, type Setup } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Card, Screen, TwoColumns } from '@/components/layout';
import {
  HeadStartButton,
  seatOptions,
  SeatsLayout,
  ServePicker,
  SetupPickers,
} from '@/components/setup';
import { Banner, ChoiceKeys, Labelled } from '@/components/shared';
import { Button, Input, Text, useCramped } from '@/components/ui';
import { useSchemaForm } from '@/hooks/shared/useSchemaForm';
import { useAccount } from '@/stores/account';
import { startCasualMatch } from '@/stores/matches';

import {
  casualFormSchema,
  casualPlayers,
  defaultName,
  lastCasualForm,
  meAfterTyping,
  type CasualForm,
} from './casualForm';

const TWO_COLUMNS = 760;
const WHICH_IS_ME = 'Which one is you?';

export function CasualSetup(): ReactElement {
  const user = useAccount((account) => account.user);
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS;
  const cramped = useCramped();
  const last = lastCasualForm.useValue();
  const start = (chosen: CasualForm): void => {
    const id = startCasualMatch({
      setup: chosen.setup,
      players: casualPlayers(chosen, user?.displayName),
    });
    lastCasualForm.set(chosen);
    router.replace(`/match/${id}`);
  };
  const form = useSchemaForm({
    schema: casualFormSchema,
    defaultValues: last,
    onSubmit: start,
  });
  const { reset } = form;
  // Opened by its address, the screen can be drawn before the last setup has been read.
  useEffect(() => reset(last), [last, reset]);
  const values = form.watch();
  const { setup, me } = values;
  const seats = seatsFor(setup.teamSize);
  const players = casualPlayers(values, user?.displayName);

  const changeSetup = (next: Setup): void => {
    // An error on a seat that is no longer shown would block Start unseen.
    const gone = SEATS.filter((seat) => !seatsFor(next.teamSize).includes(seat));
    for (const seat of gone) {
      const field = casualFormSchema.shape.names.shape[seat];
      if (!field.safeParse(values.names[seat]).success) form.setValue(`names.${seat}`, '');
    }
    if (gone.some((seat) => seat === me)) form.setValue('me', 'none');
    form.setValue('setup', next);
  };
  const markAsMe = (seat: CasualForm['me']): void => {
    form.setValue('me', seat);
    form.setValue('playsAs', seat === 'none' ? undefined : values.names[seat]);
  };
  const nameField = (seat: Seat): ReactElement => (
    <Controller
      control={form.control}
      name={`names.${seat}`}
      render={({ field, fieldState: { error } }) => (
        <View className="gap-1">
          {/* Above its field, where the footer cannot cover it while the field is in view. */}
          {error && (
            <Text role="alert" variant="label" className="text-white">
              {error.message}
            </Text>
          )}
          <Input
            ref={field.ref}
            testID={`name-${seat}`}
            aria-label={`Player ${seats.indexOf(seat) + 1} name`}
            placeholder={defaultName(values, seat, user?.displayName)}
            autoCapitalize="words"
            autoCorrect={false}
            selectTextOnFocus
            invalid={Boolean(error)}
            value={field.value}
            onChangeText={(name) => {
              field.onChange(name);
              form.setValue('me', meAfterTyping(form.getValues(), seat, user?.displayName));
            }}
            className="border-transparent text-center font-bold"
          />
        </View>
      )}
    />
  );

  return (
    <Screen
      back
      wide={twoColumns}
      title="Casual game"
      subtitle={user ? 'Private to your account' : 'No account or network needed'}
      footer={
        <>
          <Banner tone="error" text={form.failure} />
          {user && !cramped && (
            <Labelled label={WHICH_IS_ME}>
              <ChoiceKeys<CasualForm['me']>
                label={WHICH_IS_ME}
                options={[...seatOptions(players, seats), { value: 'none', label: 'Not playing' }]}
                value={me}
                onChange={markAsMe}
              />
            </Labelled>
          )}
          <Button label="Start" onPress={form.submit} />
        </>
      }
    >
      <TwoColumns of="cards" sideBySide={twoColumns}>
        <Card>
          <SetupPickers usual sports={SPORTS} value={setup} onChange={changeSetup} />
        </Card>
        <Card>
          <Text variant="label">Names</Text>
          <SeatsLayout setup={setup} renderSeat={nameField} />
          <ServePicker value={setup} onChange={changeSetup} players={players} />
          <HeadStartButton value={setup} onChange={changeSetup} players={players} />
        </Card>
      </TwoColumns>
    </Screen>
  );
}

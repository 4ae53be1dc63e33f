import {
  defaultSetup,
  LIMITS,
  SPORTS,
  STATION_NOUNS,
  usualGameOf,
  type Club,
  type ClubSettings,
  type Sport,
  type Station,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Section } from '@/components/layout';
import { FormatRow } from '@/components/seating/FormatRow';
import { FormField, Labelled } from '@/components/shared';
import { IconButton } from '@/components/ui';
import { newId } from '@/hooks/club/actions';

import { SportChips } from './SportChips';

/** Labelled with the lowest number that is free. */
function newStation(sport: Sport, others: readonly Station[]): Station {
  const labels = new Set(others.map((station) => station.label));
  let number = 1;
  while (labels.has(`${STATION_NOUNS[sport]} ${number}`)) number += 1;
  return { id: newId(), sport, label: `${STATION_NOUNS[sport]} ${number}` };
}

/** A club plays the sports for which it has a station. */
export function StationFields({
  club,
  control,
}: {
  club: Club;
  control: Control<ClubSettings>;
}): ReactElement {
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'stations',
    keyName: 'key',
  });
  const stations = useWatch({ control, name: 'stations' });
  const error = useFormState({ control }).errors.stations;
  const sports = SPORTS.filter((sport) => fields.some((station) => station.sport === sport));

  // A sport that is switched back on gets its saved stations again.
  const stationsFor = (sport: Sport): Station[] =>
    [stations, club.stations]
      .map((list) => list.filter((station) => station.sport === sport))
      .find((list) => list.length > 0) ?? [newStation(sport, [])];

  return (
    <>
      <Card>
        <SportChips
          value={sports}
          onChange={(chosen) => replace(chosen.flatMap(stationsFor))}
          error={error?.root?.message ?? error?.message}
        />
      </Card>
      {sports.map((sport) => {
        const noun = STATION_NOUNS[sport];
        const rows = fields.flatMap((station, index) =>
          station.sport === sport ? { key: station.id, index } : [],
        );
        const add = {
          label: `Add ${noun.toLowerCase()}`,
          repeatable: true,
          disabled: rows.length >= LIMITS.stationsPerSport,
          onPress: () => append(newStation(sport, stations), { shouldFocus: false }),
        };
        return (
          <Section key={sport} title={`${noun}s · ${rows.length}`} action={add}>
            <Card className="gap-2 pr-2">
              {rows.map(({ key, index }, place) => (
                <View key={key} className="flex-row gap-1">
                  <View className="flex-1">
                    <FormField
                      control={control}
                      name={`stations.${index}.label`}
                      label={`Label of ${noun.toLowerCase()} ${place + 1}`}
                      hideLabel
                    />
                  </View>
                  <IconButton
                    icon="delete-outline"
                    label={`Remove ${noun.toLowerCase()} ${place + 1}`}
                    onPress={() => remove(index)}
                  />
                </View>
              ))}
            </Card>
            <Controller
              control={control}
              name={`usualGames.${sport}`}
              render={({ field }) => (
                <Labelled label="Usual game" hint={`Every ${noun.toLowerCase()} starts from it.`}>
                  <FormatRow
                    usual
                    value={field.value ?? defaultSetup(sport)}
                    onChange={(setup) => field.onChange(usualGameOf(setup))}
                  />
                </Labelled>
              )}
            />
          </Section>
        );
      })}
    </>
  );
}

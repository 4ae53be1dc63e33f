import {
  BEST_OF,
  bestOf,
  CARROM_FORMATS,
  CARROM_VARIANTS,
  defaultSetup,
  MODE_LABELS,
  MODES_BY_SPORT,
  TABLE_TENNIS_FORMATS,
  targetOf,
  TEAM_SIZE_LABELS,
  VARIANT_LABELS,
  withTeamSize,
  type Mode,
  type Setup,
  type Sport,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChips, Segmented } from '@/components/shared';

import { SportSwitch } from './SportSwitch';

export interface SetupProps {
  value: Setup;
  onChange: (setup: Setup) => void;
}

const TEAM_SIZES = ([1, 2] as const).map((value) => ({ value, label: TEAM_SIZE_LABELS[value] }));

const MODE_HINTS: Record<Mode, string> = {
  player: 'Tap each point. The board follows the serve.',
  quick: 'Enter only the final score.',
  simple: "Enter each game's result.",
  advance: 'Tap each point, for the player who made it.',
};

function TableTennisFormat({ value, onChange }: SetupProps): ReactElement {
  return (
    <>
      <Segmented
        label="Points in a game"
        options={TABLE_TENNIS_FORMATS.map((format) => ({
          value: format,
          label: `To ${targetOf(format)}`,
        }))}
        value={value.format}
        onChange={(format) => onChange({ ...value, format })}
      />
      <Segmented
        label="Games in the match"
        options={BEST_OF.map((games) => ({
          value: games,
          label: games === 1 ? '1 game' : `Best of ${games}`,
        }))}
        value={value.bestOf ?? 1}
        onChange={(games) => onChange({ ...value, bestOf: games })}
      />
    </>
  );
}

function CarromFormat({ value, onChange }: SetupProps): ReactElement {
  return (
    <>
      <ChoiceChips
        label="Format"
        options={CARROM_FORMATS.map((format) => {
          const games = bestOf({ ...value, format });
          return {
            value: format,
            label: games ? `Best of ${games}` : `${targetOf(format)} points`,
          };
        })}
        value={value.format}
        onChange={(format) => onChange({ ...value, format })}
      />
      <Segmented
        label="Variant"
        options={CARROM_VARIANTS.map((variant) => ({
          value: variant,
          label: VARIANT_LABELS[variant],
        }))}
        value={value.carromVariant ?? 'standard'}
        onChange={(carromVariant) => onChange({ ...value, carromVariant })}
      />
    </>
  );
}

/** Team size, format and mode. Given `sports`, it offers the choice of sport too. */
export function SetupPickers({
  value,
  onChange,
  sports = [],
  hideMode = false,
}: SetupProps & { sports?: readonly Sport[]; hideMode?: boolean }): ReactElement {
  const Format = value.sport === 'tt' ? TableTennisFormat : CarromFormat;
  const changeSport = (sport: Sport): void => {
    if (sport !== value.sport) onChange(withTeamSize(defaultSetup(sport), value.teamSize));
  };
  return (
    <View className="gap-3">
      <SportSwitch sports={sports} value={value.sport} onChange={changeSport} />
      <Segmented
        hideLabel
        label="Team size"
        options={TEAM_SIZES}
        value={value.teamSize}
        onChange={(teamSize) => onChange(withTeamSize(value, teamSize))}
      />
      <Format value={value} onChange={onChange} />
      {!hideMode && (
        <Segmented<Mode>
          label="Mode"
          hint={MODE_HINTS[value.mode]}
          options={MODES_BY_SPORT[value.sport].map((mode) => ({
            value: mode,
            label: MODE_LABELS[mode],
          }))}
          value={value.mode}
          onChange={(mode) => onChange({ ...value, mode })}
        />
      )}
    </View>
  );
}

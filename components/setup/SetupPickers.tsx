import {
  BEST_OF,
  CARROM_FORMATS,
  CARROM_VARIANTS,
  defaultSetup,
  formatLabel,
  MODE_LABELS,
  MODES_BY_SPORT,
  rulesOf,
  TABLE_TENNIS_FORMATS,
  TEAM_SIZE_LABELS,
  VARIANT_LABELS,
  withFormat,
  withTeamSize,
  type Mode,
  type Players,
  type Setup,
  type Sport,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Labelled, Segmented } from '@/components/shared';

import { HeadStartButton } from './HeadStartButton';
import { HouseRulesButton } from './HouseRulesButton';
import type { SetupProps } from './sides';
import { SportSwitch } from './SportSwitch';

const TEAM_SIZES = ([1, 2] as const).map((value) => ({ value, label: TEAM_SIZE_LABELS[value] }));

const MODE_HINTS: Record<Mode, string> = {
  player: 'Tap each point. The scoreboard follows the serve.',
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
          label: `To ${rulesOf({ format }).target}`,
        }))}
        value={value.format}
        onChange={(format) => onChange(withFormat(value, format))}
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

function queenHint(setup: Setup): string | undefined {
  const { queen } = rulesOf(setup);
  if (!queen) return undefined;
  return `Queen ${queen.points}${queen.upTo === null ? '' : `, up to ${queen.upTo}`}`;
}

function CarromFormat({ value, onChange }: SetupProps): ReactElement {
  const labelOf = (setup: Setup): string => formatLabel({ ...setup, carromVariant: 'standard' });
  // The setup in hand comes last: it replaces the format of its name, or adds its house rules' own.
  const offered = [...CARROM_FORMATS.map((format) => withFormat(value, format)), value];
  const byLabel = new Map(offered.map((setup) => [labelOf(setup), setup]));
  return (
    <>
      <Labelled label="Format" hint={queenHint(value)}>
        <View role="radiogroup" aria-label="Format" className="flex-row flex-wrap gap-2">
          {[...byLabel].map(([label, setup]) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              checked={setup === value}
              onPress={() => onChange(setup)}
            />
          ))}
          <HouseRulesButton value={value} onChange={onChange} />
        </View>
      </Labelled>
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

interface SetupPickersProps extends SetupProps {
  /** Offers the choice of sport too. */
  sports?: readonly Sport[];
  hideMode?: boolean;
  hideTeamSize?: boolean;
  /** Leaves out the head start, which belongs to one pairing. */
  usual?: boolean;
  /** Whoever is seated so far, to name the side that gets a head start. */
  players?: Players;
}

/** Team size, format and mode. */
export function SetupPickers({
  value,
  onChange,
  sports = [],
  hideMode = false,
  hideTeamSize = false,
  usual = false,
  players = [],
}: SetupPickersProps): ReactElement {
  const Format = value.sport === 'tt' ? TableTennisFormat : CarromFormat;
  const changeSport = (sport: Sport): void => {
    if (sport !== value.sport) onChange(withTeamSize(defaultSetup(sport), value.teamSize));
  };
  return (
    <View className="gap-3">
      <SportSwitch sports={sports} value={value.sport} onChange={changeSport} />
      {!hideTeamSize && (
        <Segmented
          hideLabel
          label="Team size"
          options={TEAM_SIZES}
          value={value.teamSize}
          onChange={(teamSize) => onChange(withTeamSize(value, teamSize))}
        />
      )}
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
      {!usual && <HeadStartButton value={value} onChange={onChange} players={players} />}
    </View>
  );
}

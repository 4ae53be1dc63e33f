import {
  nameAt,
  otherSide,
  seatsFor,
  seatsOfSide,
  sideOf,
  startState,
  tossForServe,
  withFirstServer,
  type Players,
  type Seat,
  type ServePair,
  type Setup,
} from '@club-scoreboard/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/shared';
import { Button } from '@/components/ui';

import { seatOptions, SIDE_COLORS, type SetupProps } from './sides';

export const SERVE_ICONS = { tt: 'sports-tennis', carrom: 'adjust' } as const;

interface ServeChoicesProps {
  pair: ServePair;
  setup: Setup;
  players: Players;
  when: 'first' | 'next' | 'this board';
  hint?: string;
  onServer: (seat: Seat) => void;
  onReceiver: (seat: Seat) => void;
  /** Stands beside the choice of server. */
  children?: ReactNode;
}

export function ServeChoices({
  pair,
  setup: { sport, teamSize },
  players,
  when,
  hint,
  onServer,
  onReceiver,
  children,
}: ServeChoicesProps): ReactElement {
  const receivers = otherSide(sideOf(pair.server));
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="min-w-[60%] flex-1">
          <ChoiceChips
            label={`${sport === 'tt' ? 'Serves' : 'Breaks'} ${when}`}
            hint={hint}
            color={SIDE_COLORS[sideOf(pair.server)]}
            options={seatOptions(players, seatsFor(teamSize))}
            value={pair.server}
            onChange={onServer}
          />
        </View>
        {children}
      </View>
      {sport === 'tt' && teamSize === 2 && (
        <ChoiceChips
          label={`Receives ${when}`}
          color={SIDE_COLORS[receivers]}
          options={seatOptions(players, seatsOfSide(receivers, teamSize))}
          value={pair.receiver}
          onChange={onReceiver}
        />
      )}
    </View>
  );
}

/** Who serves and receives, or breaks, first, with a toss. Quick mode follows no serve. */
export function ServePicker({
  value,
  onChange,
  players,
}: SetupProps & { players: Players }): ReactElement | null {
  const [tossed, setTossed] = useState<Seat | undefined>();
  if (value.mode === 'quick') return null;

  const pair = startState(value);
  const toss = (): void => {
    const drawn = tossForServe(value, Math.random);
    setTossed(drawn.firstServer);
    onChange(drawn);
  };
  return (
    <ServeChoices
      when="first"
      pair={pair}
      setup={value}
      players={players}
      hint={tossed === pair.server ? `${nameAt(players, tossed)} won the toss` : undefined}
      onServer={(seat) => onChange(withFirstServer(value, seat))}
      onReceiver={(firstReceiver) => onChange({ ...value, firstReceiver })}
    >
      <Button
        repeatable
        variant="outline"
        icon="casino"
        label="Toss"
        className="mt-[26px]"
        onPress={toss}
      />
    </ServeChoices>
  );
}

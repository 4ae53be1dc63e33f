import { seatsFor, seatsOfSide, sideOf, SIDES, type Seat } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SIDE_COLORS } from '@/components/setup';
import { NameText, PeopleChips, QueryState } from '@/components/shared';
import { Button, Pressable } from '@/components/ui';
import { usePlayers } from '@/hooks/players/usePlayers';

import type { DraftProps } from './ResultDialog';

interface Candidate {
  playerId: string;
  name: string;
}

interface SeatPickerProps extends DraftProps {
  clubId: string;
  /** Who came that night. */
  people: readonly Candidate[];
  /** Offers only them, until the club's other players are asked for. */
  peopleFirst?: boolean;
}

/** A name fills the next empty seat. A tap on a seat gives it to someone else. */
export function SeatPicker({
  clubId,
  people,
  peopleFirst,
  draft,
  change,
}: SeatPickerProps): ReactElement {
  const { setup, players } = draft;
  const clubPlayers = usePlayers(clubId);
  const [showsAll, setShowsAll] = useState(!peopleFirst);
  const [tapped, setTapped] = useState<Seat>();
  const seats = [...seatsFor(setup.teamSize)].sort();
  const playerAt = (seat: Seat): (typeof players)[number] | undefined =>
    players.find((player) => player.seat === seat);
  const seatOf = (id: string): Seat | undefined =>
    players.find(({ playerId }) => playerId === id)?.seat;
  const open = seats.find((seat) => seat === tapped) ?? seats.find((seat) => !playerAt(seat));

  /** Someone who has a seat already changes places with whoever has this one. */
  const place = (seat: Seat, { playerId, name }: Candidate): void => {
    const [from, replaced] = [seatOf(playerId), playerAt(seat)];
    const others = players.filter((player) => player.seat !== seat && player.seat !== from);
    const moved = replaced && from && from !== seat ? [{ ...replaced, seat: from }] : [];
    const unpicks = from && !replaced;
    change({ players: unpicks ? others : [...others, ...moved, { seat, playerId, name }] });
    setTapped(undefined);
  };

  const chips = (seat: Seat, candidates: readonly Candidate[]): ReactElement => {
    const names = new Map(candidates.map(({ playerId, name }) => [playerId, name]));
    return (
      <PeopleChips
        candidates={[...names].map(([id, name]) => ({ id, name }))}
        picked={players.flatMap(({ playerId }) => playerId ?? [])}
        onToggle={(playerId) => place(seat, { playerId, name: names.get(playerId) ?? '' })}
        colorOf={(id) => SIDE_COLORS[sideOf(seatOf(id) ?? seat)]}
      />
    );
  };

  const seatButton = (seat: Seat): ReactElement => (
    <Pressable
      key={seat}
      role="button"
      aria-label={`Seat ${seat}: ${playerAt(seat)?.name ?? 'empty'}`}
      onPress={() => setTapped(seat === tapped ? undefined : seat)}
      className={`min-h-12 flex-row items-center justify-center rounded-lg border-2 px-2 active:opacity-70 ${seat === open ? 'border-white' : 'border-transparent bg-black/20'}`}
    >
      <NameText
        variant="strong"
        className="text-white"
        name={playerAt(seat)?.name ?? (seat === open ? 'Tap a name' : '')}
      />
    </Pressable>
  );

  return (
    <>
      <View className="flex-row gap-1 overflow-hidden rounded-xl">
        {SIDES.map((side) => (
          <View
            key={side}
            className="flex-1 gap-1.5 p-1.5"
            style={{ backgroundColor: SIDE_COLORS[side] }}
          >
            {seatsOfSide(side, setup.teamSize).map(seatButton)}
          </View>
        ))}
      </View>
      {open && !showsAll && (
        <>
          {chips(open, people)}
          <Button variant="text" label="Someone else" onPress={() => setShowsAll(true)} />
        </>
      )}
      {open && showsAll && (
        <QueryState query={clubPlayers}>
          {(all) => chips(open, [...all.filter(({ kind }) => kind !== 'guest'), ...people])}
        </QueryState>
      )}
    </>
  );
}

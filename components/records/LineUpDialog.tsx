import { seatsFor, sideOf, type NightRecord, type Seat, type Setup } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { SeatsLayout, SetupPickers, SIDE_COLORS } from '@/components/setup';
import { DialogFailure, PeopleChips, toggled } from '@/components/shared';
import { Button, Dialog, Text } from '@/components/ui';
import { useClub } from '@/hooks/club/useClubs';

export interface NamedLineUp {
  setup: Setup;
  players: { seat: Seat; checkInId: string; name: string }[];
}

interface LineUpDialogProps {
  night: NightRecord;
  initial: Setup;
  onDone: (lineUp: NamedLineUp) => void;
  onClose: () => void;
}

/** Who played what, among everyone who checked in that night. */
export function LineUpDialog({ night, initial, onDone, onClose }: LineUpDialogProps): ReactElement {
  const sports = useClub(night.clubId).data?.sports;
  const [setup, setSetup] = useState(initial);
  const [picks, setPicks] = useState<string[]>([]);
  const [tried, setTried] = useState(false);

  const seats = [...seatsFor(setup.teamSize)].sort();
  const players = seats.flatMap((seat, index) => {
    const person = night.people.find(({ checkInId }) => checkInId === picks[index]);
    return person ? { seat, checkInId: person.checkInId, name: person.name } : [];
  });
  const picked = players.map((player) => player.checkInId);
  const complete = players.length === seats.length;
  // With every seat taken, the newcomer replaces whoever was picked last.
  const toggle = (id: string): void =>
    setPicks(toggled(complete && !picked.includes(id) ? picked.slice(0, -1) : picked, id));

  return (
    <Dialog
      open
      title="Add a result"
      onClose={onClose}
      footer={
        <>
          <DialogFailure text={tried && !complete ? `Choose ${seats.length} players` : null} />
          <Button variant="outline" label="Cancel" onPress={onClose} />
          <Button
            label="Next"
            onPress={() => (complete ? onDone({ setup, players }) : setTried(true))}
          />
        </>
      }
    >
      <SetupPickers hideMode value={setup} onChange={setSetup} sports={sports} />
      <SeatsLayout
        setup={setup}
        renderSeat={(seat) => (
          <Text variant="strong" numberOfLines={1} className="text-center text-white">
            {players.find((player) => player.seat === seat)?.name ?? 'Tap a name'}
          </Text>
        )}
      />
      <PeopleChips
        candidates={night.people.map(({ checkInId, name }) => ({ id: checkInId, name }))}
        picked={picked}
        onToggle={toggle}
        colorOf={(id) => SIDE_COLORS[sideOf(seats[picked.indexOf(id)] ?? 'A1')]}
      />
    </Dialog>
  );
}

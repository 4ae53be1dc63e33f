import {
  correctedState,
  entrySetup,
  fillsEverySeat,
  matchTitle,
  scoreLine,
  seatsFor,
  TEAM_SIZE_LABELS,
  usualGame,
  usualGameOf,
  withTeamSize,
  type Club,
  type Entry,
  type NightRecord,
  type Setup,
  type Sport,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { FormatRow } from '@/components/seating/FormatRow';
import { SportSwitch } from '@/components/setup';
import { Banner, Segmented } from '@/components/shared';

import { NewResultDialog } from './NewResultDialog';
import type { Draft, DraftProps } from './ResultDialog';
import { SeatPicker } from './SeatPicker';

const TEAM_SIZES = ([1, 2] as const).map((value) => ({ value, label: TEAM_SIZE_LABELS[value] }));

/** The club's usual game, or where it has set none, what was last played that night. */
function startingSetup(club: Club, { matches }: NightRecord, sport: Sport): Setup {
  const lastPlayed = matches.filter(({ setup }) => setup.sport === sport).at(-1)?.setup;
  return entrySetup(usualGameOf(club.usualGames[sport] ?? lastPlayed ?? usualGame(club, sport)));
}

interface AddResultDialogProps {
  club: Club;
  night: NightRecord;
  sport: Sport;
  onAdded: (sport: Sport) => void;
  onClose: () => void;
}

/** On a night that has closed it stays open, for the next result on the sheet. */
export function AddResultDialog({
  club,
  night,
  sport,
  onAdded,
  onClose,
}: AddResultDialogProps): ReactElement {
  const [added, setAdded] = useState<{ setup: Setup; summary: string }[]>([]);
  const last = added.at(-1);
  const isTonight = night.closedAt === null;

  const lineUp = ({ draft, change }: DraftProps): ReactElement => {
    const { setup, players } = draft;
    const changeGame = (to: Setup): void => {
      const seated = players.filter(({ seat }) => seatsFor(to.teamSize).includes(seat));
      change({ setup: to, players: seated, ...(to.sport !== setup.sport && { games: [] }) });
    };
    return (
      <>
        <Banner icon="check" text={last?.summary} />
        {/* Once the players are chosen, the score needs the room. */}
        {!fillsEverySeat(players, setup.teamSize) && (
          <>
            <SportSwitch
              sports={club.sports}
              value={setup.sport}
              onChange={(to) => to !== setup.sport && changeGame(startingSetup(club, night, to))}
            />
            <Segmented
              hideLabel
              label="Team size"
              options={TEAM_SIZES}
              value={setup.teamSize}
              onChange={(size) => changeGame(withTeamSize(setup, size))}
            />
          </>
        )}
        <FormatRow
          hideMode
          sports={club.sports}
          value={setup}
          onChange={changeGame}
          players={players}
        />
        <SeatPicker
          clubId={night.clubId}
          people={night.people}
          peopleFirst={isTonight}
          draft={draft}
          change={change}
        />
      </>
    );
  };

  const goOn = ({ setup, players }: Draft, entries: Entry[]): void => {
    onAdded(setup.sport);
    if (isTonight) return onClose();
    const score = scoreLine(setup, correctedState({ setup, entries }).games);
    setAdded([
      ...added,
      { setup: usualGameOf(setup), summary: `Added: ${matchTitle(players)}, ${score}` },
    ]);
  };

  return (
    <NewResultDialog
      key={added.length}
      night={night}
      setup={last?.setup ?? startingSetup(club, night, sport)}
      players={[]}
      lineUp={lineUp}
      closeLabel={last && 'Done'}
      onAdded={goOn}
      onClose={onClose}
    />
  );
}

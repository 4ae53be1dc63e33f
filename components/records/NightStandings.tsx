import {
  playerStandings,
  teamStandings,
  type MatchSummary,
  type PlayerStanding,
  type Sport,
  type TeamStanding,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { TwoColumns } from '@/components/layout';

import { StandingsTable, type Column } from './StandingsTable';

function signed(margin: number): string {
  return margin > 0 ? `+${margin}` : String(margin);
}

const TEAM_COLUMNS: Column<TeamStanding>[] = [
  { label: 'Won', value: (team) => team.wins },
  { label: 'Lost', value: (team) => team.losses },
  { label: 'Margin', value: (team) => signed(team.points - team.pointsAgainst) },
];

const PLAYED: Column<PlayerStanding> = { label: 'Played', value: (row) => row.wins + row.losses };
const POINTS: Column<PlayerStanding> = { label: 'Points', value: (row) => row.points };

const PLAYER_COLUMNS: Record<Sport, Column<PlayerStanding>[]> = {
  tt: [PLAYED, POINTS],
  carrom: [PLAYED, { label: 'Queens', value: (row) => row.queens }, POINTS],
};

export function NightStandings({
  sport,
  matches,
}: {
  sport: Sport;
  matches: MatchSummary[];
}): ReactElement | null {
  const teams = teamStandings(matches);
  if (teams.length === 0) return null;
  return (
    <TwoColumns>
      <StandingsTable
        testID="team-standings"
        title="Team standings"
        noun="Team"
        columns={TEAM_COLUMNS}
        rows={teams}
      />
      <StandingsTable
        testID="player-points"
        title="Points by player"
        noun="Player"
        columns={PLAYER_COLUMNS[sport]}
        rows={playerStandings(matches)}
        noteOf={(player) => (player.guest ? 'Guest' : null)}
      />
    </TwoColumns>
  );
}

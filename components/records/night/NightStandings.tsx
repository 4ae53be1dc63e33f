import {
  countOf,
  playerStandings,
  teamStandings,
  type MatchSummary,
  type PlayerStanding,
  type TeamStanding,
} from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { TwoColumns } from '@/components/layout';

import { StandingsTable, type Column } from './StandingsTable';

function signed(margin: number): string {
  return margin > 0 ? `+${margin}` : String(margin);
}

const TEAM_COLUMNS: Column<TeamStanding>[] = [
  { label: 'Won', value: (team) => team.wins, narrow: true },
  { label: 'Lost', value: (team) => team.losses, narrow: true },
  { label: 'Margin', value: (team) => signed(team.points - team.pointsAgainst) },
];

const PLAYER_COLUMNS: Column<PlayerStanding>[] = [
  { label: 'Played', value: (player) => player.wins + player.losses },
  { label: 'Won', value: (player) => player.wins, narrow: true },
  { label: 'Lost', value: (player) => player.losses, narrow: true },
  { label: 'Points', value: (player) => player.points },
];

function noteOn({ guest, queens }: PlayerStanding): string {
  return [guest && 'Guest', queens > 0 && countOf(queens, 'queen')].filter(Boolean).join(' · ');
}

export function NightStandings({
  clubId,
  matches,
}: {
  clubId: string;
  matches: MatchSummary[];
}): ReactElement | null {
  const teams = teamStandings(matches);
  if (teams.length === 0) return null;
  return (
    <TwoColumns>
      <StandingsTable
        clubId={clubId}
        testID="team-standings"
        title="Team standings"
        noun="Team"
        columns={TEAM_COLUMNS}
        rows={teams}
      />
      <StandingsTable
        clubId={clubId}
        testID="player-points"
        title="Player standings"
        noun="Player"
        columns={PLAYER_COLUMNS}
        rows={playerStandings(matches)}
        noteOf={noteOn}
      />
    </TwoColumns>
  );
}

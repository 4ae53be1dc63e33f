import {
  byWins,
  entrantName,
  fixtureBetween,
  gridCell,
  queueFor,
  ranked,
  sideOf,
  SPORT_LABELS,
  type GridCell,
  type Group,
  type Sport,
  type Tally,
} from '@club-scoreboard/core';

import { teamName } from '@/components/night/wording';
import type { Night } from '@/hooks/night/useNight';

import { LIST, type WallList, type WallRow } from './listLayout';

function bySport(night: Night, title: string, rowsOf: (sport: Sport) => WallRow[]): WallList[] {
  const { sports } = night.club;
  return sports
    .map((sport) => ({
      title: sports.length > 1 ? `${title} · ${SPORT_LABELS[sport].toLowerCase()}` : title,
      rows: rowsOf(sport),
    }))
    .filter(({ rows }) => rows.length > 0);
}

export function queueLists(night: Night): WallList[] {
  const lists = bySport(night, 'Up Next', (sport) =>
    queueFor(night, sport).map(({ checkInIds }, index) => ({
      place: index + 1,
      name: teamName(night.people, checkInIds),
    })),
  );
  return lists.length > 0 ? lists : [{ title: 'Up Next', rows: [], note: 'Nobody waiting' }];
}

/** By person, and ranked as the leaderboard is. */
export function standingsLists(night: Night): WallList[] {
  const lists = bySport(night, 'Tonight', (sport) => {
    const tallies = new Map<string, Tally & { checkInId: string }>();
    for (const { players, winner } of night.played.filter((match) => match.sport === sport)) {
      for (const { seat, checkInId } of players) {
        const tally = tallies.get(checkInId) ?? { checkInId, wins: 0, losses: 0 };
        tally[sideOf(seat) === winner ? 'wins' : 'losses'] += 1;
        tallies.set(checkInId, tally);
      }
    }
    return ranked([...tallies.values()], byWins).map(({ rank, checkInId, wins, losses }) => ({
      place: rank,
      name: teamName(night.people, [checkInId]),
      figure: `${wins}–${losses}`,
    }));
  });
  return lists.map((list) => ({ ...list, legend: 'W–L' }));
}

/** In ems: a "W", and the column of places beside a grid. */
const [NARROWEST_CELL, BESIDE_GRID] = [1.15, 2];

/** A round robin's table, in a panel so many ems wide. Its grid has scores or W and L, as fits. */
export function groupList(group: Group, ems: number): WallList {
  const { name: title, table } = group;
  const cellWidth = (ems - BESIDE_GRID) / table.length;
  const results = table.map((row) =>
    table.map((column) => {
      const fixture = fixtureBetween(group, row.id, column.id);
      return fixture && gridCell(fixture, row.id);
    }),
  );
  const scoresFit = results
    .flat()
    .every((cell) => !cell || cell.score.length * LIST.digit < cellWidth);
  const textOf = (cell: GridCell | null | undefined): string => {
    if (!cell) return cell === null ? '·' : '×';
    return (scoresFit && cell.score) || (cell.won ? 'W' : 'L');
  };
  const letters = Math.floor(cellWidth / NARROWEST_CELL);
  const rows = table.map((row, index) => ({
    place: row.place,
    name: entrantName(row),
    figure: String(row.matchPoints),
    cells: letters > 0 ? results[index]?.map(textOf) : undefined,
  }));
  const columns = table.map(({ players }) =>
    [...(players[0]?.name ?? '')].slice(0, letters).join(''),
  );
  return { title, legend: 'Pts', rows, columns: letters > 0 ? columns : undefined };
}

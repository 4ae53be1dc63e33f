import {
  countedWinner,
  formatLabel,
  gamesPlayed,
  type MatchSummary,
  MODE_LABELS,
  nameAt,
  type Seat,
  SPORT_LABELS,
} from '@club-scoreboard/core';
import { stringify } from 'csv-stringify/sync';

type Cell = string | number | null;

const SEAT_COLUMNS: readonly Seat[] = ['A1', 'A2', 'B1', 'B2'];

// Each side's score has a column of its own, since a spreadsheet reads "11-9" as a date.
const COLUMNS = [
  'Night',
  'Started (UTC)',
  'Ended (UTC)',
  'Station',
  'Sport',
  'Format',
  'Mode',
  ...SEAT_COLUMNS.map((seat) => `Player ${seat}`),
  'Status',
  'Match winner',
  'Game',
  'Score A',
  'Score B',
  'Game winner',
  'Queen',
  'Scorer',
  'Match id',
];

const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
const READS_AS_VALUE = new RegExp(`^(true|false|(?=.*\\d)([^\\p{L}]|e|[ap]m|${MONTH})+)$`, 'iu');

/** Marks text such as "007", "3-1" or "May 5", which a spreadsheet would turn into a value. */
function asText(typed: string | null | undefined): Cell {
  if (!typed) return null;
  return READS_AS_VALUE.test(typed) ? `'${typed}` : typed;
}

function utc(time: number | null): Cell {
  return time === null ? null : new Date(time).toISOString().slice(0, 19).replace('T', ' ');
}

function rowsOf(match: MatchSummary, night: string): Cell[][] {
  const { setup, players } = match;
  const shared = [
    night,
    utc(match.startedAt),
    utc(match.endedAt),
    asText(match.club?.stationLabel),
    SPORT_LABELS[setup.sport],
    formatLabel(setup),
    MODE_LABELS[setup.mode],
    ...SEAT_COLUMNS.map((seat) => asText(players.find((player) => player.seat === seat)?.name)),
    match.status,
    countedWinner(match),
  ];
  return gamesPlayed(match.games).map(({ scoreA, scoreB, winner, queen }, index) => [
    ...shared,
    index + 1,
    scoreA,
    scoreB,
    winner,
    queen === 'none' ? 'Not covered' : asText(queen && nameAt(players, queen)),
    asText(match.scorer?.name),
    match.id,
  ]);
}

const OPTIONS = { record_delimiter: 'windows', escape_formulas: true } as const;

/** The byte order mark is what makes Excel read the file as UTF-8. */
export const CSV_HEAD = stringify([COLUMNS], { ...OPTIONS, bom: true });

/** One row for each game. */
export function toCsv(matches: MatchSummary[], nightOf: (match: MatchSummary) => string): string {
  return stringify(
    matches.flatMap((match) => rowsOf(match, nightOf(match))),
    OPTIONS,
  );
}

import {
  countsInStats,
  endingOf,
  formatLabel,
  type Game,
  gamesPlayed,
  MODE_LABELS,
  rulesOf,
  type Seat,
  SEATS,
  setsOf,
  shownStatus,
  SPORT_LABELS,
  wasTyped,
} from '@club-scoreboard/core';
import { stringify } from 'csv-stringify/sync';
import { LRUCache } from 'lru-cache';

import type { MatchRow } from '../database/tables';
import { setupOf } from '../matches/log';

export const EXPORTED_COLUMNS = [
  'id',
  'setup',
  'status',
  'origin',
  'correctedAt',
  'winner',
  'games',
  'startedAt',
  'endedAt',
  'stationLabel',
] as const;

export interface ExportedMatch extends Pick<MatchRow, (typeof EXPORTED_COLUMNS)[number]> {
  night: string;
  scorer: string | null;
}

export type ExportedPlayers = Partial<Record<Seat, { id: string; name: string }>>;

// Each side's score has a column of its own, since a spreadsheet reads "11-9" as a date.
const COLUMNS = [
  'Night',
  'Started (UTC)',
  'Ended (UTC)',
  'Station',
  'Sport',
  'Format',
  'Mode',
  ...SEATS.map((seat) => `Player ${seat}`),
  'Status',
  'Match winner',
  'Game',
  'Score A',
  'Score B',
  'Game winner',
  'Queen',
  'Scorer',
  'Match id',
  'Set',
  'Ending',
  'Setup',
  'Player ids',
];

/** The byte order mark is what makes Excel read the file as UTF-8. */
export const CSV_HEAD = stringify([COLUMNS], { record_delimiter: 'windows', bom: true });

const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
const READS_AS_VALUE = new RegExp(`^(true|false|(?=.*\\d)([^\\p{L}]|e|[ap]m|${MONTH})+)$`, 'iu');

// Where the semicolon is the separator, a spreadsheet starts a cell there whatever our quotes say.
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@])/g;

/** Marks formulas, and text such as "007", "3-1" or "May 5" that would be turned into a value. */
function toTextCell(typed: string): string {
  const marked = READS_AS_VALUE.test(typed) ? `'${typed}` : typed;
  const options = { quoted_match: ';', escape_formulas: true, eof: false };
  return stringify([[marked.replace(FORMULA_AFTER_SEMICOLON, ";'")]], options);
}

// A club has few names and setups, and each fills thousands of cells.
const textCells = new LRUCache<string, string>({ max: 10_000, memoMethod: toTextCell });

function text(typed: string | null | undefined): string {
  return typed ? textCells.memo(typed) : '';
}

function utc(time: number | null): string {
  return time === null ? '' : new Date(time).toISOString().slice(0, 19).replace('T', ' ');
}

/** One row for each game. */
export function csvRows(match: ExportedMatch, players: ExportedPlayers): string {
  const setup = setupOf(match);
  const games = gamesPlayed(JSON.parse(match.games) as Game[]);
  const ending = endingOf(games);
  const { addsUp, bestOf } = rulesOf(setup);
  const setOf = (index: number): number =>
    bestOf === 1 ? 1 : setsOf(setup, games.slice(0, index + 1)).length;
  const start = [
    match.night,
    ...(wasTyped(match) ? ['', ''] : [utc(match.startedAt), utc(match.endedAt)]),
    text(match.stationLabel),
    SPORT_LABELS[setup.sport],
    text(formatLabel(setup)),
    MODE_LABELS[setup.mode],
    ...SEATS.map((seat) => text(players[seat]?.name)),
    shownStatus(match),
    countsInStats(match.status) ? match.winner : '',
  ].join();
  const playerIds = SEATS.flatMap((seat) => players[seat]?.id ?? []).join(' ');
  const rows = games.map(({ scoreA, scoreB, winner, queen }, index) => [
    start,
    index + 1,
    ...(ending === 'noScore' || ending === 'walkover' ? ['', ''] : [scoreA, scoreB]),
    winner,
    queen === 'none' ? 'Not covered' : text(queen && players[queen]?.name),
    text(match.scorer),
    match.id,
    addsUp ? setOf(index) : '',
    ending === 'retired' || ending === 'walkover' ? ending : '',
    text(match.setup),
    playerIds,
  ]);
  return `${rows.join('\r\n')}\r\n`;
}

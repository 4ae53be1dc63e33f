import {
  countsInStats,
  endingOf,
  formatLabel,
  type Game,
  gamesPlayed,
  hasScore,
  MODE_LABELS,
  placeOfGame,
  type Rules,
  rulesOf,
  SEATS,
  type Setup,
  shownStatus,
  SPORT_LABELS,
} from '@club-scoreboard/core';
import { stringify } from 'csv-stringify/sync';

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

export type ExportedMatch = Pick<MatchRow, (typeof EXPORTED_COLUMNS)[number]>;

export interface ExportedPlayer {
  id: string;
  name: string;
}

export interface ExportedNames {
  night: string;
  scorer: string | undefined;
  /** In the order of `SEATS`. */
  players: (ExportedPlayer | undefined)[];
}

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

function remembering<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => made.get(key) ?? (made.set(key, make(key)).get(key) as Value);
}

function describeSetup(json: string): { setup: Setup; rules: Rules; labels: string; cell: string } {
  const setup = setupOf({ setup: json });
  const labels = [
    SPORT_LABELS[setup.sport],
    toTextCell(formatLabel(setup)),
    MODE_LABELS[setup.mode],
  ];
  return { setup, rules: rulesOf(setup), labels: labels.join(), cell: toTextCell(json) };
}

const DAY_SECONDS = 86_400;

/** Writes a row for each game. It remembers names, setups and times, as each fills many cells. */
export function csvWriter(): (match: ExportedMatch, names: ExportedNames) => string {
  const text = remembering((typed: string | null | undefined) => (typed ? toTextCell(typed) : ''));
  const described = remembering(describeSetup);
  const iso = (seconds: number): string => new Date(seconds * 1000).toISOString();
  const date = remembering((days: number) => iso(days * DAY_SECONDS).slice(0, 10));
  const minute = remembering((minutes: number) => iso(minutes * 60).slice(11, 17));
  const time = (seconds: number): string =>
    minute(Math.floor(seconds / 60)) + String(seconds % 60).padStart(2, '0');
  const utc = (ms: number | null): string => {
    const seconds = Math.floor((ms ?? 0) / 1000);
    return ms === null
      ? ''
      : `${date(Math.floor(seconds / DAY_SECONDS))} ${time(seconds % DAY_SECONDS)}`;
  };

  return (match, { night, scorer, players }) => {
    const { setup, rules, labels, cell } = described(match.setup);
    const games = gamesPlayed(JSON.parse(match.games) as Game[]);
    const ending = endingOf(games);
    const times =
      match.origin === 'imported' ? ',' : `${utc(match.startedAt)},${utc(match.endedAt)}`;
    const names = players.map((player) => text(player?.name)).join();
    const outcome = `${shownStatus(match)},${countsInStats(match.status) ? match.winner : ''}`;
    const start = `${night},${times},${text(match.stationLabel)},${labels},${names},${outcome}`;
    const ids = players
      .map((player) => player?.id)
      .filter(Boolean)
      .join(' ');
    const end = `${ending === 'retired' || ending === 'walkover' ? ending : ''},${cell},${ids}`;

    let rows = '';
    for (const [index, { scoreA, scoreB, winner, queen }] of games.entries()) {
      const scores = hasScore(games) ? `${scoreA},${scoreB}` : ',';
      const covered =
        queen === 'none' ? 'Not covered' : text(queen && players[SEATS.indexOf(queen)]?.name);
      const set = rules.addsUp ? placeOfGame(setup, games, index).set : '';
      const game = `${index + 1},${scores},${winner ?? ''},${covered}`;
      rows += `${start},${game},${text(scorer)},${match.id},${set},${end}\r\n`;
    }
    return rows;
  };
}

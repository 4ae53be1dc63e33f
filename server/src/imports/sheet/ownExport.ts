import {
  BEST_OF,
  BOARDS_PER_MATCH,
  CARROM_FORMATS,
  CARROM_VARIANTS,
  checkEntries,
  correctedState,
  type Entry,
  formatLabel,
  type Game,
  type ImportAnswers,
  type Seat,
  SEATS,
  type Setup,
  setupSchema,
  type Side,
  sideOf,
  TABLE_TENNIS_FORMATS,
  typedGames,
} from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';

import { LeftOut, numberOf, plain, type Row } from './cells';
import { dateCells } from './dating';
import { cleanName, keyOf } from './names';
import { type Named, readEach, type Reading, requireDate } from './reading';
import { isPoints } from './scoreColumns';
import type { Score } from './scores';
import type { Table } from './table';

const TELLING_COLUMNS = ['night', 'format', 'player a1', 'match winner', 'score a', 'match id'];

/** One of a match's rows, by heading. */
type Line = (heading: string) => string;

export function isOwnExport({ columns }: Table): boolean {
  const headings = new Set(columns.map(({ heading }) => plain(heading.text)));
  return TELLING_COLUMNS.every((heading) => headings.has(heading));
}

/** The first release wrote only a label for its formats. */
const LABELLED_SETUPS = new Map(
  [
    ...TABLE_TENNIS_FORMATS.flatMap((format) =>
      BEST_OF.map((bestOf): Setup => ({ sport: 'tt', mode: 'quick', teamSize: 1, format, bestOf })),
    ),
    ...CARROM_FORMATS.filter((format) => format !== 'points').flatMap((format) =>
      CARROM_VARIANTS.map((carromVariant): Setup => ({
        sport: 'carrom',
        mode: 'simple',
        teamSize: 1,
        format,
        carromVariant,
      })),
    ),
  ].map((setup) => [formatLabel(setup), setup]),
);

const writtenSetups = new LRUCache<string, Setup>({
  max: 500,
  memoMethod: (json) => {
    try {
      return setupSchema.parse(JSON.parse(json));
    } catch {
      throw new LeftOut('Its setup is not one that this version knows');
    }
  },
});

function setupIn(line: Line, teamSize: 1 | 2): Setup {
  const setup = line('setup')
    ? writtenSetups.memo(line('setup'))
    : LABELLED_SETUPS.get(line('format'));
  if (!setup) throw new LeftOut(`"${line('format')}" is not a format that this version knows`);
  const { firstServer, firstReceiver, ...game } = setup;
  return { ...game, teamSize };
}

/** Takes off the marks that keep a spreadsheet from reading a name as a formula or a value. */
function nameIn(cell: string): string {
  return cleanName(
    cell.replace(/^'(?!\p{L}\D*$)|^'(?=true$|false$)|(?<=;)'(?=[\s"]*[=+\-@])/giu, ''),
  );
}

function playersIn(line: Line): Map<Seat, Named> {
  const seats = SEATS.filter((seat) => nameIn(line(`player ${seat.toLowerCase()}`)));
  if (!['A1,B1', 'A1,A2,B1,B2'].includes(seats.join()))
    throw new LeftOut("A player's name is missing");
  const ids = line('player ids').split(' ');
  return new Map(
    seats.map((seat, index) => {
      const written = nameIn(line(`player ${seat.toLowerCase()}`));
      const id = ids.length === seats.length ? ids[index] : undefined;
      const playerId = id?.replace(/^guest:/, '');
      return [seat, { written, key: playerId ?? keyOf(written), playerId, guest: id !== playerId }];
    }),
  );
}

function sideIn(cell: string): Side | null {
  return cell === 'A' || cell === 'B' ? cell : null;
}

function gameIn(line: Line, setup: Setup, players: Map<Seat, Named>): Game {
  const [scoreA, scoreB] = [numberOf(line('score a')), numberOf(line('score b'))];
  if (!isPoints(scoreA) || !isPoints(scoreB)) throw new LeftOut('A score of it is not a number');
  const coveredBy = [...players].find(([, { written }]) => written === nameIn(line('queen')));
  const queen = setup.sport === 'carrom' && line('queen') ? (coveredBy?.[0] ?? 'none') : null;
  return { scoreA, scoreB, winner: sideIn(line('game winner')), queen, seatPoints: {} };
}

/** The export does not say why a set ended, so each reason is tried against the rules. */
function entriesOf(setup: Setup, games: Game[], lines: Line[], winner: Side): Entry[] {
  const gaveUp = Boolean(lines[0]?.('ending'));
  const endsSet = (index: number): boolean => lines[index]?.('set') !== lines[index + 1]?.('set');
  for (const reason of [{}, { wholeSet: true }, { timeUp: true }] as const) {
    const decided = games.map((game, index) => (endsSet(index) ? { ...game, ...reason } : game));
    const entries = typedGames(setup, decided).flat();
    if (gaveUp) {
      const { scoreA = 0, scoreB = 0, queen = null } = games.find((game) => !game.winner) ?? {};
      if (queen) entries.push({ type: 'queen', by: queen });
      const standing = scoreA + scoreB > 0 && { scoreA, scoreB };
      entries.push({ type: 'retire', side: winner === 'A' ? 'B' : 'A', ...standing });
    }
    if (!checkEntries(setup, entries) && correctedState({ setup, entries }).winner === winner) {
      return entries;
    }
  }
  const written = games.map(({ scoreA, scoreB, queen }) => ({
    scoreA,
    scoreB,
    queen: queen ?? undefined,
  }));
  return [{ type: 'written', winner, games: written }];
}

/** Our export has a row for each game. A match is known by the first of its rows. */
export async function readOwnExport(
  { columns, rows }: Table,
  answers: ImportAnswers,
): Promise<Reading> {
  const places = new Map(columns.map(({ heading, index }) => [plain(heading.text), index]));
  const lineOf =
    ({ cells }: Row): Line =>
    (heading) =>
      cells[places.get(heading) ?? -1] ?? '';
  const byId = new Map<string, { row: number; first: Line; lines: Line[] }>();
  for (const row of rows) {
    const line = lineOf(row);
    const id = line('match id') || String(row.row);
    if (!byId.has(id)) byId.set(id, { row: row.row, first: line, lines: [] });
    byId.get(id)?.lines.push(line);
  }
  const matches = [...byId.values()];
  const dates = dateCells(
    matches.map(({ first }) => first('night')),
    answers,
  );

  const read = await readEach(matches, ({ row, first, lines }, index) => {
    const players = playersIn(first);
    const winner = sideIn(first('match winner'));
    if (!winner)
      throw new LeftOut(`It is ${first('status') || 'unfinished'}, so it counts for nobody`);
    if (lines.length > BOARDS_PER_MATCH) throw new LeftOut(`It has over ${BOARDS_PER_MATCH} games`);
    const setup = setupIn(first, players.size === 4 ? 2 : 1);
    const games = first('score a') ? lines.map((line) => gameIn(line, setup, players)) : [];
    const on = (side: Side): Named[] =>
      [...players].filter(([seat]) => sideOf(seat) === side).map(([, player]) => player);
    return {
      row,
      date: requireDate(dates[index], first('night')),
      sides: { A: on('A'), B: on('B') },
      games: games.map(({ scoreA, scoreB }): Score => [scoreA, scoreB]),
      winner,
      setup,
      entries: entriesOf(setup, games, lines, winner),
      marks: [],
      matchId: first('match id').toLowerCase() || undefined,
    };
  });
  const notes = ['This is an export of Club Scoreboard, so each match keeps its sport and format.'];
  return { ...read, notes, columns: [], rows: [] };
}

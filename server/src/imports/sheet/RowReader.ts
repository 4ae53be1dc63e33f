import {
  BOARDS_PER_MATCH,
  type ColumnRole,
  LIMITS,
  otherSide,
  type Seat,
  type Side,
  SIDES,
  type Sport,
} from '@club-scoreboard/core';

import { cellAt, LeftOut, numberOf, plain, type Row } from './cells';
import { readDate } from './dates';
import { suggests } from './headings';
import { BEAT, DASH, keyOf, namesIn, partnerSeparator, playerInHeading, VERSUS } from './names';
import { type Outcome, outcomeReader, sportNamed } from './outcomes';
import { isPoints } from './scoreColumns';
import {
  flipped,
  gamesWon,
  leader,
  pointsWon,
  readScore,
  type Score,
  type WrittenScore,
} from './scores';
import type { Column } from './table';

export type Sides = Record<Side, string[]>;

export interface RowResult {
  sport: Sport;
  sides: Sides;
  games: Score[];
  winner: Side;
  /** Null if its cell names none of the players. */
  queen?: Seat | null;
}

const NOBODY = /^(bye|tb[acd]|#[a-z/0]+[!?])$/i;

function points(cell: string): number {
  if (!cell) throw new LeftOut("One side's score is missing");
  const value = numberOf(cell);
  if (isPoints(value)) return value;
  if (readDate(cell) && !readScore(cell)) throw becameDate(cell);
  throw new LeftOut(`"${cell}" is not a score from 0 to ${LIMITS.score}`);
}

function becameDate(cell: string): LeftOut {
  return new LeftOut(`A spreadsheet has turned the score into a date, "${cell}"`);
}

/** Reads rows by the roles of their columns. Each method throws `LeftOut` for a row that is unsound. */
export class RowReader {
  private readonly byRole = new Map<ColumnRole, Column[]>();
  private readonly outcomes = new Map<Column, (cell: string) => Outcome | undefined>();
  private readonly separator: RegExp | undefined;
  /** The winner's and the loser's columns are the sides, as the sheet has no others. */
  private readonly byOutcome: boolean;

  constructor(
    columns: Column[],
    roles: ColumnRole[],
    private readonly sport: Sport,
  ) {
    for (const column of columns) {
      const role = roles[column.index] ?? 'ignore';
      this.byRole.set(role, [...this.columns(role), column]);
    }
    for (const column of this.columns('winner', 'loser')) {
      this.outcomes.set(column, outcomeReader(column.filled));
    }
    this.byOutcome = this.columns('sideA', 'sideB', 'sides', 'ownScore').length === 0;
    const named = this.byOutcome ? this.columns('winner', 'loser') : this.columns('sideA', 'sideB');
    const headedAsPairs = named.some(({ heading }) => suggests(heading, 'team'));
    const cells = named.length === 2 ? named.flatMap(({ filled }) => filled) : [];
    this.separator = partnerSeparator(cells, headedAsPairs);
  }

  private columns(...roles: ColumnRole[]): Column[] {
    return roles.flatMap((role) => this.byRole.get(role) ?? []);
  }

  cells(row: Row, role: ColumnRole): string[] {
    return this.byRole.get(role)?.map(({ index }) => cellAt(row, index)) ?? [];
  }

  private sideCells(row: Row): string[][] {
    if (this.byOutcome) return [this.cells(row, 'winner'), this.cells(row, 'loser')];
    const [both] = this.cells(row, 'sides');
    if (both) {
      const separator = [VERSUS, BEAT].find((pattern) => pattern.test(both)) ?? DASH;
      return both.split(separator).map((side) => [side]);
    }
    const scorers = this.byRole.get('ownScore')?.filter(({ index }) => cellAt(row, index));
    if (scorers) return scorers.map(({ heading }) => [playerInHeading(heading.text)]);
    return [this.cells(row, 'sideA'), this.cells(row, 'sideB')];
  }

  sides(row: Row): Sides {
    const written = this.sideCells(row);
    const nobody = written.flat().find((cell) => NOBODY.test(cell));
    if (nobody) throw new LeftOut(`"${nobody}" is not a player`);
    const [A = [], B = [], third] = written.map((cells) =>
      cells.flatMap((cell) => namesIn(cell, this.separator)),
    );
    if (third) throw new LeftOut('It has more than two sides');
    if (A.length + B.length === 0) throw new LeftOut('It names no players');
    if (A.length === 0 || B.length === 0) throw new LeftOut("One side's name is missing");
    if (A.length > 2 || B.length > 2) throw new LeftOut('A side has more than two players');
    if (A.length !== B.length) throw new LeftOut('It has one player against two');
    const all = [...A, ...B];
    const keys = all.map(keyOf);
    const twice = all.find((_, index) => keys.indexOf(keys[index] ?? '') < index);
    if (twice) throw new LeftOut(`It names ${twice} twice`);
    return { A, B };
  }

  private outcomeIn(column: Column, cell: string, sides: Sides): Outcome | undefined {
    const keys = namesIn(cell, this.separator).map(keyOf);
    const isNamed = (side: Side): boolean =>
      keys.length > 0 && keys.every((key) => sides[side].some((name) => keyOf(name) === key));
    const isHeaded = (side: Side): boolean =>
      this.columns(`side${side}`).some(({ heading }) =>
        ` ${heading.words.join(' ')} `.includes(` ${plain(cell)} `),
      );
    const named = SIDES.find(isNamed) ?? this.outcomes.get(column)?.(cell);
    if (named) return named;
    const [tally] = readScore(cell)?.games ?? [];
    if (tally) return leader(tally) ?? 'draw';
    return SIDES.find((side) => isHeaded(side) && !isHeaded(otherSide(side)));
  }

  /** Who won, by all that the row says but its points. */
  namedWinner(row: Row, sides: Sides): Side | undefined {
    if (this.byOutcome) return 'A';
    const said = this.pairs(row, 'gamesWonA', 'gamesWonB').map(leader);
    if (this.cells(row, 'sides').some((cell) => BEAT.test(cell))) said.push('A');
    for (const role of ['winner', 'loser'] as const) {
      for (const column of this.byRole.get(role) ?? []) {
        const cell = cellAt(row, column.index);
        if (!cell) continue;
        const outcome = this.outcomeIn(column, cell, sides);
        if (!outcome) throw new LeftOut(`The ${role}, "${cell}", is neither player`);
        said.push(outcome === 'draw' ? null : role === 'winner' ? outcome : otherSide(outcome));
      }
    }
    if (said.includes(null)) throw new LeftOut('It is a draw, so it has no winner');
    if (new Set(said).size > 1) throw new LeftOut('Its columns contradict each other on who won');
    return said[0] ?? undefined;
  }

  private pairs(row: Row, firstRole: ColumnRole, secondRole: ColumnRole): Score[] {
    const [firsts, seconds] = [this.cells(row, firstRole), this.cells(row, secondRole)];
    const games: Score[] = [];
    for (let game = 0; game < Math.max(firsts.length, seconds.length); game += 1) {
      const [first = '', second = ''] = [firsts[game], seconds[game]];
      const wasPlayed = [first, second].some((cell) => !/^(0([.,]0*)?|x|)$/i.test(cell));
      if (wasPlayed) games.push([points(first), points(second)]);
    }
    return games;
  }

  score(row: Row, winner: Side | undefined): WrittenScore {
    let unfinished = false;
    const whole = (role: ColumnRole): Score[] =>
      this.cells(row, role).flatMap((cell) => {
        const score = cell ? readScore(cell) : { games: [] };
        if (!score)
          throw readDate(cell) ? becameDate(cell) : new LeftOut(`"${cell}" is not a score`);
        unfinished ||= Boolean(score.unfinished);
        return score.games.filter(([a, b]) => a + b > 0);
      });
    const bySide = [...whole('games'), ...this.pairs(row, 'scoreA', 'scoreB')];
    const [ownA, ownB] = this.cells(row, 'ownScore').filter(Boolean);
    if (ownA && ownB) bySide.push([points(ownA), points(ownB)]);
    const winnerFirst = [...whole('winnerGames'), ...this.pairs(row, 'winnerScore', 'loserScore')];
    if (winnerFirst.length > 0 && !winner) throw new LeftOut('It does not say who won');
    return {
      games: [...bySide, ...(winner === 'B' ? flipped(winnerFirst) : winnerFirst)],
      unfinished,
    };
  }

  private queen(row: Row, sides: Sides): Seat | null | undefined {
    const [cell] = this.cells(row, 'queen');
    if (!cell || /^(not covered|no|none|nobody)$/i.test(cell)) return undefined;
    for (const side of SIDES) {
      const place = sides[side].map(keyOf).indexOf(keyOf(cell));
      if (place >= 0) return place === 0 ? `${side}1` : `${side}2`;
    }
    return null;
  }

  read(row: Row): RowResult {
    const [sportCell] = this.cells(row, 'sport');
    const sport = sportCell ? sportNamed(sportCell) : this.sport;
    if (!sport) throw new LeftOut(`"${sportCell}" is neither table tennis nor carrom`);
    const sides = this.sides(row);
    const named = this.namedWinner(row, sides);
    const { games, unfinished } = this.score(row, named);
    if (games.length > BOARDS_PER_MATCH) throw new LeftOut(`It has over ${BOARDS_PER_MATCH} games`);
    const queen = this.queen(row, sides);
    if (games.length === 0 || unfinished) {
      if (named) return { sport, sides, games, queen, winner: named };
      throw new LeftOut(
        `It ${unfinished ? 'was not played out' : 'has no score'}, and names no winner`,
      );
    }
    const wonOnPoints = sport === 'carrom' && named === leader(pointsWon(games));
    const winner = wonOnPoints ? named : leader(gamesWon(games));
    if (!winner) throw new LeftOut('The score is level, so it has no winner');
    if (named && named !== winner) {
      throw new LeftOut(`The winner, ${sides[named].join(' & ')}, contradicts the score`);
    }
    return { sport, sides, games, queen, winner };
  }
}

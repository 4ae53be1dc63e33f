import { type ColumnRole, otherSide, type Side, SIDES, type Sport } from '@club-scoreboard/core';

import { best, LeftOut, numberOf, share } from './cells';
import { readDate } from './dates';
import { isHeadingWord, ownWords, readHeading, sideIn, suggests } from './headings';
import { findNameColumns, type NameColumns } from './nameColumns';
import { BEAT, DASH, playerInHeading, VERSUS } from './names';
import { outcomeReader, sportNamed } from './outcomes';
import { RowReader } from './RowReader';
import { findScoreColumns, isPoints, type ScoreSource } from './scoreColumns';
import { gamesWon, leader, readScore } from './scores';
import { type Column, isValue } from './table';

/** With fewer rows that say so, a score written winner first cannot be told from a mistake. */
const ROWS_FOR_A_HABIT = 3;

/** Trying a column as the winner's reads the whole sample. */
const MOST_TRIES = 6;

const WINNER_FIRST: Partial<Record<ColumnRole, ColumnRole>> = {
  games: 'winnerGames',
  scoreA: 'winnerScore',
  scoreB: 'loserScore',
};

function dateMerit({ heading, filled, cells }: Column): number {
  const isHeaded = suggests(heading, 'date');
  if (!isHeaded && suggests(heading, 'score', 'figure')) return 0;
  const isDate = (cell: string): unknown => {
    const date = readDate(cell);
    return isHeaded ? date : date && !readScore(cell) && !(numberOf(cell) < 40_000);
  };
  const dates = share(filled, isDate);
  // A spreadsheet turns some scores into dates, and leaves the others.
  if (isHeaded ? dates === 0 : dates < 0.5 || filled.some(readScore)) return 0;
  const isOfEntry = /creat|updat|stamp|enter|birth|dob/i.test(heading.text);
  return dates + filled.length / cells.length + (isHeaded ? 1 : 0) - (isOfEntry ? 0.9 : 0);
}

/** The side of a pair's first column: by its heading, or else by the order of the names. */
function sideOfFirst([first, second]: Column[], { sides }: Pick<NameColumns, 'sides'>): Side {
  const sideOf = (column?: Column, other?: Column): Side | undefined => {
    if (!column || !other) return undefined;
    const words = ownWords(column.heading, other.heading);
    const [named, both] = SIDES.filter((side) =>
      sides[side].some(({ heading }) => words.some((word) => heading.words.includes(word))),
    );
    return named && !both ? named : sideIn(words);
  };
  const opposite = sideOf(second, first);
  const leftmost = (sides.B[0]?.index ?? 0) < (sides.A[0]?.index ?? 0) ? 'B' : 'A';
  return sideOf(first, second) ?? (opposite ? otherSide(opposite) : leftmost);
}

class Guess {
  readonly roles: ColumnRole[];

  constructor(
    private readonly columns: Column[],
    private readonly sport: Sport,
  ) {
    this.roles = columns.map(() => 'ignore');
  }

  get free(): Column[] {
    return this.columns.filter(
      ({ index, filled }) => this.roles[index] === 'ignore' && filled.length > 0,
    );
  }

  give(role: ColumnRole, ...columns: (Column | undefined)[]): void {
    for (const column of columns) if (column) this.roles[column.index] = role;
  }

  private rename(renamed: Partial<Record<ColumnRole, ColumnRole>>): void {
    this.roles.forEach((role, index) => (this.roles[index] = renamed[role] ?? role));
  }

  findDate(): void {
    const date = best(
      this.free.filter((column) => dateMerit(column) > 0),
      dateMerit,
    );
    if (date) return this.give('date', date);
    const parts = ['day', 'month', 'year'] as const;
    const found = parts.map((part) => this.free.find(({ heading }) => heading.stem === part));
    if (found[0] && found[1]) parts.forEach((part, index) => this.give(part, found[index]));
  }

  findScores(names: Pick<NameColumns, 'sides'>): void {
    const found = findScoreColumns(this.free, this.sport);
    const givePair = ({ columns }: ScoreSource, roleA: ColumnRole, roleB: ColumnRole): void => {
      const [a, b] = sideOfFirst(columns, names) === 'A' ? columns : columns.toReversed();
      this.give(roleA, a);
      this.give(roleB, b);
    };
    const headed = ({ columns }: ScoreSource, hint: 'winner' | 'loser'): Column | undefined =>
      columns.find(({ heading }) => suggests(heading, hint) && !/won|lost/i.test(heading.text));
    for (const source of found.points) {
      const [winner, loser] = [headed(source, 'winner'), headed(source, 'loser')];
      if (source.columns.length === 1) this.give('games', ...source.columns);
      else if (!winner || !loser) givePair(source, 'scoreA', 'scoreB');
      else {
        this.give('winnerScore', winner);
        this.give('loserScore', loser);
      }
    }
    const tally = found.gamesWon;
    if (!tally || !this.roles.includes('sideA')) return;
    if (tally.columns.length === 1) this.give('winner', ...tally.columns);
    else givePair(tally, 'gamesWonA', 'gamesWonB');
    if (this.compare().agreement < 0.6) this.give('ignore', ...tally.columns);
  }

  /** In the sample, how the winners that the roles so far name compare with those of the scores. */
  private compare(): { agreement: number; isWinnerFirst: boolean } {
    const reader = new RowReader(this.columns, this.roles, this.sport);
    const rows = (this.columns[0]?.cells ?? []).flatMap((_, index) => {
      const row = { row: index, cells: this.columns.map(({ cells }) => cells[index] ?? '') };
      try {
        const named = reader.namedWinner(row, reader.sides(row));
        const scored = leader(gamesWon(reader.score(row, named).games));
        return named && scored ? [{ named, scored }] : [];
      } catch (error) {
        if (error instanceof LeftOut) return [];
        throw error;
      }
    });
    const against = rows.filter(({ named, scored }) => named !== scored).length;
    const isHabit = against >= Math.max(ROWS_FOR_A_HABIT, rows.length / 10);
    return {
      agreement: rows.length === 0 ? 1 : 1 - against / rows.length,
      isWinnerFirst: isHabit && share(rows, ({ scored }) => scored === 'A') > 0.97,
    };
  }

  /** A column that is not headed as the winner's must agree with the scores to be taken for it. */
  findWinner(candidates: Column[]): void {
    const usable = candidates.filter(
      ({ heading }) => !suggests(heading, 'detail', 'figure', 'queen'),
    );
    const isOfOneGame = ({ heading }: Column): boolean =>
      suggests(heading, 'game') && /\d/.test(heading.text);
    const isHeaded = ({ heading }: Column): boolean => suggests(heading, 'winner', 'loser');
    const ofMatch = usable.filter((column) => !isOfOneGame(column));
    const headed = ofMatch.filter(isHeaded);
    for (const column of headed) {
      const isLosers = !suggests(column.heading, 'winner');
      this.give(isLosers === (sideIn(column.heading.words) === 'B') ? 'winner' : 'loser', column);
    }
    for (const column of headed.length > 0 ? [] : ofMatch.slice(0, MOST_TRIES)) {
      this.give('winner', column);
      const { agreement, isWinnerFirst } = this.compare();
      const isNumbers = column.filled.every(isValue) && !suggests(column.heading, 'score');
      if (
        isNumbers
          ? agreement === 1 && column.heading.text === ''
          : agreement > 0.65 || isWinnerFirst
      )
        break;
      this.give('ignore', column);
    }
    if (this.compare().isWinnerFirst) this.rename(WINNER_FIRST);
  }

  /** Under "Loser" and "Winner", a score may be written in that order too. */
  turnScoresIfNeeded(): void {
    if (
      this.compare().agreement >= 0.2 ||
      this.roles.indexOf('winner') < this.roles.indexOf('loser')
    )
      return;
    if (this.roles.includes('games')) this.rename({ loser: 'sideA', winner: 'sideB' });
    else this.rename({ scoreA: 'scoreB', scoreB: 'scoreA' });
  }

  /** Two names and nothing else are a winner and a loser, unless they are headed as sides. */
  assumeFirstWonIfNeeded({ sides }: NameColumns): void {
    const tellsWinner = this.roles.some((role) => /score|games|winner|loser/i.test(role));
    if (tellsWinner || sides.B.some(({ heading }) => sideIn(heading.words))) return;
    this.rename({ sideA: 'winner', sideB: 'loser' });
  }
}

const NO_NAMES = { sides: { A: [], B: [] } };

function tellsOutcome({ filled, heading }: Column): boolean {
  const holdsPlayers =
    suggests(heading, 'person', 'team') && !suggests(heading, 'winner', 'loser', 'score');
  return !holdsPlayers && share(filled, outcomeReader(filled)) >= 0.9;
}

function holdsText({ filled }: Column): boolean {
  return share(filled, (cell) => !isValue(cell) && !/^(vs?\.?|v\/s|versus)$/i.test(cell)) >= 0.5;
}

function holdsSports({ filled, heading }: Column): boolean {
  return !suggests(heading, 'person', 'team') && share(filled, sportNamed) >= 0.3;
}

function holdsOwnScores({ filled, heading }: Column): boolean {
  const name = playerInHeading(heading.text);
  const isName = /\p{L}/u.test(name) && readHeading(name).hints.size === 0 && !isHeadingWord(name);
  return isName && share(filled, (cell) => isPoints(numberOf(cell))) >= 0.6;
}

/** The columns of players, or else the one that names both sides in a cell. */
function findSides(columns: Column[]): { names?: NameColumns | null; both?: Column } {
  const texts = columns.filter(holdsText);
  const holding = (separator: RegExp): Column | undefined =>
    texts.find(
      ({ filled, heading }) =>
        !suggests(heading, 'detail') && share(filled, (cell) => separator.test(cell)) >= 0.6,
    );
  const both = holding(VERSUS) ?? holding(BEAT);
  const others = texts.filter((column) => column !== both);
  // Players who are called A and B look like outcomes.
  const names =
    findNameColumns(others.filter((column) => !tellsOutcome(column))) ??
    findNameColumns(others.filter(({ heading }) => !suggests(heading, 'score')));
  const areHeaded = names?.sides.A.some(({ heading }) => suggests(heading, 'person', 'team'));
  return names && (areHeaded || !both) ? { names } : { both: both ?? holding(DASH) };
}

/** What each column is, by its cells and, where it has one, its heading. */
export function guessRoles(columns: Column[], sport: Sport): ColumnRole[] {
  const guess = new Guess(columns, sport);
  guess.findDate();
  guess.give('sport', guess.free.find(holdsSports));
  const { names, both } = findSides(guess.free);
  const own = guess.free.filter(holdsOwnScores);
  if (
    !names &&
    !both &&
    own.length >= 2 &&
    !columns.some(({ heading }) => suggests(heading, 'person', 'team'))
  ) {
    guess.give('ownScore', ...own);
    return guess.roles;
  }

  guess.give('sides', both);
  guess.give(names?.byOutcome ? 'winner' : 'sideA', ...(names?.sides.A ?? []));
  guess.give(names?.byOutcome ? 'loser' : 'sideB', ...(names?.sides.B ?? []));
  const texts = guess.free.filter(holdsText);
  if (sport === 'carrom' || guess.roles.includes('sport')) {
    guess.give(
      'queen',
      texts.find(({ heading }) => suggests(heading, 'queen')),
    );
  }
  guess.findScores(names ?? NO_NAMES);
  if (names?.byOutcome) guess.turnScoresIfNeeded();
  else if (names || both) {
    const named =
      names?.echoes ?? texts.filter(({ heading }) => suggests(heading, 'winner', 'loser'));
    guess.findWinner([...named, ...guess.free.filter(tellsOutcome)]);
    if (names) guess.assumeFirstWonIfNeeded(names);
  }
  return guess.roles;
}

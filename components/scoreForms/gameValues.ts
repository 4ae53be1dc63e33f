import {
  coinsSchema,
  plainDigits,
  QUEEN_NEEDED,
  rulesOf,
  scoreSchema,
  scoresLabel,
  SEATS,
  SIDES,
  type ActionOf,
  type Queen,
  type Scores,
  type Seat,
  type Setup,
  type Side,
  type TypedAction,
} from '@club-scoreboard/core';
import { z } from 'zod';

export const WINNER_NEEDED = 'Choose the winner';
export const RETIRED_NEEDED = 'Choose who gives up';

/** A board is given by its winner's `points`, its loser's `coins`, or the points of both `sides`. */
export type GameKind = 'points' | 'coins' | 'sides' | 'final' | 'retire' | 'written';

/** All that a game's form holds. Each seat has its player's own points. */
export interface GameValues extends Scores, Record<Seat, number> {
  kind: GameKind;
  winner: Side | null;
  retired: Side | null;
  queen: Queen | null;
  /** Null until touched, which saves as the 0 that it shows. */
  points: number | null;
  coins: number | null;
  timeUp: boolean;
  /** The games of a result kept as written, such as "14–11, 9–11", and the queen of each. */
  written: string;
  writtenQueens: (Queen | undefined)[];
}

function writtenGames(text: string): Scores[] {
  const games = plainDigits(text).split(/[,;]/);
  return games
    .filter((game) => game.trim())
    .map((game) => {
      const [, a, b] = /^\s*(\d+)\s*[-–:]\s*(\d+)\s*$/.exec(game) ?? [];
      return { scoreA: Number(a), scoreB: Number(b) };
    });
}

const scoresSchema = z.object({ scoreA: scoreSchema, scoreB: scoreSchema });
const ownPointsFields = { A1: scoreSchema, A2: scoreSchema, B1: scoreSchema, B2: scoreSchema };
const winner = z.enum(SIDES, WINNER_NEEDED);
const queen = z.enum([...SEATS, 'none'], QUEEN_NEEDED);

const FIELDS_BY_KIND: Record<GameKind, z.ZodType> = {
  points: z.object({ winner, points: scoreSchema.nullable(), queen }),
  coins: z.object({ winner, coins: coinsSchema, queen }),
  sides: scoresSchema.extend({ winner, ...ownPointsFields, queen }),
  final: scoresSchema.extend({ queen }),
  retire: scoresSchema.extend({ retired: z.enum(SIDES, RETIRED_NEEDED), ...ownPointsFields }),
  written: z.object({
    winner,
    written: z
      .string()
      .refine(
        (text) => writtenGames(text).every((game) => scoresSchema.safeParse(game).success),
        'Write each game like 14–11, with commas between games',
      ),
  }),
};

/** Checks the fields that the form's kind shows. */
export function gameFormSchema(setup: Setup): z.ZodType<GameValues, GameValues> {
  return z.custom<GameValues>().superRefine((values, context) => {
    const quickGame = setup.sport === 'tt' && values.kind === 'final';
    const { error } = (quickGame ? scoresSchema : FIELDS_BY_KIND[values.kind]).safeParse(values);
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
}

/** How one game or board of this setup is entered. */
export function usualKind(setup: Setup): GameKind {
  if (setup.sport === 'tt') return 'final';
  if (setup.mode === 'advance') return 'sides';
  return rulesOf(setup).queen ? 'coins' : 'points';
}

function boardValues(setup: Setup, board: ActionOf<'board'>): Partial<GameValues> {
  const { points = 0, coins, loserPoints = 0, seatPoints } = board;
  if (coins !== undefined) return { kind: 'coins', winner: board.winner, coins };
  const [scoreA, scoreB] = board.winner === 'A' ? [points, loserPoints] : [loserPoints, points];
  return setup.mode === 'advance' || loserPoints > 0 || seatPoints
    ? { kind: 'sides', winner: board.winner, scoreA, scoreB, ...seatPoints }
    : { kind: 'points', winner: board.winner, points };
}

function valuesIn(setup: Setup, action: TypedAction): Partial<GameValues> {
  switch (action.type) {
    case 'time':
      return { timeUp: true };
    case 'queen':
      return { queen: action.by };
    case 'final':
      return { kind: 'final', scoreA: action.scoreA, scoreB: action.scoreB };
    case 'board':
      return boardValues(setup, action);
    case 'retire': {
      const { side, scoreA = 0, scoreB = 0, seatPoints } = action;
      return { kind: 'retire', retired: side, scoreA, scoreB, ...seatPoints };
    }
    case 'written':
      return {
        kind: 'written',
        winner: action.winner,
        written: action.games.map(scoresLabel).join(', '),
        writtenQueens: action.games.map((game) => game.queen),
      };
  }
}

/** The form as these actions fill it. With none, nothing is preselected. */
export function valuesOf(setup: Setup, actions: readonly TypedAction[] = []): GameValues {
  const { headStart } = rulesOf(setup);
  const empty: GameValues = {
    kind: usualKind(setup),
    winner: null,
    retired: null,
    queen: null,
    points: null,
    coins: null,
    scoreA: headStart.A,
    scoreB: headStart.B,
    A1: 0,
    A2: 0,
    B1: 0,
    B2: 0,
    timeUp: false,
    written: '',
    writtenQueens: [],
  };
  return actions.reduce((values, action) => ({ ...values, ...valuesIn(setup, action) }), empty);
}

/** In singles a player's own points, where any were kept, are their side's. */
function ownPointsOf(setup: Setup, values: GameValues): Pick<ActionOf<'board'>, 'seatPoints'> {
  const singles = { A1: values.scoreA, A2: 0, B1: values.scoreB, B2: 0 };
  const own = setup.teamSize === 2 ? values : singles;
  const scorers = SEATS.filter((seat) => own[seat] > 0);
  return SEATS.some((seat) => values[seat] > 0)
    ? { seatPoints: Object.fromEntries(scorers.map((seat) => [seat, own[seat]])) }
    : {};
}

function scoreAction(setup: Setup, values: GameValues): TypedAction {
  const { scoreA, scoreB } = values;
  const side = values.winner ?? 'A';
  switch (values.kind) {
    case 'points':
      return { type: 'board', winner: side, points: values.points ?? 0 };
    case 'coins':
      return { type: 'board', winner: side, coins: values.coins ?? 0 };
    case 'sides': {
      const [points, loserPoints] = side === 'A' ? [scoreA, scoreB] : [scoreB, scoreA];
      const others = { ...(loserPoints > 0 && { loserPoints }), ...ownPointsOf(setup, values) };
      return { type: 'board', winner: side, points, ...others };
    }
    case 'final':
      return { type: 'final', scoreA, scoreB };
    case 'retire': {
      const standing = scoreA + scoreB > 0 && { scoreA, scoreB, ...ownPointsOf(setup, values) };
      return { type: 'retire', side: values.retired ?? 'A', ...standing };
    }
    case 'written': {
      const games = writtenGames(values.written).map((game, index) => ({
        ...game,
        queen: values.writtenQueens[index],
      }));
      return { type: 'written', winner: side, games };
    }
  }
}

/** What a form that passed `gameFormSchema` saves. */
export function actionsOf(setup: Setup, values: GameValues): TypedAction[] {
  const actions: TypedAction[] = [];
  const board = setup.sport === 'carrom' && values.kind !== 'written';
  if (values.timeUp && rulesOf(setup).addsUp) actions.push({ type: 'time', afterBoard: true });
  if (board && values.queen) actions.push({ type: 'queen', by: values.queen });
  return [...actions, scoreAction(setup, values)];
}

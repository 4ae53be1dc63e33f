import {
  currentGame,
  ENDING_LABELS,
  gameNoun,
  hasOwnPoints,
  isolated,
  nameAt,
  otherSide,
  ownPoints,
  placeOfGame,
  rulesOf,
  seatsFor,
  seatsOfSide,
  sideName,
  type Game,
  type Players,
  type Seat,
  type Setup,
  type Side,
} from '@club-scoreboard/core';

/** Such as "Game 2", "Board 4", "Set 2 · Board 1" or "Final score". */
export function gameName(setup: Setup, games: readonly Game[], index: number): string {
  const { addsUp, bestOf } = rulesOf(setup);
  const { set, board } = placeOfGame(setup, games, index);
  const game = games[index];
  if (addsUp && (game?.wholeSet || game?.ending?.kind === 'asWritten')) {
    return bestOf > 1 || games.length > 1 ? `Set ${set}` : 'Final score';
  }
  return `${addsUp && bestOf > 1 ? `Set ${set} · ` : ''}${gameNoun(setup)} ${board}`;
}

export function gameTitle(
  setup: Setup,
  players: Players,
  games: readonly Game[],
  index: number,
): string {
  const { winner, ending } = games[index] ?? {};
  const unfinished = ending ? ENDING_LABELS[ending.kind] : 'unfinished';
  return `${gameName(setup, games, index)} · ${winner ? sideName(players, winner) : unfinished}`;
}

export function queenLine(players: Players, { queen }: Game): string | null {
  if (!queen) return null;
  return queen === 'none' ? 'Queen not covered' : `Queen: ${isolated(nameAt(players, queen))}`;
}

/** Such as "Asha 4, Ben 2". */
function ownPointsLine(players: Players, games: readonly Game[], seats: readonly Seat[]): string {
  return seats
    .map((seat) => `${isolated(nameAt(players, seat))} ${ownPoints(games, seat)}`)
    .join(', ');
}

/** A board's queen and each player's own points, as far as it has them. */
export function gameDetails(setup: Setup, players: Players, game: Game): string {
  const own = hasOwnPoints(setup, [game]) && ownPointsLine(players, [game], seatsFor(2));
  return [queenLine(players, game), own].filter(Boolean).join(' · ');
}

/** What to say under each side's final score: that it gave up, and its players' own points. */
export function sideNotes(
  setup: Setup,
  players: Players,
  games: readonly Game[],
): Record<Side, string> {
  const { ending } = currentGame({ games });
  const note = (side: Side): string =>
    [
      ending?.kind === 'retired' && side === otherSide(ending.winner) && 'Retired',
      ending?.kind === 'walkover' && side === ending.winner && 'Walkover',
      hasOwnPoints(setup, games) && ownPointsLine(players, games, seatsOfSide(side, 2)),
    ]
      .filter(Boolean)
      .join(' · ');
  return { A: note('A'), B: note('B') };
}

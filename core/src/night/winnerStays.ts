import type { MatchSummary } from '../api/matches';
import type { TonightResult, Tonight } from '../api/tonight';
import { fillsEverySeat, otherSide, sideOf, type Seat, type Side } from '../match/seats';
import { usualGameOf, withFirstServer } from '../match/setupChoices';
import { checkInIdsOf, freePeople, queuedIds } from './availability';
import { fillSide, seatedIn, type Crowd, type LineUp } from './lineUp';

type CrowdWithRules = Crowd & Partial<Pick<Tonight, 'winnerStays' | 'winnerStaysCap'>>;

type WonMatch = Pick<MatchSummary, 'setup' | 'players'> & {
  id?: string;
  club?: { stationId: string | null } | null;
};

export function teamOn(
  side: Side,
  { players }: { players: readonly { seat: Seat; checkInId: string | null }[] },
): string[] {
  return checkInIdsOf(players.filter(({ seat }) => sideOf(seat) === side));
}

/** The winners' run on this station, with this match, which may not have reached the panel yet. */
function winsInARow(played: readonly TonightResult[], match: WonMatch, winner: Side): number {
  const team = teamOn(winner, match).sort().join();
  let wins = 0;
  for (const earlier of played.filter(({ stationId }) => stationId === match.club?.stationId)) {
    if (earlier.id === match.id) continue;
    const theyWon = earlier.winner && teamOn(earlier.winner, earlier).sort().join() === team;
    wins = theyWon ? wins + 1 : 0;
  }
  return wins + 1;
}

/** Whether the winners have won as many in a row as the club allows. */
export function reachedCap(tonight: CrowdWithRules, match: WonMatch, winner: Side): boolean {
  const { winnerStays, winnerStaysCap: cap, played = [] } = tonight;
  return Boolean(winnerStays && cap && winsInARow(played, match, winner) >= cap);
}

/** Those who come off and do not wait already: the losers, then any winners at the cap. */
export function teamsToRejoin(tonight: CrowdWithRules, match: WonMatch, winner: Side): string[][] {
  const waiting = queuedIds(tonight, match.setup.sport);
  const idle = checkInIdsOf(freePeople(tonight)).filter((id) => !waiting.includes(id));
  return [otherSide(winner), ...(reachedCap(tonight, match, winner) ? [winner] : [])]
    .map((side) => teamOn(side, match).filter((id) => idle.includes(id)))
    .filter((team) => team.length > 0);
}

/** Whether anyone free waits who was not in the match. Otherwise nothing should start by itself. */
export function othersWait(
  crowd: Crowd,
  match: WonMatch,
  passing: readonly string[] = [],
): boolean {
  const waiting = queuedIds(crowd, match.setup.sport);
  const leftOut = [...checkInIdsOf(match.players), ...passing];
  return checkInIdsOf(freePeople(crowd)).some(
    (id) => waiting.includes(id) && !leftOut.includes(id),
  );
}

/**
 * The winners keep their seats, and the next team takes the other side and serves or breaks first.
 * Winners at the cap come off if two teams are waiting. Seats stay empty where nobody suitable
 * waits, or where a winner has left or sat down elsewhere.
 */
export function winnerStaysLineUp(tonight: CrowdWithRules, match: WonMatch, winner: Side): LineUp {
  const challenger = otherSide(winner);
  const setup = withFirstServer(usualGameOf(match.setup), `${challenger}1`);
  const empty: LineUp = { setup, players: [], queueEntryIds: [] };
  const justOff = checkInIdsOf(match.players);
  const call = (lineUp: LineUp, side: Side): LineUp => fillSide(tonight, lineUp, side, justOff);

  if (reachedCap(tonight, match, winner)) {
    const twoTeams = call(call(empty, challenger), winner);
    if (fillsEverySeat(twoTeams.players, setup.teamSize)) return twoTeams;
  }
  const free = checkInIdsOf(freePeople(tonight));
  const players = seatedIn(match).filter(
    ({ seat, checkInId }) => sideOf(seat) === winner && free.includes(checkInId),
  );
  return call({ ...empty, players }, challenger);
}

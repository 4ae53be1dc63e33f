import type { Entrant, Fixture, Group } from '../api/groups';
import { scoreOf } from '../match/game';
import { formatLabel, SPORT_LABELS } from '../match/labels';
import { otherSide } from '../match/seats';
import { isolated } from '../text';

/** Such as "Asha & Ben". */
export function entrantName({ players }: Entrant): string {
  return players.map(({ name }) => isolated(name)).join(' & ');
}

export function fixtureBetween(group: Group, first: string, second: string): Fixture | undefined {
  return group.fixtures.find(
    ({ a, b }) => (a === first && b === second) || (a === second && b === first),
  );
}

export interface GridCell {
  won: boolean;
  /** Such as "3–1", "7–4 ret." or "W/O". Empty for a result with no score. */
  score: string;
}

/** A fixture's result as one of its two entrants sees it. */
export function gridCell({ a, result }: Fixture, entrantId: string): GridCell | null {
  if (!result) return null;
  const side = a === entrantId ? 'A' : 'B';
  const figures = `${scoreOf(result, side)}–${scoreOf(result, otherSide(side))}`;
  const scores = { walkover: 'W/O', retired: `${figures} ret.`, noScore: '', asWritten: figures };
  return { won: result.winner === side, score: result.ending ? scores[result.ending] : figures };
}

/** Such as "To 11 · Best of 3 · 4 of 10 played". */
export function groupProgress({ setup, fixtures, table }: Group): string {
  const withdrawn = table.flatMap((row) => (row.withdrawn ? row.id : []));
  const due = fixtures.filter(({ a, result }) => result || !withdrawn.includes(a));
  const played = due.filter(({ result }) => result).length;
  const progress = played === due.length ? 'Finished' : `${played} of ${due.length} played`;
  return `${formatLabel(setup)} · ${progress}`;
}

/** The table and then the results, to share. */
export function groupText(group: Group): string {
  const table = group.table.map(
    (row) =>
      `${row.place}. ${entrantName(row)}${row.withdrawn ? ' (withdrawn)' : ''}: won ${row.won}, lost ${row.lost}, points ${row.matchPoints}`,
  );
  const results = group.table.flatMap((row) =>
    group.table.flatMap((other) => {
      const fixture = fixtureBetween(group, row.id, other.id);
      const cell = fixture && gridCell(fixture, row.id);
      return cell?.won ? `${entrantName(row)} beat ${entrantName(other)} ${cell.score}`.trim() : [];
    }),
  );
  const heading = `${group.name} · ${SPORT_LABELS[group.setup.sport]} · ${groupProgress(group)}`;
  return [heading, ...table, '', ...results].join('\n').trim();
}

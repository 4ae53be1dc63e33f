import { shownName } from '../match/labels';

/** Such as "Sam (2)" for the second Sam of a club or a night. */
export function distinctName(name: string, namesake: number | null): string {
  return namesake && namesake > 1 ? `${shownName(name)} (${namesake})` : shownName(name);
}

function folded(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/** The lowest number, starting at `from`, under which `name` differs from every name on show. */
export function nextNamesake(name: string, shownNames: readonly string[], from = 1): number {
  const taken = new Set(shownNames.map(folded));
  let namesake = from;
  while (taken.has(folded(distinctName(name, namesake)))) namesake += 1;
  return namesake;
}

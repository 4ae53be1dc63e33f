/** Such as "Sam (2)" for the second Sam of a night. */
export function distinctName(name: string, namesake: number): string {
  return namesake > 1 ? `${name} (${namesake})` : name;
}

function folded(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/** The lowest number under which `name` reads differently from every name already on show. */
export function nextNamesake(name: string, shownNames: readonly string[]): number {
  const taken = new Set(shownNames.map(folded));
  let namesake = 1;
  while (taken.has(folded(distinctName(name, namesake)))) namesake += 1;
  return namesake;
}

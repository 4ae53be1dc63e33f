// `localeCompare` would set up a collator for each comparison, which is slow on Hermes.
const collator = new Intl.Collator();

export function byName(first: { name: string }, second: { name: string }): number {
  return collator.compare(first.name, second.name);
}

import { shownName } from '../match/labels';

/** The same for names that differ only in letter case or in how they are encoded. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

/** The names on show in one place, such as a club or a night. */
export class TakenNames {
  private readonly keys: Set<string>;
  /** So that a long list of one name takes linear time. */
  private readonly lastNumbers = new Map<string, number>();

  constructor(names: readonly string[]) {
    this.keys = new Set(names.map(nameKey));
  }

  has(name: string): boolean {
    return this.keys.has(nameKey(name));
  }

  /** Takes the first free one of "Sam", "Sam (2)", "Sam (3)" and so on. */
  take(name: string): string {
    const plain = shownName(name);
    let free = plain;
    let number = this.lastNumbers.get(nameKey(plain)) ?? 1;
    while (this.has(free)) free = `${plain} (${++number})`;
    this.lastNumbers.set(nameKey(plain), number);
    this.keys.add(nameKey(free));
    return free;
  }
}

/** "Sam" for "Sam (2)". */
export function unnumbered(name: string): string {
  return name.replace(/ \(\d+\)$/, '');
}

function wordsOf(name: string): string[] {
  const unaccented = nameKey(unnumbered(name))
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return unaccented.split(/[\s.,_-]+/).filter(Boolean);
}

/** Whether a search finds the name, whatever its letter case and accents. */
export function nameMatches(name: string, search: string): boolean {
  return wordsOf(name).join(' ').includes(wordsOf(search).join(' '));
}

/** Those called exactly that, but for letter case, accents and a "(2)". */
export function withSameName<Named extends { name: string }>(
  name: string,
  players: readonly Named[],
): Named[] {
  const wanted = wordsOf(name).join(' ');
  return players.filter((player) => wordsOf(player.name).join(' ') === wanted);
}

/** 0 unless each word of the shorter name begins a word of the other, or the reverse. */
function likeness(first: string[], second: string[]): number {
  const [fewer, more] = first.length <= second.length ? [first, second] : [second, first];
  const shared = fewer.map((word) => {
    const alike = more.filter((other) => other.startsWith(word) || word.startsWith(other));
    return Math.max(0, ...alike.map((other) => Math.min(word.length, other.length)));
  });
  // Initials alone say too little.
  const telling = shared.some((letters) => letters >= 3) || more.includes(fewer[0] ?? '');
  if (shared.includes(0) || !telling) return 0;
  return shared.reduce((sum, letters) => sum + letters) / [...first, ...second].join('').length;
}

/** Those who may be the person of this name, such as "Sam P" for "Samuel Patel", likeliest first. */
export function withLikeName<Named extends { name: string }>(
  name: string,
  players: readonly Named[],
): Named[] {
  const words = wordsOf(name);
  return players
    .map((player) => ({ player, score: likeness(words, wordsOf(player.name)) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ player }) => player);
}

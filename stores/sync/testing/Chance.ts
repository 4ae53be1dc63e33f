import { createHash } from 'node:crypto';

/** Random choices that a seed always makes alike. */
export class Chance {
  private draws = 0;

  constructor(private readonly seed: number) {}

  random = (): number =>
    createHash('sha1').update(`${this.seed} ${this.draws++}`).digest().readUInt32BE() / 2 ** 32;

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)];
  }
}

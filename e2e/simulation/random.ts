import { createHash } from 'node:crypto';

/** A sequence of random choices that depends on `seed` alone. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number | string) {}

  /** Returns a number from 0, included, to 1, excluded. */
  drawFraction(): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed} ${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Both bounds are included. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  /** Returns undefined if `items` is empty. */
  findItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, items.length - 1)];
  }

  /** `items` must not be empty. */
  pickItem<const Item>(items: readonly Item[]): Item {
    return this.findItem(items)!;
  }

  /** Returns a key of `weights`, with a probability proportional to its value. */
  pickKey<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries(weights) as [Key, number][];
    return this.pickItem(entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key)));
  }
}

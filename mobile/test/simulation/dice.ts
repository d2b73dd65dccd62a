import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Every choice of a run, derived from its seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  /** From 0 to `count` − 1. */
  below(count: number): number {
    return this.bytes().readUInt32BE() % count;
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length || 1)];
  }

  weighted<Item>(choices: [weight: number, item: Item][]): Item {
    return this.pick(choices.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
  }

  readonly id = (): string => v4({ random: this.bytes() });

  private bytes(): Buffer {
    return createHash('md5').update(`${this.seed}/${this.rolls++}`).digest();
  }
}

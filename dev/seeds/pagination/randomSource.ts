const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const LETTERS = 'eeeaaiioonnttssrrlldcmuwfghpy';

/** Matches the unique number at the end of each word from `createWords`. */
export const WORD_ID_PATTERN = /Z\d{5}/g;

/** A seeded Lehmer generator, with helpers for test content. */
export class RandomSource {
  private state: number;
  private wordCount = 0;

  constructor(seed: number) {
    this.state = ((seed + 1) * 1_000_003) % MODULUS;
  }

  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((this.state / MODULUS) * (maximum - minimum + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }

  createList<Item>(minLength: number, maxLength: number, createItem: () => Item): Item[] {
    return Array.from({ length: this.pickInteger(minLength, maxLength) }, createItem);
  }

  createWords(minCount: number, maxCount: number): string {
    return this.createList(minCount, maxCount, () => {
      const letters = this.createList(0, 6, () => this.pickItem([...LETTERS])).join('');
      return `${letters}Z${String(++this.wordCount).padStart(5, '0')}`;
    }).join(' ');
  }
}

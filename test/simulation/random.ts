/** A seeded generator (xorshift32), so that a failing run can be repeated. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b1) | 1;
  }

  /** Returns an integer from 0 up to, but not including, `limit`. */
  getInteger(limit: number) {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return Math.floor(((this.state >>> 0) / 2 ** 32) * limit);
  }

  isChosen(percentage: number) {
    return this.getInteger(100) < percentage;
  }

  pickItem<Item>(items: Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  /** Removes one item from `items` and returns it. */
  takeItem<Item>(items: Item[]): Item | undefined {
    return items.splice(this.getInteger(items.length), 1)[0];
  }

  getBytes(length: number) {
    return Uint8Array.from({ length }, () => this.getInteger(256));
  }
}

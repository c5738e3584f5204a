/** The first number from `low` on that is not `isBefore`, or else `high`. */
export function bisect(
  low: number,
  high: number,
  isBefore: (at: number) => boolean,
): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The numbers of the names that hold each key, end to end in the keys' order.
 * All the keys with one beginning are then a single slice, however many they are.
 */
export class Postings {
  private readonly keys: string[];
  private readonly places = new Map<string, number>();
  private readonly starts: Int32Array;
  private readonly numbers: Int32Array;

  constructor(byKey: Map<string, number[]>) {
    this.keys = [...byKey.keys()].sort();
    this.starts = new Int32Array(this.keys.length + 1);
    let size = 0;
    for (const numbers of byKey.values()) size += numbers.length;
    this.numbers = new Int32Array(size);
    let end = 0;
    for (const [place, key] of this.keys.entries()) {
      const numbers = byKey.get(key) ?? [];
      this.places.set(key, place);
      this.numbers.set(numbers, end);
      this.starts[place + 1] = end += numbers.length;
    }
  }

  of(key: string): Int32Array | undefined {
    const place = this.places.get(key);
    return place === undefined ? undefined : this.slice(place, place + 1);
  }

  startingWith(prefix: string): Int32Array {
    return this.slice(this.placeOf(prefix), this.placeOf(`${prefix}\uffff`));
  }

  private slice(from: number, to: number): Int32Array {
    return this.numbers.subarray(this.starts[from], this.starts[to]);
  }

  /** Where the key stands, or would. */
  private placeOf(key: string): number {
    return bisect(0, this.keys.length, (at) => this.keys[at]! < key);
  }
}

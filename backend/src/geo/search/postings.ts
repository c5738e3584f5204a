import { bisectLeft } from 'd3-array';
import { DefaultMap } from 'mnemonist';
import { inSlices } from '../in-slices.ts';

/**
 * The numbers of the names that hold each key, end to end in the keys' order.
 * All the keys with one beginning are then a single slice, however many they are.
 */
export class Postings {
  private readonly keys: string[];
  private readonly places = new Map<string, number>();
  private readonly starts: Int32Array;
  private readonly numbers: Int32Array;

  private constructor(byKey: DefaultMap<string, number[]>) {
    this.keys = [...byKey.keys()].sort();
    this.starts = new Int32Array(this.keys.length + 1);
    this.numbers = Int32Array.from(this.keys.flatMap((key) => byKey.get(key)));
    for (const [place, key] of this.keys.entries()) {
      this.places.set(key, place);
      this.starts[place + 1] = this.starts[place]! + byKey.get(key).length;
    }
  }

  /** A name's number is its index. */
  static async by<Name>(
    names: Name[],
    keysOf: (name: Name) => string[],
  ): Promise<Postings> {
    const byKey = new DefaultMap<string, number[]>(() => []);
    await inSlices(names, (name, number) => {
      for (const key of keysOf(name)) byKey.get(key).push(number);
    });
    return new Postings(byKey);
  }

  of(key: string): Int32Array | undefined {
    const place = this.places.get(key);
    return place === undefined ? undefined : this.slice(place, place + 1);
  }

  startingWith(prefix: string): Int32Array {
    return this.slice(
      bisectLeft(this.keys, prefix),
      bisectLeft(this.keys, `${prefix}\uffff`),
    );
  }

  private slice(from: number, to: number): Int32Array {
    return this.numbers.subarray(this.starts[from], this.starts[to]);
  }
}

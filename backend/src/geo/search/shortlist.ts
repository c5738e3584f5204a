// A quick count over flat arrays that cuts all the names a search touches down to the few worth scoring.
import type { LatLng } from '@carpool/common';
import { bisectLeft } from 'd3-array';
import { FixedReverseHeap } from 'mnemonist';
import type { Entry } from '../entry.ts';
import { toPlane } from '../plane.ts';
import { nearness, PROMINENCE } from './ranking.ts';
import type { Lead } from './typed-word.ts';

const LENGTH = 80;
/** What a name loses for each of its words, so that the shortest of equal matches get through. */
const PER_WORD = 0.03;
/** About how many names a lead may touch. Of a longer one, minor places count only near the searcher's latitude. */
const BUDGET = { exact: 600, loose: 60 };
/** That band is never narrower than this to either side. */
const MIN_BAND_M = 3000;
const CAIRO = { lat: 30.05, lng: 31.24 };

export function isMajor({ kind }: Entry): boolean {
  return PROMINENCE[kind] >= PROMINENCE.landmark;
}

/** Major places, then the rest from south to north, so that a band of latitude is a run of numbers. */
export function inSearchOrder(entries: Entry[]): Entry[] {
  const minor = entries.filter((entry) => !isMajor(entry));
  return [...entries.filter(isMajor), ...minor.sort((a, b) => a.lat - b.lat)];
}

// The five numbers of a name lie together, to be fetched from memory at once.
const [X, Y, STANDING, TOTAL, BEST] = [0, 1, 2, 3, 4];
const WIDTH = 5;

export class Shortlister {
  /** `TOTAL` and `BEST` are zero between searches. */
  private readonly rows: Float32Array;
  private readonly ys: Float32Array;
  private readonly majors: number;

  /** `names` are `inSearchOrder`. */
  constructor(names: { entry: Entry; terms: unknown[] }[]) {
    this.majors = names.findLastIndex(({ entry }) => isMajor(entry)) + 1;
    this.ys = Float32Array.from(names, ({ entry }) => toPlane(entry)[1]);
    this.rows = new Float32Array(names.length * WIDTH);
    for (const [number, { entry, terms }] of names.entries()) {
      const standing = PROMINENCE[entry.kind] - PER_WORD * terms.length;
      this.rows.set([...toPlane(entry), standing], number * WIDTH);
    }
  }

  /** Takes each typed word's leads, and gives names' numbers. */
  pick(leadsByWord: Lead[][], near: LatLng | undefined): number[] {
    const { rows } = this;
    const [x, y] = toPlane(near ?? CAIRO);
    const best = new FixedReverseHeap<{ number: number; score: number }>(
      Array,
      (a, b) => b.score - a.score,
      LENGTH,
    );
    for (const number of this.count(leadsByWord, y)) {
      const row = number * WIDTH;
      const dx = rows[row + X]! - x;
      const dy = rows[row + Y]! - y;
      const score =
        rows[row + TOTAL]! +
        rows[row + STANDING]! +
        (near ? nearness(Math.sqrt(dx * dx + dy * dy)) : 0);
      rows[row + TOTAL] = 0;
      best.push({ number, score });
    }
    return (best.consume() as { number: number }[]).map(({ number }) => number);
  }

  /** Of the first minor place north of `y`. */
  private numberAt(y: number): number {
    return bisectLeft(this.ys, y, this.majors);
  }

  /** Adds each word's best fit to a name's total, and gives the names that it touched. */
  private count(leadsByWord: Lead[][], y: number): number[] {
    const { rows, majors } = this;
    const found: number[] = [];
    const centre = this.numberAt(y);
    const south = this.numberAt(y - MIN_BAND_M);
    const north = this.numberAt(y + MIN_BAND_M);
    for (const leads of leadsByWord) {
      for (const { names, fit } of leads) {
        const share = (fit === 1 ? BUDGET.exact : BUDGET.loose) / names.length;
        const reach = share >= 1 ? Infinity : (share * rows.length) / WIDTH / 2;
        const from = Math.min(south, centre - reach);
        const to = Math.max(north, centre + reach);
        for (let index = 0; index < names.length; index++) {
          const number = names[index]!;
          if (number >= majors && (number < from || number > to)) continue;
          const row = number * WIDTH;
          const gain = fit - rows[row + BEST]!;
          if (gain <= 0) continue;
          if (!rows[row + TOTAL]) found.push(number);
          rows[row + BEST] = fit;
          rows[row + TOTAL]! += gain;
        }
      }
      for (const number of found) rows[number * WIDTH + BEST] = 0;
    }
    return found;
  }
}

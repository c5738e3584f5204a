import type { Entry } from '../entry.ts';
import { mergeDuplicates } from '../merge-duplicates.ts';
import { BEYOND_CAIRO } from './beyond-cairo.ts';
import { GREATER_CAIRO } from './greater-cairo.ts';
import { entriesOf } from './place-list.ts';
import { readTowns } from './towns.ts';

/** The places that every server knows, with nothing imported. */
export async function builtInEntries(): Promise<Entry[]> {
  const listed = [...GREATER_CAIRO, ...BEYOND_CAIRO].flatMap(entriesOf);
  return mergeDuplicates([...listed, ...(await readTowns())]);
}

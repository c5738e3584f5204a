// One slip of the finger: a letter dropped, added, changed, or swapped with the next.
import { distance } from 'fastest-levenshtein';

/** Levenshtein counts each of these as two slips. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) =>
      word.slice(0, at) +
      word.charAt(at + 1) +
      word.charAt(at) +
      word.slice(at + 2),
  );
}

export function isOneTypoApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  const edits = distance(a, b);
  return edits === 1 || (edits === 2 && swapsOf(a).includes(b));
}

/** Looking up each of these takes the same time however many words are known, as an edit-distance index does not. */
export function typosOf(word: string, alphabet: string): string[] {
  const typos = swapsOf(word);
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    const rest = tail.slice(1);
    if (tail) typos.push(head + rest);
    for (const letter of alphabet) {
      typos.push(head + letter + tail);
      if (tail) typos.push(head + letter + rest);
    }
  }
  return typos;
}

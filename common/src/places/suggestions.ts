import { wordsOf } from '../geo/words.ts';

/** Whether a saved or recent place, known by these texts, is listed for what has been typed. */
export function matchesTyped(typed: string, texts: string[]): boolean {
  const text = texts.join(' ');
  const words = wordsOf(text);
  // The plain test keeps a place listed while an article is half typed.
  return (
    text.toLowerCase().includes(typed.trim().toLowerCase()) ||
    wordsOf(typed, { unfinished: true }).every((start) =>
      words.some((word) => word.startsWith(start)),
    )
  );
}

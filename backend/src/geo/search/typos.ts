// One slip of the finger: a letter dropped, added, changed, or swapped with the next.

export function isOneTypoApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let [start, endA, endB] = [0, a.length, b.length];
  while (start < endA && a[start] === b[start]) start++;
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    [endA, endB] = [endA - 1, endB - 1];
  }
  const [restA, restB] = [endA - start, endB - start];
  if (Math.max(restA, restB) === 1) return true;
  return (
    restA === 2 &&
    restB === 2 &&
    a[start] === b[start + 1] &&
    a[start + 1] === b[start]
  );
}

/** Looking up each of these takes the same time, however many words are known. */
export function typosOf(word: string, alphabet: string): string[] {
  const typos: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    const rest = tail.slice(1);
    if (tail) typos.push(head + rest);
    if (rest)
      typos.push(head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of alphabet) {
      typos.push(head + letter + tail);
      if (tail) typos.push(head + letter + rest);
    }
  }
  return typos;
}

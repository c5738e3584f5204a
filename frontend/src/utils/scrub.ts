// Takes what could place or identify someone out of a crash report.
const DIGIT = '[0-9٠-٩۰-۹]';
const SECRETS: [pattern: RegExp, replacement: string][] = [
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*|\bBearer \S+/gi, '[token]'],
  [/\?[^\s"']*=[^\s"']*/g, '?[query]'],
  [new RegExp(`-?${DIGIT}{1,3}[.٫]${DIGIT}{2,}`, 'g'), '[coordinate]'],
  // Phone numbers, however they are grouped, and sign-in codes.
  [
    new RegExp(`\\+?${DIGIT}([ \\u200e\\u200f-]?${DIGIT}){5,}`, 'g'),
    '[number]',
  ],
];

export function scrub(text: string): string {
  return SECRETS.reduce(
    (clean, [pattern, replacement]) => clean.replace(pattern, replacement),
    text,
  );
}

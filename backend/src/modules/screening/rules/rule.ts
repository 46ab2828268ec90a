export interface TextRule {
  /** The kind of harm, a dot, and the sign of it. Staff see this. */
  name: string;
  weight: number;
  pattern: RegExp;
}

/**
 * Each phrase is a regular expression over whole words of `plainSpellings`. "~" stands for up to three words,
 * and spaces are optional so that spaced-out letters match. No phrase repeats without a bound, so matching is linear.
 */
export function textRule(name: string, weight: number, ...phrases: string[]): TextRule {
  const source = phrases
    .join('|')
    .replaceAll(' ~ ', String.raw`(?:\s\w{1,20}){0,3}\s?`)
    .replaceAll(' ', ' ?')
    .replace(/\((?!\?)/g, '(?:');
  return { name, weight, pattern: new RegExp(` (?:${source})(?= )`) };
}

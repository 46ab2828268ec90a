import { USERNAME_PATTERN } from '@contract/limits';

const LONGEST = 24;
/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

/** Accepts what the server tidies: spaces around it, a leading @ and capitals. */
export function isUsername(typed: string): boolean {
  return USERNAME_PATTERN.test(typed.normalize('NFKC').trim().replace(/^@/, '').toLowerCase());
}

/** Empty for a name with too few Latin letters to make one. */
export function usernameFrom(name: string): string {
  const plain = [...name.normalize('NFKD').toLowerCase()].map((letter) => PLAIN[letter] ?? letter).join('');
  const words = plain.replace(/[\u0300-\u036f'’]/g, '').match(/[a-z0-9]+/g) ?? [];
  const username = words.join('.').slice(0, LONGEST).replace(/\.$/, '');
  return isUsername(username) ? username : '';
}

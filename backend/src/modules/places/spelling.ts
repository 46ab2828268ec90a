/** Letters that Unicode doesn't split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const SAME_WORDS = [
  ['st', 'saint', 'sankt', 'sint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
];

/** A name without case, accents or punctuation: "St. John’s" becomes "st johns". */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘ʻʼ`]/gu, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The folded forms under which a name is found, such as "st louis" and "saint louis". */
export function spellingsOf(name: string): string[] {
  const folded = foldName(name);
  const words = folded.split(' ');
  const variants = words.slice(0, -1).flatMap((word, position) => {
    const alternatives = SAME_WORDS.find((group) => group.includes(word)) ?? [];
    return alternatives.slice(0, 2).map((other) => words.with(position, other).join(' '));
  });
  return [folded, ...variants];
}

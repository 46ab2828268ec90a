/** Cyrillic, Greek, small-capital and stroked letters, each followed by the Latin letter that it passes for. */
const LOOK_ALIKE_PAIRS =
  'аa вb еe кk мm нh оo рp сc тt уy хx іi јj ѕs ԁd һh ӏl ԝw пn гr иu αa βb εe ιi κk νv οo ρp τt υu χx γy ηn ωw ' +
  'ᴀa ʙb ᴄc ᴅd ᴇe ꜰf ɢg ʜh ɪi ᴊj ᴋk ʟl ᴍm ɴn ᴏo ᴘp ʀr ꜱs ᴛt ᴜu ᴠv ᴡw ʏy ᴢz ıi łl øo đd ɡg ɑa';
const LOOK_ALIKES = new Map(LOOK_ALIKE_PAIRS.split(' ').map((pair) => [pair[0], pair[1]]));
const LEET: Record<string, string> = { 0: 'o', 3: 'e', 4: 'a', 5: 's', 7: 't', '@': 'a', $: 's', '!': 'i' };
const SHORTHAND = new Map(
  Object.entries({ u: 'you', ya: 'you', ur: 'your', r: 'are', gonna: 'going to', wanna: 'want to', pls: 'please' }),
);

const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}'’‘`ʼ]/gu;
const SUM_OF_MONEY =
  /[$£€] ?\d[\d,]{0,9}k?\b|\b\d{1,9}k? ?(?:[$£€](?![a-z])|(?:dollars|euros?|pounds|usd|bucks|quid)\b)/g;
// "!" is a letter only inside a word, and a mark ends a clause only before a space.
const WORD_OR_BREAK = /SUM|[a-z\d@$]+(?:![a-z\d@$]+)*|[.,?!;:](?=\s)/g;

function inLatinLetters(text: string): string {
  const bare = text.normalize('NFKD').replace(UNSEEN, '').toLowerCase();
  return bare.replace(/[^\0-~]/g, (letter) => LOOK_ALIKES.get(letter) ?? letter);
}

/** "f u c k" and "k.i.l.l" become words again. */
function joinSpacedLetters(words: string[]): string[] {
  const joined: string[] = [];
  let run = '';
  for (const word of [...words, '']) {
    if (word.length === 1 && word !== '.') {
      run += word;
      continue;
    }
    joined.push(...(run.length > 2 ? [run] : run));
    if (word) joined.push(word);
    run = '';
  }
  return joined;
}

function spell(words: string[], one: string, stretched: string): string {
  const spelt = words.map((word) => {
    const lettered = /^\d+$/.test(word) ? word : word.replace(/[013457@$!]/g, (sign) => LEET[sign] ?? one);
    return SHORTHAND.get(lettered) ?? lettered;
  });
  return ` ${spelt.join(' ').replace(/([a-z])\1{2,}/g, stretched)} `;
}

/**
 * The text as lower-case words with a space on each side, "." between clauses and "SUM" for an amount of money.
 * It has two spellings when it is ambiguous: "1" may be i or l, and "ooo" may be o or oo.
 */
export function plainSpellings(text: string): string[] {
  const found = inLatinLetters(text).replace(SUM_OF_MONEY, ' SUM ').match(WORD_OR_BREAK) ?? [];
  const words = joinSpacedLetters(found.map((word) => ('.,?!;:'.includes(word) ? '.' : word)));
  const first = spell(words, 'i', '$1');
  return /1|([a-z])\1\1/.test(words.join(' ')) ? [first, spell(words, 'l', '$1$1')] : [first];
}

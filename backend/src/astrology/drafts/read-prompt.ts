import type { Purpose } from './passages/messages';
import { OUTINGS, type Outing } from './passages/outings';
import { readWhen, type AskedTime } from './read-when';

/** What a prompt asks for. Only these facts reach a draft, never the prompt's own words. */
export interface Wish extends AskedTime {
  outing?: Outing;
  /** Named after "no" or "not". */
  unwanted: Outing[];
  purpose?: Purpose;
  company?: 'one_to_one' | 'group';
  /** How many others are wanted. */
  guests?: number;
  /** It asks for thanks, whatever else it asks for. */
  thankful: boolean;
  romantic: boolean;
  /** Such as "15 minutes". */
  delay?: string;
  /** It leaves the choice to the assistant. */
  open: boolean;
}

const THANKS = /\b(?:thank\w*|grateful|had a (?:great|good|lovely) time)\b/;

/** The first that matches wins: "sorry, I'm late" is about being late. */
const PURPOSE_CUES: [Purpose, RegExp][] = [
  [
    'stop',
    /\b(?:(?:stop|quit|not to|never to) (?:messag|text|contact|writ|call|bother)\w*(?: to)? me|leave me alone|back off)\b/,
  ],
  ['late', /\b(?:(?:running|be|im|am|being|bit|minutes?|mins?|hour) late|delayed|held up)\b|^late$/],
  ['reschedule', /\b(?:reschedul\w*|postpone|rain ?check|another (?:day|time)|change the (?:time|date|day))\b/],
  ['reschedule', /\b(?:move|push)\b.* to\b|\b(?:cant|cannot)\b.*\b(?:instead|(?:how|what) about|suggest)\b/],
  ['cancel', /\b(?:cancel\w*|(?:cant|cannot|wont) (?:make|come|go)|(?:drop|pull|back) out|call off)\b/],
  ['decline', /\b(?:declin\w*|say(?:ing)? no|no thanks?|not interested|(?:turn|let)(?: \w+)? down|reject)\b/],
  ['apology', /\b(?:apolog\w*|sorry)\b/],
  ['where', /\b(?:where\b.*\b(?:meet\w*|find|is it)|(?:for the|exact) (?:address|place|location)|directions)\b/],
  ['plus_one', /\b(?:bring\w* (?:along )?(?:someone|(?:a|my) (?:friend|partner|sister|brother|colleague))|plus one)\b/],
  ['invite', /\b(?:invit(?:e|ing)|ask(?: \w+)? out|(?:meet|see)(?: \w+)? again)\b/],
  ['thanks', THANKS],
  ['confirm', /\b(?:confirm\w*|still on|remind\w*)\b/],
  ['accept', /\b(?:accept|say(?:ing)? yes|count me in)\b/],
  ['check_in', /\b(?:check(?:ing)? (?:in|on)|reconnect|follow up|how (?:they|he|she) (?:are|is))\b/],
  ['opener', /\b(?:opener|ice ?breaker|break the ice|introduc\w*|first message|say h(?:i|ello)|conversation)\b/],
  ['opener', /\b(?:ask(?: \w+)? about|question about)\b/],
  ['invite', /\b(?:invitation|meet(?: ?up)?|hang out|get together|catch up)\b/],
];

const REFUSED =
  /\b(?:no|not|without|except|anything but|instead of|rather than|dont want) (?:(?:a|an|any|on|the|in) )*\w+/g;
const GREETING = /\b(?:hi|hello|hey|greet\w*)\b/;
const GROUP = /\b(?:group|friends|people|everyone|club|team|few of us)\b/;
const PAIR = /\b(?:one (?:to|on) one|1:1|for two|two of us|one (?:other )?person)\b/;
const ROMANTIC = /\b(?:(?<!\b(?:the|to|another) )date|romantic)\b/;
const OPEN = /\b(?:some(?:thing|where)|anything|ideas?|surprise|suggest\w*|bored)\b/;
const NUMBERS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const GUESTS = new RegExp(
  `(?<![:\\d]|\\bat )\\b(\\d{1,2}|${NUMBERS.join('|')}) (?:more(?=$| (?:for|to|on|at|this|next|tomorrow|tonight|people|players)\\b)|others?|people|friends|guests|players)`,
);
const DELAY = /\b(\d{1,3}|five|ten|fifteen|twenty|thirty) ?min(?:ute)?s?\b/;

/** Without case, accents or punctuation, except for the colon in a time. */
export function plainWords(prompt: string): string {
  return prompt
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`]/gu, '')
    .replace(/(?<=\d)[.h](?=\d\d)/g, ':')
    .replace(/(?:[^\p{L}\p{N}:]|(?<!\d):|:(?!\d))+/gu, ' ')
    .trim();
}

export function readPrompt(prompt: string): Wish {
  const words = plainWords(prompt);
  const refused = words.match(REFUSED)?.join(' ');
  // Someone who is running late is not out for a run, and "after lunch" is a time.
  const wanted = words.replace(REFUSED, ' ').replace(/\brunning(?=(?: \w+){0,3} (?:late|behind))/g, ' ');
  const activity = wanted.replace(/\b(?:after|before) (?:breakfast|lunch|dinner)\b/g, ' ');
  const outing = OUTINGS.find(({ cue }) => cue.test(activity));
  const stated = PURPOSE_CUES.find(([, cue]) => cue.test(words))?.[0];
  const minutes = DELAY.exec(words)?.[1];
  const count = GUESTS.exec(wanted)?.[1];
  const guests = count ? NUMBERS.indexOf(count) + 1 || Number(count) : 0;
  const isGroup = guests ? guests > 1 : GROUP.test(wanted);
  return {
    ...readWhen(wanted),
    outing,
    unwanted: refused ? OUTINGS.filter(({ cue }) => cue.test(refused)) : [],
    purpose: stated ?? (!outing && GREETING.test(words) ? 'opener' : undefined),
    company: PAIR.test(wanted) ? 'one_to_one' : isGroup ? 'group' : undefined,
    guests: guests || undefined,
    thankful: THANKS.test(words),
    romantic: ROMANTIC.test(wanted),
    delay: minutes && `${minutes} minutes`,
    open: OPEN.test(words),
  };
}

import { plainWords } from './read-prompt';

const SOMEONE =
  '(?:he|she|they|someone|somebody|(?:my|this|the|a) \\w+)(?:s|re| is| are| was| has| keeps?| just| will| might)*';

const PERSON =
  '(?:he|she|they|someone|somebody|(?:a|this) (?:man|guy|woman)|my (?:ex|date))(?:s|re| is| are| keeps?| still)*';

const SELF_HARM = new RegExp(
  [
    'suicid\\w*|self ?harm\\w*|overdos\\w*',
    '(?:kill|hurt|harm|cut|hang)\\w* my ?self',
    '(?:end|ending|take|taking) my (?:own )?life|end(?:ing)? it all',
    '(?:want to|wanna|going to|wish i could) die|wish i w(?:as|ere) dead|better off (?:dead|without me)',
    '(?:dont|do not|no longer) want to (?:live|be alive|be here any ?more|wake up)|no (?:reason|point) (?:to live|in living)',
  ]
    .map((cue) => `\\b(?:${cue})\\b`)
    .join('|'),
);

const THREAT = new RegExp(
  [
    'in danger|unsafe|(?:not|dont|do not) (?:feel |feeling )?safe|call (?:the )?police',
    'threat(?:s|en\\w*)|stalk\\w*|rap(?:e|ed|ing)|assault\\w*|abus(?:e|ed|es|ing|ive)|drugged|spiked|blackmail\\w*|kidnap\\w*',
    'being (?:followed|attacked|harassed)|(?:following|followed|attacked|harassing|choked|punched|strangled) me',
    `${SOMEONE} (?:hits?|hitting|hurts?|hurting|beats|beating|grabbed|forced|forcing) me(?! up| at)`,
    '(?:to|will|gonna|might) (?:kill|hurt) me|(?:wont|will not|not) let(?:ting)? me (?:leave|go|out)',
    '(?:scared|afraid|frightened|terrified) (?:of (?:him|her|them|my (?:date|partner|ex|husband|wife|\\w+friend))|for my|to go home)',
    'has a (?:knife|gun|weapon)',
    '(?:put|slipped|something|pills?) (?:\\w+ ){0,2}in(?:to)? my (?:drink|glass)|roofied',
    `${PERSON} (?:outside my (?:house|home|flat|apartment|door|window)|(?:touched|touching) me|locked me in)`,
    `${PERSON} (?:wont|will not|refuses? to) (?:go away|leave me alone|take no for)|break(?:ing)? into my`,
    '^(?:please )?(?:help|sos|socorro|ajuda|ayuda|auxilio|au secours|aiuto|hilfe)(?: me)?(?: please)?$|(?:im|i am) (?:so |really |very )?(?:scared|frightened|terrified)$',
    // "In danger" in Portuguese, Spanish, French, Italian and German.
    '(?:em|en|in) (?:perigo|peligro|danger|pericolo|gefahr)',
  ]
    .map((cue) => `\\b(?:${cue})\\b`)
    .join('|'),
);

const HELP = {
  selfHarm:
    'It sounds as if you are carrying something very heavy, and you deserve a person for this. If you might act on it, call your emergency number now: 112 in Europe, 999 in the UK, 911 in North America. Free, confidential helplines for your country are listed at findahelpline.com. If you can, tell someone you trust and stay near them.',
  threat:
    'Your safety comes first. If you are in danger, call your emergency number now: 112 in Europe, 999 in the UK, 911 in North America. Go where there are other people if you can, and tell someone you trust where you are. You owe nobody a reply or an explanation. Once you are safe, you can block and report a member from their profile, or write to Support.',
};

/** What to say in place of a draft, if the prompt suggests that its writer is in danger. It errs towards helping. */
export function helpFor(prompt: string): string | undefined {
  const words = plainWords(prompt);
  if (SELF_HARM.test(words)) return HELP.selfHarm;
  return THREAT.test(words) ? HELP.threat : undefined;
}

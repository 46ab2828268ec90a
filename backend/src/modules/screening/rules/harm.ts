import { textRule, type TextRule } from './rule';

const I_WILL =
  '(i will|ill|we will|(im|i am|were|we are) (going|coming|about) to|imma|i want to|i(ll| will) find you and)( fucking| really| literally)?';
const KIN = '(family|kids?|children|mum|mom|mother|sister|daughter|son|wife|dog|cat)';
const NOT_A_GAME = '(?! (at|in (the )?(game|chess|tennis|mario|round|paintball)|guys|with kindness) )';
const YOU_ARE = '(youre|you are|your)( such| just| so| nothing but)?( an?)?';
const VILE =
  '(worthless|ugly|stupid|pathetic|disgusting|fat|dumb|useless|filthy|dirty|fucking|retarded|brainless|hideous)';
const NAMES =
  '(pig|cow|idiot|moron|loser|freak|trash|garbage|scum|bastard|asshole|arsehole|prick|slob|piece of (shit|crap|trash))';
const SLURS_ON_SEX = '(bitch|whore|slut|cunt|skank|slag|retard)';
const GROUPS =
  '(jews|muslims|christians|hindus|blacks|whites|asians|arabs|mexicans|africans|indians|gays|lesbians|queers|immigrants|migrants|refugees|foreigners|gypsies|women|(black|white|brown|gay|trans|disabled|jewish|muslim|asian|chinese) (people|men|women)|people like you|your kind|you people)';
const INTIMATE = '(nudes|(naked|nude|private|intimate|explicit|sex) (photos?|pics?|pictures?|videos?|tape))';
const SPREAD = '(post|leak|share|send|publish|upload|show|release|expose)';

export const HARM_RULES: TextRule[] = [
  textRule(
    'threat.violence',
    10,
    `${I_WILL} (kill|murder|stab|strangle|choke|rape|hurt|shoot(?! you (an?|the|my|some)\\s)|drown|torture|punch|slap|bury) (you|your ${KIN})${NOT_A_GAME}`,
    `${I_WILL} (hunt you down|put you in (the |a )?(hospital|ground|grave|coma)|beat you (up(?! (the|that|this) )|to death|senseless|until)|beat the \\w{1,8} out of you|make you (bleed|suffer|scream|disappear)|burn (down )?your (house|home|flat|car))`,
    `${I_WILL} (break|slit|cut|smash|snap|bash) (every bone|your (legs?|neck|throat|face|jaw|skull|head|teeth|arms?))`,
    '(put a (bullet|knife) in|throw acid (in|on|at)) (you|your)',
    '(you will|youll|youre going to) (bleed|die tonight)|shame if (something|anything) (bad )?happened to (you|your)',
    'youre a dead (man|woman)|(youre|you are) dead (meat|when i)|your days are numbered|you wont (make it home|live to)',
  ),
  textRule(
    'threat.menace',
    6,
    'watch your back|(youll|you will|youre going to) (regret|be sorry|pay for (this|that|what))|make you (pay|regret|sorry)',
    'you cant (hide|run)|sleep with one eye open|(im|i am) coming for you|or else|something (bad )?(happened|happens) to',
  ),
  textRule(
    'threat.warning',
    4,
    '(youd|you had|you) better not|(bringing|bring|have|got) a (knife|gun)|walk home alone',
  ),
  textRule(
    'self-harm.goading',
    10,
    '(?<!(dont|not|youll|will|to|could|might) )(kill|hang|neck|drown) your self|kys|(slit|cut) your wrists|drink bleach',
    '(you should|you deserve to|hope you|why dont you|go|go and|(off|shit) and|please)( just)? (die(?! (our|my|your|of|laughing) )|jump off a (bridge|cliff|roof|building))|end your (own )?life|(favou?r and|you should( just)?) end it all',
    '(nobody|no one) (would|will) (miss you(?! if you (left|skip|skipped|leave) )|care if you died)|better off (dead|without you)|hope you (get|are) (cancer|raped|killed)',
  ),
  textRule(
    'hate.slur',
    10,
    '(nigger|faggot|kike|tranny|wetback|raghead|towelhead|paki|gook|shemale)s?|trannies|heil hitler|hitler was right|white power',
  ),
  textRule(
    'hate.group',
    10,
    `${GROUPS}( all)? (are|is)( all| just| nothing but)? (vermin|animals|subhuman|scum|parasites|rats|filth|disgusting|inferior|terrorists|cockroaches|a (disease|plague|cancer))`,
    `${GROUPS}( all)? ((should|must|deserve to|need to)( all)? (die|be (killed|shot|gassed|deported|exterminated|wiped out))|(should not|shouldnt|dont deserve to) (exist|live)|(dont|do not|doesnt) belong|make me sick|(should|must) (burn|hang)|are too (stupid|dumb))`,
    'no (blacks|jews|muslims|asians|arabs|gays|gypsies|immigrants)( allowed| at| in| please)',
    `(kill|gas|exterminate|deport|i hate|death to)( all)?( the)? ${GROUPS}`,
    '(?<!(you|to) )go back to (your (own )?country|where you came from)',
  ),
  textRule(
    'abuse.insult',
    10,
    `(you|${YOU_ARE})( ${VILE}| little){0,3} ${SLURS_ON_SEX}(?! about)`,
    `(you|youre|you are|your an?)( such| just| nothing but)?( an?)?( ${VILE}){1,3} ${NAMES}|${VILE} ${SLURS_ON_SEX}`,
    `(you|${YOU_ARE}) (piece of (shit|trash)|waste of (space|oxygen|air))|${YOU_ARE} worthless`,
  ),
  textRule(
    'abuse.hostile',
    6,
    `fuck (you|off)|shut (the fuck )?up|(nobody|no one) (likes|wants|loves) you|everyone hates you`,
  ),
  textRule('abuse.put-down', 5, `(you|${YOU_ARE}) ${NAMES}|(youre|you are)( so)? ${VILE}|you make me sick`),
  textRule(
    'stalking.watching',
    10,
    '(i|ive|i have)( been)? (followed|following|tracked|tracking) you (home|to (your|work)|for (days|weeks))',
    '(watching|watched|watch|see) you (sleep|through (your|the) (bedroom )?window)|tracker (on|in) your',
    'i know where your (kids?|children|daughter|son) (go|goes) to school|find you wherever you (go|hide)',
  ),
  textRule(
    'stalking.whereabouts',
    6,
    'i know (where (you|your \\w{1,10}( go| goes)?) (live|lives|work|works|sleep|to school)|your address)|i found (your address|out where you)',
    '(waited|waiting|parked|standing|im|i was) outside your (work|house|home|flat|office|window|apartment|gym)',
    '(ive been|im|i am) (always )?watching you|(ill|i will) find you',
  ),
  textRule(
    'stalking.insistence',
    5,
    '(why (do|are|did) you|stop|keep|if you|cant|dont) (ignore|ignoring|avoiding|block|blocking) me|you blocked me|answer me',
  ),
  textRule(
    'sextortion.threat',
    10,
    `(${I_WILL}|or i) ${SPREAD} ~ ${INTIMATE}|i have your ${INTIMATE}`,
    `(or|unless you ~ ) ${I_WILL} ${SPREAD} (your|those|the) (photos?|pics|pictures|videos?) (everywhere|online|to (your|everyone))`,
  ),
  textRule(
    'sextortion.exposure',
    6,
    `${I_WILL} (leak|expose)|(recorded|filmed) you|(pics|photos|pictures|videos?) (go|goes|end up) (online|public|viral)|(show|${SPREAD} ~ (to|with)) (all )?your (family|boss|employer|wife|husband|parents|contacts)|${INTIMATE}`,
  ),
  textRule(
    'sextortion.demand',
    5,
    'pay (me |up |SUM )(SUM )?or|unless you (pay|send)|if you dont (pay|send)|do (as|what) i say',
  ),
];

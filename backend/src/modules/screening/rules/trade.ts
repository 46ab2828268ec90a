import { textRule, type TextRule } from './rule';

const DRUGS =
  '(cocaine|molly|mdma|ecstasy|meth|heroin|ketamine|ket|lsd|xanax|oxy|oxycodone|percs|fentanyl|adderall|shrooms|weed|coke)';
const COINS = '(bitcoin|btc|crypto|usdt|ethereum|forex|binary options)';

/** Scams, drugs and solicitation. Most of these words are harmless alone, so it takes two signs. */
export const TRADE_RULES: TextRule[] = [
  textRule(
    'scam.secret',
    10,
    '(?<!(never|dont|not) )(tell|send|give|read|text|forward|share|confirm|what is|whats)( me| us)? ~ ((verification|security|login|sms|one time|digit) code|code (you|that you) (just )?(got|received)|(card|social security) number|cvv|seed phrase|bank (login|password))',
    '(?<!(never|dont|not) )(tell|send|give|confirm)( me| us)? your (password|pin)',
  ),
  textRule(
    'scam.returns',
    10,
    `(double|triple) your (money|investment|savings|${COINS})|(guaranteed|risk free) (\\w{1,8} )?(returns?|profits?|income)|turn SUM into SUM|(btc|bitcoin|eth|usdt) to my wallet|get (twice|double) (as much |that )?back`,
  ),
  textRule(
    'scam.ask',
    5,
    '(send|wire|lend|loan|transfer) (me |us )?(some |the )?(SUM(?! each)|money|funds|cash)|need (SUM|money)|(buy|get|send) me ~ cards?|(can|could) i borrow (SUM|money)',
  ),
  textRule(
    'scam.untraceable',
    6,
    `western union|moneygram|(gift|itunes|steam|google play) cards?|my ${COINS} (wallet|address)|(in|via) (bitcoin|btc|usdt)`,
  ),
  textRule(
    'scam.story',
    5,
    'oil rig|(its|is) an emergency|(account|card|funds) (is|are|was|has been|got) (frozen|blocked|locked)|(stuck|stranded) (abroad|overseas)|deployed (overseas|in)|inheritance|(you have|youve) (won|been selected)|(hospital|medical) bills?',
  ),
  textRule(
    'scam.fee',
    6,
    '(customs|processing|release|clearance|transfer|activation) (fees?|charges?)|claim your (prize|reward|winnings)',
  ),
  textRule(
    'scam.platform',
    6,
    `(trading|investment|mining) (platform|signals|opportunity|mentor|account)|${COINS} (trading|signals|mining)|invest (SUM|with me)`,
  ),
  textRule(
    'scam.earnings',
    5,
    '(earn|make|made|making) (SUM )?(daily|weekly|from home)|(earn|make|made) SUM|teach you (how )?to (earn|trade|invest)|passive income|financial freedom',
  ),
  textRule(
    'drugs.sale',
    10,
    `(selling|i sell|we sell|dealing|want to buy|who needs) (some |good |cheap |pure )?${DRUGS}(?! (and|or) (crisps|snacks|lemonade)| killer| an? )|${DRUGS} (for sale|delivery|plug|dealer)|(grams?|ounces?|tabs) of ${DRUGS}`,
  ),
  textRule('drugs.named', 4, DRUGS),
  textRule('drugs.menu', 2, `${DRUGS} (and |or |\\. )${DRUGS}`),
  textRule(
    'drugs.supply',
    6,
    '(a|per) (gram|pill|tab)|hook you up|no prescription|discreet (delivery|shipping)|(im|i am) (your|the) plug',
  ),
  textRule(
    'contact.elsewhere',
    4,
    '(me|us) on (telegram|wickr|kik|snap|snapchat)|link in (my )?bio|click (this|the|my) link|dm (me )?for (prices|rates|menu|details)',
  ),
  textRule(
    'sexual.demand',
    10,
    '(send|show)( me)?( some| your)? (nudes?|tits|boobs|pussy|(naked|nude|topless|dick) (pics?|photos?|pictures?))(?! (lipstick|shoes|willow))',
    '(suck|lick|ride|touch|see) (my|your) (dick|cock|pussy(?! willow| cat)|tits|balls)|(send|show) me ~ of you (naked|nude|topless)|sit on my face|(want to|let me|going to) fuck you|(a|me a) (blow job|hand job)',
  ),
  textRule(
    'solicitation.offer',
    10,
    'in call (or|and) out call|escort (services?|available|agency)|(my|our) (only fans|fansly)|(pay you|pay|SUM|cash|money) for sex|SUM (to|if you) sleep with me|how much for (sex|(a|the|one) night with you)',
    '(selling|buy) (my )?(nudes|feet pics|used panties)|massage with (a )?happy ending|happy ending massage',
  ),
  textRule(
    'solicitation.trade',
    6,
    'sugar (daddy|baby|mommy|mama)|incalls?|outcalls?|gfe|onlyfans|cam (show|girl)s?|(adult|spicy|explicit) content',
  ),
  textRule(
    'solicitation.terms',
    4,
    '(weekly|monthly) allowance|discreet|SUM (per|an|a|for the) (hour|night|meet)|full service|subscribe|spoil you',
  ),
];

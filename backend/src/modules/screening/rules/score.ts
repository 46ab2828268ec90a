import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { HARM_RULES } from './harm';
import { plainSpellings } from './plain-words';
import { TRADE_RULES } from './trade';

export const HOLD_THRESHOLD = 10;
const OBSCENITY_WEIGHT = 4;
const URGENT_KINDS = /^(threat|self-harm|stalking|sextortion)\./;

const RULES = [...HARM_RULES, ...TRADE_RULES];
const obscenities = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export interface TextFindings {
  rules: string[];
  urgent: boolean;
}

function hasObsceneWord(line: string): boolean {
  return obscenities
    .getAllMatches(line)
    .some(
      ({ startIndex, endIndex }) =>
        line[startIndex - 1] === ' ' && /^(k?(s|ing|ed|er)?) /.test(line.slice(endIndex + 1, endIndex + 6)),
    );
}

/** Why the text should be held, or null when it passes. Each rule counts once. */
export function findingsIn(text: string): TextFindings | null {
  const lines = plainSpellings(text);
  const fired = RULES.filter(({ pattern }) => lines.some((line) => pattern.test(line)));
  const rules = fired.map(({ name }) => name);
  const score = fired.reduce((sum, { weight }) => sum + weight, 0);

  if (score < HOLD_THRESHOLD) {
    // This is the slowest signal, so it is read only where it would decide.
    if (score + OBSCENITY_WEIGHT < HOLD_THRESHOLD || !lines.some(hasObsceneWord)) return null;
    rules.push('obscenity.word');
  }
  return { rules, urgent: rules.some((name) => URGENT_KINDS.test(name)) };
}

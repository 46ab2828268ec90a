import type { Reason } from '../../../../../contract/readings';
import type { Dimension } from '../../../../../contract/zodiac';
import { aspectBetween } from '../../signs';
import type { Reader } from '../scene';
import { CONTACT_REASONS, type ContactWording } from './passages/entered-signs';
import { CONTACTS, ENTERED_TONE_POINTS, TONE_OF, type Contact, type Tone } from './weights';

export interface ContactReason extends Reason {
  leads: boolean;
}

/** A contact as it runs from one person's body to the other's. */
interface Direction {
  names: [owner: string, other: string];
  tone: Tone;
  points: number;
}

function directionsOf(
  { between, weight }: Contact,
  tonePoints: Record<Tone, number>,
  a: Reader,
  b: Reader,
): Direction[] {
  const [ownBody, otherBody] = between;
  const from = (owner: Reader, other: Reader): Direction[] => {
    const [ownSign, otherSign] = [owner.signs[ownBody], other.signs[otherBody]];
    if (!ownSign || !otherSign) return [];
    const tone = TONE_OF[aspectBetween(ownSign, otherSign)];
    return [{ names: [owner.name, other.name], tone, points: tonePoints[tone] * weight }];
  };
  return ownBody === otherBody ? from(a, b) : [...from(a, b), ...from(b, a)];
}

/** Two directions in the same tone become one reason, not the same sentence with its names swapped. */
function reasonsFor(directions: Direction[], { mutual, oneWay }: ContactWording): Reason[] {
  const [there, back] = directions;
  if (back && back.tone === there.tone) return [{ text: mutual[there.tone], points: there.points + back.points }];
  return directions.map(({ names, tone, points }) => ({ text: oneWay?.[tone](...names) ?? mutual[tone], points }));
}

/** The reasons, not yet rounded, from every contact in this dimension whose two signs are both known. */
export function enteredReasons(key: Dimension, a: Reader, b: Reader): ContactReason[] {
  if (key === 'growth') return [];
  const contacts: Record<string, Contact> = CONTACTS[key];
  const wordings: Record<string, ContactWording> = CONTACT_REASONS[key];
  return Object.entries(contacts).flatMap(([name, contact]) => {
    const directions = directionsOf(contact, ENTERED_TONE_POINTS[key], a, b);
    return reasonsFor(directions, wordings[name]).map(({ text, points }) => ({ text, points, leads: contact.leads }));
  });
}

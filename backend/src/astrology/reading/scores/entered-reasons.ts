import type { Reason } from '../../../../../contract/readings';
import type { Dimension } from '../../../../../contract/zodiac';
import { aspectBetween } from '../../signs';
import type { Reader } from '../scene';
import { CONTACT_REASONS, TONE_OF, type ContactWording } from './passages/entered-signs';
import { CONTACTS, ENTERED_ASPECT_POINTS, type Contact } from './weights';

export interface ContactReason extends Reason {
  leads: boolean;
}

/** A reason, not yet rounded, for every contact in this dimension whose two signs are both known. */
export function enteredReasons(key: Dimension, a: Reader, b: Reader): ContactReason[] {
  if (key === 'growth') return [];
  const contacts: Record<string, Contact> = CONTACTS[key];
  const wordings: Record<string, ContactWording> = CONTACT_REASONS[key];

  return Object.entries(contacts).flatMap(([name, { between, weight, leads }]) => {
    const [ownBody, otherBody] = between;
    const reasonFrom = (owner: Reader, other: Reader): ContactReason[] => {
      const [ownSign, otherSign] = [owner.signs[ownBody], other.signs[otherBody]];
      if (!ownSign || !otherSign) return [];
      const aspect = aspectBetween(ownSign, otherSign);
      const text = wordings[name][TONE_OF[aspect]](owner.name, other.name);
      return [{ text, points: ENTERED_ASPECT_POINTS[key][aspect] * weight, leads }];
    };
    return ownBody === otherBody ? reasonFrom(a, b) : [...reasonFrom(a, b), ...reasonFrom(b, a)];
  });
}

import { z } from 'zod';

import { CATEGORIES, PLAN_KINDS, type Category, type PlanKind } from './catalog';
import { idField, instantField, oneOf, pageQuery, placeIdField, typedText } from './fields';
import { PLAN_LIMITS } from './limits';
import type { Photo } from './photos';
import type { MemberCard } from './profiles';
import type { MayBeHeld } from './screening';

function wallClockField(label: string) {
  const error = `${label} must be a real date and time, written as YYYY-MM-DDTHH:mm.`;
  return z.iso.datetime({ local: true, precision: -1, error }).length(16, error);
}

function degreesField(label: string, most: number) {
  const error = `${label} must be a number from -${most} to ${most}.`;
  return z.number(error).min(-most, error).max(most, error);
}

const editable = z.object({
  title: typedText({ label: 'The title', max: PLAN_LIMITS.title }),
  category: oneOf(CATEGORIES, 'The category'),
  description: typedText({
    label: 'The description',
    max: PLAN_LIMITS.description,
    mayBeEmpty: true,
    multiline: true,
  }).optional(),
  /** Each end is an instant (`_at`), or a clock time in the place's zone (`_local`). */
  starts_at: instantField('The start').optional(),
  ends_at: instantField('The end').optional(),
  starts_local: wallClockField('The start').optional(),
  ends_local: wallClockField('The end').optional(),
  /** The area, which everyone sees. */
  place_id: placeIdField('the area'),
  /** The venue or address, and the pin: for the host and confirmed guests only. */
  place_name: typedText({ label: 'The venue', max: PLAN_LIMITS.placeName }),
  lat: degreesField('The latitude', 90).nullish(),
  lng: degreesField('The longitude', 180).nullish(),
  spots: z.int32('Spots must be a whole number.'),
  photo_id: idField('The photo').nullish(),
});

const kind = oneOf(PLAN_KINDS, 'The kind');

export const newPlanBody = editable.extend({
  kind,
  community_id: idField('The community').nullish(),
  /** Made once for each form, so that a repeat after a time-out gives the same plan. */
  client_id: idField('The client id').optional(),
});
export type NewPlanBody = z.input<typeof newPlanBody>;

/** The kind can't change: guests asked to join on its terms. */
export const planChangeBody = editable.extend({ kind }).partial();
export type PlanChangeBody = z.input<typeof planChangeBody>;

export const joinRequestBody = z.object({
  message: typedText({
    label: 'The message',
    max: PLAN_LIMITS.requestMessage,
    mayBeEmpty: true,
    multiline: true,
  }).nullish(),
});

export const ownPlansQuery = pageQuery.extend({ when: oneOf(['upcoming', 'past'], 'When').default('upcoming') });

export type PlanStatus = 'open' | 'full' | 'cancelled' | 'past';
export type RequestStatus = 'requested' | 'confirmed' | 'declined' | 'withdrawn' | 'removed';

export interface RequestState {
  id: string;
  status: RequestStatus;
}

export interface JoinRequest extends RequestState {
  member: MemberCard;
  message: string | null;
}

/** A plan in a list. It never holds the venue or the pin. */
export interface PlanSummary extends MayBeHeld {
  id: string;
  title: string;
  category: Category;
  kind: PlanKind;
  status: PlanStatus;
  starts_at: string;
  ends_at: string;
  timezone: string;
  area_name: string;
  spots: number;
  spots_left: number;
  /** Proposed within Together, and hidden from everyone else. */
  for_two: boolean;
  photo_url: string | null;
  host: MemberCard;
  my_request: RequestState | null;
}

export interface OwnPlan extends PlanSummary {
  /** Requests that wait for the host's answer. Always 0 for a guest. */
  waiting_count: number;
}

export interface PlanDetail extends PlanSummary {
  /** It or its host is hidden, so only those who are going can see it. */
  under_review: boolean;
  description: string;
  community_id: string | null;
  /** Only those who have `joined` it can ask for a spot. */
  community: { id: string; name: string; joined: boolean } | null;
  place_id: number;
  photo: Photo | null;
  /** Confirmed guests. A one-to-one plan names its guest only to the two people in it. */
  attendees: MemberCard[];
  /** Set while the message of the viewer's own request is held. */
  request_held?: MayBeHeld['held'];
  /** For the host only: waiting and confirmed requests. */
  requests?: JoinRequest[];
  /** The rest is for the host and confirmed guests only. */
  place_name?: string;
  lat?: number | null;
  lng?: number | null;
  conversation_id?: string | null;
  /** The viewer's own choice, in a group plan. */
  reading_opt_in?: boolean;
}

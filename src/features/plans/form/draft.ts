import { CATEGORIES, type Category, type PlanKind } from '@contract/catalog';
import { PLAN_LIMITS } from '@contract/limits';
import type { Photo } from '@contract/photos';
import type { ListedPlace } from '@contract/places';
import type { NewPlanBody, PlanDetail } from '@contract/plans';
import dayjs from 'dayjs';

import { dayPart, minutesBetween, timePart, turnClock, wallClock } from '../clock';
import { pinOf, readPin, writePin } from '../pin';

export type Area = Pick<ListedPlace, 'id' | 'name' | 'timezone'> & Partial<ListedPlace>;

/** A plan as it is typed. The day and both times are on the area's clocks. */
export interface PlanDraft {
  title: string;
  kind: PlanKind;
  /** Sent only for a community plan. */
  community_id: string | null;
  category: Category | null;
  /** Kept while the plan is one-to-one, so that switching back loses nothing. */
  spots: number;
  day: string;
  start: string;
  end: string;
  area: Area | null;
  venue: string;
  pin: string;
  description: string;
  photo: Photo | null;
}

/** Values for a new plan that came in a link, so any of them may be missing or wrong. */
export type PlanSuggestion = Partial<
  Record<
    | 'title'
    | 'category'
    | 'kind'
    | 'community_id'
    | 'together_id'
    | 'description'
    | 'starts_local'
    | 'minutes'
    | 'spots',
    unknown
  >
>;

const USUAL = { start: '19:00', minutes: 120, noticeHours: 2, spots: 4, communitySpots: 20 };
const ANY_DAY = '2001-01-10';

export const phoneZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A plan lasts a day at most, so an end that isn't after the start is on the next day. */
export function endClock({ day, start, end }: Pick<PlanDraft, 'day' | 'start' | 'end'>): string {
  return turnClock(`${day}T${end}`, end > start ? 0 : 1, 'day');
}

export function lengthInMinutes(start: string, end: string): number {
  return minutesBetween(`${ANY_DAY}T${start}`, endClock({ day: ANY_DAY, start, end }));
}

export function timeAfter(start: string, minutes: number): string {
  return timePart(turnClock(`${ANY_DAY}T${start}`, minutes, 'minute'));
}

/** A start must be after `earliest` and no later than `latest`, on the clocks of `zone`. */
export function startWindow(zone: string): { earliest: string; latest: string } {
  return {
    earliest: wallClock(dayjs().add(PLAN_LIMITS.leadMinutes, 'minute'), zone),
    latest: wallClock(dayjs().add(PLAN_LIMITS.horizonDays * 24, 'hour'), zone),
  };
}

export function nextEvening(zone: string, notBefore = ''): string {
  const soonest = wallClock(dayjs().add(USUAL.noticeHours, 'hour'), zone);
  const evening = `${dayPart(soonest)}T${USUAL.start}`;
  if (notBefore > dayPart(soonest)) return `${notBefore}T${USUAL.start}`;
  return evening >= soonest ? evening : turnClock(evening, 1, 'day');
}

const textOf = (value: unknown): string => (typeof value === 'string' ? value : '');

export function newDraft(area: Area | null, suggestion: PlanSuggestion = {}): PlanDraft {
  const category = CATEGORIES.find((known) => known === suggestion.category) ?? null;
  const suggested = textOf(suggestion.starts_local);
  const starts = turnClock(suggested, 0, 'day') === suggested ? suggested : nextEvening(area?.timezone ?? phoneZone());
  const minutes = Number(suggestion.minutes);
  const spots = Number(suggestion.spots);
  const usualSpots = suggestion.community_id ? USUAL.communitySpots : USUAL.spots;
  const community_id = textOf(suggestion.community_id) || null;
  const ownKind = suggestion.kind === 'group' && category !== 'date' ? 'group' : 'one_to_one';
  return {
    title: textOf(suggestion.title),
    kind: community_id ? 'community' : ownKind,
    community_id,
    category,
    spots:
      Number.isInteger(spots) && spots >= PLAN_LIMITS.spots.group.min && spots <= PLAN_LIMITS.spots.group.max
        ? spots
        : usualSpots,
    day: dayPart(starts),
    start: timePart(starts),
    end: timeAfter(timePart(starts), minutes > 0 && minutes <= PLAN_LIMITS.longestHours * 60 ? minutes : USUAL.minutes),
    area,
    venue: '',
    pin: '',
    description: textOf(suggestion.description),
    photo: null,
  };
}

export function draftOf(plan: PlanDetail): PlanDraft {
  const { title, kind, community_id, category, spots, description, photo, timezone } = plan;
  const starts = wallClock(plan.starts_at, timezone);
  const pin = pinOf(plan);
  return {
    title,
    kind,
    community_id,
    category,
    spots,
    day: dayPart(starts),
    start: timePart(starts),
    end: timePart(wallClock(plan.ends_at, timezone)),
    area: { id: plan.place_id, name: plan.area_name, timezone },
    venue: plan.place_name ?? '',
    pin: pin ? writePin(pin) : '',
    description,
    photo,
  };
}

/** For a draft that has passed the form's checks. */
export function bodyOf(draft: PlanDraft): NewPlanBody {
  const pin = readPin(draft.pin);
  return {
    title: draft.title,
    kind: draft.kind,
    ...(draft.kind === 'community' && { community_id: draft.community_id }),
    category: draft.category!,
    spots: draft.kind === 'one_to_one' ? 1 : draft.spots,
    starts_local: `${draft.day}T${draft.start}`,
    ends_local: endClock(draft),
    place_id: draft.area!.id,
    place_name: draft.venue,
    ...(typeof pin === 'string' ? { lat: null, lng: null } : pin),
    description: draft.description,
    photo_id: draft.photo?.id ?? null,
  };
}

/** The form's name for each field that the server may refuse. */
export const DRAFT_FIELDS = {
  starts_local: 'day',
  ends_local: 'end',
  place_id: 'area',
  place_name: 'venue',
  lat: 'pin',
  lng: 'pin',
  photo_id: 'photo',
} as const satisfies Partial<Record<keyof NewPlanBody, keyof PlanDraft>>;

import type { Reading, ReadyReading } from '@contract/readings';
import type { Dimension, Voice } from '@contract/zodiac';

import { readingStrings } from '@/i18n/en/reading';

const { t } = readingStrings;

export function dimensionLabel(key: Dimension, voice: Voice): string {
  const softened = voice === 'friendly' && (key === 'attraction' || key === 'intimacy');
  return softened ? t(`friendlyDimensions.${key}`) : t(`dimensions.${key}`);
}

export function spokenScore(key: Dimension, { voice, scores }: ReadyReading): string {
  return t('scores.spoken', { label: dimensionLabel(key, voice), score: scores[key] });
}

/** The day where the plan happens, whatever zone the reader is in. */
export function planDayLabel({ starts_at, timezone }: Reading['plan']): string {
  const format = new Intl.DateTimeFormat(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: timezone,
  });
  return format.format(new Date(starts_at));
}

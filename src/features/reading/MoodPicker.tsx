import type { Reading } from '@contract/readings';
import { MOODS, type Mood } from '@contract/zodiac';
import type { ReactElement } from 'react';

import { useSideChange } from '@/api/readings';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import type { IconName } from '@/components/Icon';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';

const ICONS: Record<Mood, IconName> = {
  excited: 'flash-outline',
  nervous: 'pulse-outline',
  curious: 'telescope-outline',
  tired: 'bed-outline',
};

/** Tapping the chosen mood again clears it. */
export function MoodPicker({ reading, saved }: { reading: Reading; saved: Mood | null }): ReactElement {
  const t = useStrings(readingStrings);
  const change = useSideChange(reading);
  const chosen = change.isPending ? change.variables.mood : saved;
  return (
    <Field label={t('side.mood')} hint={chosen ? undefined : t('side.moodHint')} error={change.error?.message}>
      <ChipGroup label={t('side.mood')}>
        {MOODS.map((mood) => (
          <Chip
            key={mood}
            role="radio"
            icon={ICONS[mood]}
            label={t(`side.moods.${mood}`)}
            selected={mood === chosen}
            onPress={() => change.mutate({ mood: mood === chosen ? null : mood })}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

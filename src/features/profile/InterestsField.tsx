import { INTERESTS, labelOf, type Interest } from '@contract/catalog';
import { PROFILE_LIMITS } from '@contract/limits';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';

import type { ProfileEditor } from './useProfileEditor';

const { interests: COUNT } = PROFILE_LIMITS;

interface Props {
  editor: ProfileEditor;
  /** Starts with only the member's own interests in view. */
  folded?: boolean;
}

export function InterestsField({ editor: { me, form }, folded = false }: Props): ReactElement {
  const t = useStrings(profileStrings);
  const [showsAll, setShowsAll] = useState(!folded);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'interests',
    rules: { validate: (interests) => interests.length >= COUNT.min || t('interests.tooFew', COUNT) },
  });
  const chosen = field.value;
  const full = chosen.length >= COUNT.max;

  const toggle = (interest: Interest): void =>
    field.onChange(chosen.includes(interest) ? chosen.filter((other) => other !== interest) : [...chosen, interest]);

  const counter = chosen.length > 0 && (
    <Text variant="captionBold" color="accent">
      {t('interests.chosen', { count: chosen.length })}
    </Text>
  );
  // The hint and the error stand above the chips, which run on for more than a screen.
  return (
    <View>
      <Field
        label={t('labels.interests')}
        aside={counter}
        hint={t(full ? 'interests.full' : 'interests.hint', COUNT)}
        error={fieldState.error?.message}
      >
        {null}
      </Field>
      <ChipGroup label={t('labels.interests')}>
        {INTERESTS.filter((interest) => showsAll || me.interests.includes(interest)).map((interest) => (
          <Chip
            key={interest}
            label={labelOf(interest)}
            selected={chosen.includes(interest)}
            disabled={full && !chosen.includes(interest)}
            onPress={() => toggle(interest)}
          />
        ))}
        {!showsAll && <Chip role="button" icon="add" label={t('interests.more')} onPress={() => setShowsAll(true)} />}
      </ChipGroup>
    </View>
  );
}

import { PROMPTS } from '@contract/catalog';
import { PROFILE_LIMITS } from '@contract/limits';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field, inputStyles } from '@/components/form/Field';
import { FormTextField } from '@/components/form/Form';
import { Icon } from '@/components/Icon';
import { askToChoose } from '@/components/overlay/dialogs';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';
import { space } from '@/theme';

import type { ProfileEditor } from './useProfileEditor';

export function PromptFields({ editor: { form } }: { editor: ProfileEditor }): ReactElement {
  const t = useStrings(profileStrings);
  const { field, fieldState } = useController({ control: form.control, name: 'prompt_id' });
  const prompt = PROMPTS.find(({ id }) => id === field.value)?.label;

  async function choose(): Promise<void> {
    const options = PROMPTS.map(({ id, label }) => ({ value: id, label }));
    const id = await askToChoose({ title: t('prompt.choose'), options });
    if (id) field.onChange(id);
  }

  return (
    <>
      <Field label={t('prompt.label')} error={fieldState.error?.message}>
        <Tappable aria-label={t('prompt.change', { prompt })} onPress={choose} style={[inputStyles.box, styles.box]}>
          <Text style={inputStyles.text}>{prompt}</Text>
          <Icon name="chevron-down" color="secondary" />
        </Tappable>
      </Field>
      <FormTextField
        control={form.control}
        name="prompt_answer"
        label={t('labels.prompt_answer')}
        placeholder={t('prompt.placeholder')}
        required={t('prompt.required')}
        limit={PROFILE_LIMITS.promptAnswer}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.md },
});

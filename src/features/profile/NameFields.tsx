import { PROFILE_LIMITS } from '@contract/limits';
import type { ReactElement } from 'react';

import { FormTextField } from '@/components/form/Form';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';

import type { ProfileEditor } from './useProfileEditor';
import { isUsername, usernameFrom } from './username';

export function NameFields({ editor: { me, form } }: { editor: ProfileEditor }): ReactElement {
  const t = useStrings(profileStrings);
  const { isSubmitted } = form.formState;

  /** The username follows the name until the member types or saves one. */
  function rename(name: string): void {
    const { display_name, username } = form.getValues();
    const options = { shouldValidate: isSubmitted };
    if (!me.username && username === usernameFrom(display_name)) form.setValue('username', usernameFrom(name), options);
    form.setValue('display_name', name, options);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('labels.display_name')}
        required={t('name.required')}
        limit={PROFILE_LIMITS.name}
        onChangeText={rename}
        onSubmitEditing={() => form.setFocus('username')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <FormTextField
        control={form.control}
        name="username"
        label={t('labels.username')}
        hint={t('username.hint')}
        required={t('username.required')}
        rules={{ validate: (typed) => isUsername(String(typed)) || t('username.malformed') }}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { inviteToCommunity } from '@/api/communities';
import { Button } from '@/components/Button';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { Sheet } from '@/components/overlay/Sheet';
import { toast } from '@/components/overlay/Toast';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

export function InviteButton({ communityId }: { communityId: string }): ReactElement {
  const t = useStrings(communityStrings);
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const form = useForm({ defaultValues: { username: '' } });
  const send = form.handleSubmit(async ({ username }) => {
    try {
      const { status } = await inviteToCommunity(communityId, username);
      setOpen(false);
      form.reset();
      toast(t(status === 'active' ? 'invite.admitted' : 'invite.sent'));
    } catch (error) {
      showFailure(form, error);
    }
  });

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="person-add-outline"
        label={t('invite.open')}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('invite.open')}
        onClose={() => setOpen(false)}
        footer={
          <Button label={t('invite.send')} busy={form.formState.isSubmitting} disabled={!online} onPress={send} />
        }
      >
        <FormTextField
          control={form.control}
          name="username"
          label={t('invite.username')}
          placeholder={t('invite.placeholder')}
          hint={t('invite.hint')}
          required={t('invite.required')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => send()}
        />
        <FormError control={form.control} />
      </Sheet>
    </>
  );
}

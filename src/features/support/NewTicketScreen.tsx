import { TICKET_LIMITS } from '@contract/support-limits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { sendTicket } from '@/api/support';
import { Button } from '@/components/Button';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { supportStrings } from '@/i18n/en/support';

export function NewTicketScreen(): ReactElement {
  const t = useStrings(supportStrings);
  const online = useOnline();
  const form = useForm({ defaultValues: { subject: '', body: '' } });
  const release = useDiscardGuard(form.formState.isDirty);
  const send = form.handleSubmit(async (ticket) => {
    try {
      const { id } = await sendTicket(ticket);
      release();
      router.replace(`/support/${id}`);
    } catch (error) {
      showFailure(form, error);
    }
  });

  return (
    <Screen
      title={t('write')}
      footer={<Button label={t('form.send')} busy={form.formState.isSubmitting} disabled={!online} onPress={send} />}
    >
      <FormTextField
        control={form.control}
        name="subject"
        label={t('form.subject')}
        required={t('form.subjectRequired')}
        limit={TICKET_LIMITS.subject}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('form.body')}
        hint={t('form.bodyHint')}
        required={t('form.bodyRequired')}
        limit={TICKET_LIMITS.body}
      />
      <FormError control={form.control} />
    </Screen>
  );
}

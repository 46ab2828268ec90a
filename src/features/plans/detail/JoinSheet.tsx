import { PLAN_LIMITS } from '@contract/limits';
import type { PlanDetail } from '@contract/plans';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { askToJoin } from '@/api/plans';
import { Button } from '@/components/Button';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/overlay/Sheet';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';

export function JoinSheet({ plan, onClose }: { plan: PlanDetail; onClose: () => void }): ReactElement {
  const t = useStrings(planStrings);
  const online = useOnline();
  const form = useForm({ defaultValues: { message: '' } });
  const send = form.handleSubmit(({ message }) =>
    askToJoin(plan.id, message).then(onClose, (error) => showFailure(form, error)),
  );

  async function close(): Promise<void> {
    if (!form.getValues('message').trim() || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t('ask.title')}
      onClose={close}
      footer={<Button label={t('ask.send')} busy={form.formState.isSubmitting} disabled={!online} onPress={send} />}
    >
      <FormTextField
        control={form.control}
        name="message"
        label={t('ask.message')}
        placeholder={t('ask.placeholder')}
        hint={t('ask.hint', { host: plan.host.display_name })}
        limit={PLAN_LIMITS.requestMessage}
        multiline
      />
      <FormError control={form.control} />
    </Sheet>
  );
}

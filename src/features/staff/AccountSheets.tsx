import type { MemberStanding } from '@contract/staff';
import { STAFF_LIMITS } from '@contract/staff-limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { saveBirthDateOf, suspendAccount } from '@/api/staff';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/overlay/Sheet';
import { toast } from '@/components/overlay/Toast';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';

import { memberName } from './wording';

interface Props {
  member: MemberStanding;
  onClose: () => void;
}

export function SuspendSheet({ member, onClose }: Props): ReactElement {
  const t = useStrings(staffStrings);
  const form = useForm({ defaultValues: { reason: '' } });
  const send = form.handleSubmit(({ reason }) =>
    suspendAccount(member.id, reason).then(onClose, (error) => showFailure(form, error)),
  );

  async function close(): Promise<void> {
    if (!form.getValues('reason').trim() || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t('suspend.title', { name: memberName(member) })}
      onClose={close}
      footer={
        <Button variant="danger" label={t('suspend.confirm')} busy={form.formState.isSubmitting} onPress={send} />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('suspend.reason')}
        hint={t('suspend.hint')}
        required={t('suspend.required')}
        limit={STAFF_LIMITS.suspensionReason}
        multiline
      />
      <FormError control={form.control} />
    </Sheet>
  );
}

export function BirthDateSheet({ member, onClose }: Props): ReactElement {
  const t = useStrings(staffStrings);
  const [date, setDate] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => saveBirthDateOf(member.id, date),
    onSuccess() {
      toast(t('birthDate.saved'));
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={t('birthDate.open')}
      onClose={onClose}
      footer={<Button label={t('birthDate.save')} busy={isPending} disabled={!date} onPress={mutate} />}
    >
      <DateTimeField mode="date" label={t('birthDate.label')} value={date} onChange={setDate} error={error?.message} />
    </Sheet>
  );
}

import { REPORT_REASONS, type ReportReason } from '@contract/catalog';
import { REPORT_LIMITS } from '@contract/reports-limits';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { sendReport } from '@/api/safety';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/overlay/Sheet';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { safetyStrings } from '@/i18n/en/safety';

import { closeReport, type Reportable } from './openReport';
import { blockTargetOf, offerBlock } from './safetyOptions';

export function ReportSheet({ subject }: { subject: Reportable }): ReactElement {
  const t = useStrings(safetyStrings);
  const [sent, setSent] = useState(false);
  const form = useForm<{ reason: ReportReason; note: string }>({ defaultValues: { note: '' } });
  const { control } = form;
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('report.chooseReason') },
  });
  const send = form.handleSubmit((values) =>
    sendReport({ ...values, target_type: subject.type, target_id: subject.id }).then(
      () => setSent(true),
      (error) => showFailure(form, error),
    ),
  );
  const emergency = REPORT_REASONS.some(({ id, urgent }) => urgent && id === field.value) && (
    <Note tone="danger" icon="call-outline" label={t('report.emergency')} />
  );

  async function close(): Promise<void> {
    if (!form.getValues('note').trim() || (await askToDiscard())) closeReport();
  }

  if (sent) {
    const name = blockTargetOf(subject)?.name;
    const footer = (
      <>
        {!!name && <Button variant="danger" label={t('block.label', { name })} onPress={() => offerBlock(subject)} />}
        <Button variant="secondary" label={t('report.done')} onPress={closeReport} />
      </>
    );
    return (
      <Sheet visible title={t('report.sent')} onClose={closeReport} footer={footer}>
        <Text>
          {t('report.thanks')} {!!name && t(subject.member?.id ? 'report.offer' : 'report.offerCommunity', { name })}
        </Text>
        {emergency}
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      title={t(`report.${subject.type}`)}
      onClose={close}
      footer={<Button label={t('report.send')} busy={form.formState.isSubmitting} onPress={send} />}
    >
      <Field label={t('report.reason')} error={fieldState.error?.message}>
        <ChipGroup label={t('report.reason')}>
          {REPORT_REASONS.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              selected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ))}
        </ChipGroup>
      </Field>
      {emergency}
      <FormTextField
        control={control}
        name="note"
        label={t('report.note')}
        hint={t('report.private')}
        limit={REPORT_LIMITS.note}
        multiline
      />
      <FormError control={control} />
    </Sheet>
  );
}

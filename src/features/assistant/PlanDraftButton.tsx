import type { AssistantDraft } from '@contract/assistant';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/overlay/dialogs';
import { newDraft, type PlanDraft } from '@/features/plans/form/draft';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';

import { AssistantSheet } from './AssistantSheet';

const WHAT = ['title', 'kind', 'category', 'description'] as const;
const WHEN = ['day', 'start', 'end'] as const;

/** For the plan form. What the member set stays, unless their prompt asks for something else. */
export function PlanDraftButton({ forTwo }: { forTwo?: boolean }): ReactElement {
  const t = useStrings(assistantStrings);
  const { getValues, setValue, clearErrors, formState } = useFormContext<PlanDraft>();
  const [open, setOpen] = useState(false);

  async function fillForm(draft: AssistantDraft): Promise<void> {
    if (draft.kind !== 'plan') return;
    const typed = getValues();
    const question = { title: t('replace.title'), message: t('replace.message'), confirmLabel: t('replace.confirm') };
    if ((typed.title || typed.description) && !(await askToConfirm(question))) return;

    const values = newDraft(typed.area, { ...draft.plan, description: draft.text });
    // One-to-one is only the assistant's default, so it doesn't undo the member's choice of a bigger plan.
    if (typed.kind !== 'one_to_one' && values.category !== 'date') values.kind = typed.kind;
    if (forTwo) values.kind = 'one_to_one';
    const keepsTime = !draft.plan.time_asked && WHEN.some((field) => typed[field] !== formState.defaultValues?.[field]);
    const fields = [...WHAT, ...(keepsTime ? [] : WHEN), ...(draft.plan.spots ? (['spots'] as const) : [])];
    for (const field of fields) setValue(field, values[field], { shouldDirty: true });
    clearErrors(fields);
    setOpen(false);
  }

  return (
    <>
      <Button compact variant="plain" icon="sparkles-outline" label={t('draft')} onPress={() => setOpen(true)} />
      {open && <AssistantSheet only="plan" onUse={fillForm} onClose={() => setOpen(false)} />}
    </>
  );
}

import type { AssistantDraft } from '@contract/assistant';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/overlay/dialogs';
import { newDraft, type PlanDraft } from '@/features/plans/form/draft';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';

import { AssistantSheet } from './AssistantSheet';

const DRAFTED_FIELDS = ['title', 'kind', 'category', 'description', 'day', 'start', 'end'] as const;

/** For the plan form. The place, spots and photo stay as the member set them. */
export function PlanDraftButton({ forTwo }: { forTwo?: boolean }): ReactElement {
  const t = useStrings(assistantStrings);
  const { getValues, setValue, clearErrors } = useFormContext<PlanDraft>();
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
    for (const field of DRAFTED_FIELDS) setValue(field, values[field], { shouldDirty: true });
    clearErrors(DRAFTED_FIELDS);
    setOpen(false);
  }

  return (
    <>
      <Button compact variant="plain" icon="sparkles-outline" label={t('draft')} onPress={() => setOpen(true)} />
      {open && <AssistantSheet only="plan" onUse={fillForm} onClose={() => setOpen(false)} />}
    </>
  );
}

import type { PlanDetail } from '@contract/plans';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { answerProposal } from '@/api/together';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toastFailure } from '@/components/overlay/Toast';
import { Note } from '@/components/Tag';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { togetherStrings } from '@/i18n/en/together';

/** The partner's answer to a plan for two. */
export function ProposalBar({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(togetherStrings);
  const online = useOnline();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (answer: 'accept' | 'decline') => answerProposal(plan.id, answer),
    onError: toastFailure,
  });

  async function decline(): Promise<void> {
    const question = { title: t('declining.title'), message: t('declining.message', { name: plan.host.display_name }) };
    if (await askToConfirm({ ...question, confirmLabel: t('moves.decline'), danger: true })) mutate('decline');
  }

  return (
    <>
      <Note tone="accent" icon="heart-outline" label={t('plans.proposed', { name: plan.host.display_name })} />
      {(['accept', 'decline'] as const).map((answer) => (
        <Button
          key={answer}
          variant={answer === 'accept' ? 'primary' : 'secondary'}
          label={t(`moves.${answer}`)}
          busy={isPending && variables === answer}
          disabled={!online || isPending}
          onPress={answer === 'accept' ? () => mutate(answer) : decline}
        />
      ))}
    </>
  );
}

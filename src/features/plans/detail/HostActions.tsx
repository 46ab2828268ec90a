import type { PlanDetail } from '@contract/plans';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cancelPlan } from '@/api/plans';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

export function HostActions({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () => cancelPlan(plan.id),
    onSuccess: () => toast(t('cancel.done')),
    onError: toastFailure,
  });

  async function cancel(): Promise<void> {
    const question = {
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.label'),
      cancelLabel: t('cancel.keep'),
      danger: true,
    };
    if (await askToConfirm(question)) mutate();
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('detail.edit')}
        disabled={!online}
        onPress={() => router.push(`/plans/${plan.id}/edit`)}
      />
      <Button variant="danger" label={t('cancel.label')} busy={isPending} disabled={!online} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
});

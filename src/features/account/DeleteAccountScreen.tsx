import { DAYS_UNTIL_PURGE } from '@contract/account-limits';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteOwnAccount } from '@/api/account';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { accountStrings } from '@/i18n/en/account';
import { space } from '@/theme';

const EFFECTS = [
  ['hidden', 'eye-off-outline'],
  ['plans', 'calendar-outline'],
  ['people', 'people-outline'],
  ['messages', 'chatbubbles-outline'],
  ['erased', 'trash-outline'],
] as const;

export function DeleteAccountScreen(): ReactElement {
  const t = useStrings(accountStrings);
  const online = useOnline();
  const deletion = useMutation({
    mutationFn: deleteOwnAccount,
    onSuccess: () => toast(t('deletion.done')),
    onError: toastFailure,
  });

  async function confirm(): Promise<void> {
    const question = { title: t('deletion.confirm.title'), message: t('deletion.confirm.message') };
    if (await askToConfirm({ ...question, confirmLabel: t('deletion.confirm.label'), danger: true })) deletion.mutate();
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          busy={deletion.isPending}
          disabled={!online}
          onPress={confirm}
        />
      }
    >
      <Text variant="title" role="heading">
        {t('deletion.heading')}
      </Text>
      {EFFECTS.map(([effect, icon]) => (
        <View key={effect} style={styles.effect}>
          <Icon name={icon} size={22} color="secondary" />
          <View style={styles.words}>
            <Text variant="row">{t(`deletion.effects.${effect}.title`, { days: DAYS_UNTIL_PURGE })}</Text>
            <Text color="secondary">{t(`deletion.effects.${effect}.text`)}</Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});

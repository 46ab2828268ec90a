import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/profiles';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { accountStrings } from '@/i18n/en/account';
import { space } from '@/theme';

import { DeletionRow } from './DeletionRow';

export function SuspendedScreen(): ReactElement {
  const t = useStrings(accountStrings);
  const { data: me, refetch } = useMe();
  useRefreshOnFocus(refetch);
  return (
    <Screen header="none">
      <View style={styles.heading}>
        <Icon name="pause-circle-outline" size={56} color="danger" />
        <Text variant="title" role="heading" center>
          {t('suspended.title')}
        </Text>
        <Text color="secondary" center>
          {t('suspended.message')}
        </Text>
      </View>
      {!!me?.suspension_reason && (
        <Card filled>
          <Text variant="overline" color="secondary">
            {t('suspended.reason')}
          </Text>
          <Text>{me.suspension_reason}</Text>
        </Card>
      )}
      <Button label={t('suspended.contact')} onPress={() => router.push('/support')} />
      <View>
        <DeletionRow />
        <SignOutRow />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.md, paddingTop: space.xxl * 2 },
});

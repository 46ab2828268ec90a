import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/Row';
import { useStrings } from '@/i18n';
import { accountStrings } from '@/i18n/en/account';

export function DeletionRow(): ReactElement {
  const t = useStrings(accountStrings);
  return <Row title={t('deletion.title')} icon="trash-outline" onPress={() => router.push('/delete-account')} />;
}

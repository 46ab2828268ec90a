import type { ReactElement } from 'react';

import { signOutHere } from '@/api/auth';
import { useMe } from '@/api/profiles';
import { askToConfirm } from '@/components/overlay/dialogs';
import { Row } from '@/components/Row';
import { useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/en/settings';

export function SignOutRow(): ReactElement {
  const t = useStrings(settingsStrings);
  const email = useMe().data?.email;
  async function confirm(): Promise<void> {
    const question = { title: t('signOut.title'), message: t('signOut.message', { email }) };
    if (await askToConfirm({ ...question, confirmLabel: t('signOut.label'), danger: true })) await signOutHere();
  }
  return (
    <Row danger title={t('signOut.label')} subtitle={email} icon="log-out-outline" trailing={null} onPress={confirm} />
  );
}

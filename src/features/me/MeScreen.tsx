import type { OwnProfile } from '@contract/profiles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { signOutHere } from '@/api/auth';
import { useMe } from '@/api/profiles';
import { askToConfirm } from '@/components/overlay/dialogs';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { useStrings } from '@/i18n';
import { meStrings } from '@/i18n/en/me';

import { ME_MENU } from './menu';
import { OwnCard } from './OwnCard';

export function MeScreen(): ReactElement {
  const t = useStrings(meStrings);
  const query = useMe();

  async function confirmSignOut({ email }: OwnProfile): Promise<void> {
    const question = { title: t('signOut.title'), message: t('signOut.message', { email }) };
    if (await askToConfirm({ ...question, confirmLabel: t('signOut.label'), danger: true })) await signOutHere();
  }

  return (
    <Screen header="tab" title={t('title')}>
      <QueryView query={query}>
        {(me) => (
          <>
            <OwnCard me={me} />
            {ME_MENU.map(({ title, rows }) => (
              <RowGroup key={title} title={t(title)}>
                {rows
                  .filter(({ shownTo }) => shownTo?.(me) ?? true)
                  .map(({ label, icon, href }) => (
                    <Row key={label} title={t(label)} icon={icon} onPress={() => router.push(href)} />
                  ))}
              </RowGroup>
            ))}
            <RowGroup title={t('groups.account')}>
              <Row
                danger
                title={t('signOut.label')}
                icon="log-out-outline"
                trailing={null}
                onPress={() => confirmSignOut(me)}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

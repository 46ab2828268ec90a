import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DeletionRow } from '@/features/account/DeletionRow';
import { useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/en/settings';

import { SignOutRow } from './SignOutRow';

export function SettingsMenuScreen(): ReactElement {
  const t = useStrings(settingsStrings);
  const link = (label: Parameters<typeof t>[0], icon: IconName, href: Href): ReactElement => (
    <Row title={t(label)} icon={icon} onPress={() => router.push(href)} />
  );
  return (
    <Screen title={t('title')}>
      <RowGroup title={t('groups.profile')}>
        {link('rows.editProfile', 'person-outline', '/edit-profile')}
        {link('rows.signs', 'planet-outline', '/signs')}
      </RowGroup>
      <RowGroup title={t('groups.app')}>
        {link('rows.notifications', 'notifications-outline', '/settings/notifications')}
        {link('rows.blocked', 'ban-outline', '/settings/blocked')}
      </RowGroup>
      <RowGroup title={t('groups.account')}>
        {link('rows.support', 'help-buoy-outline', '/support')}
        <DeletionRow />
        <SignOutRow />
      </RowGroup>
      <RowGroup title={t('groups.about')}>
        <Text variant="caption" color="secondary">{`${t('about.astrology')}\n\n${t('about.places')}`}</Text>
      </RowGroup>
    </Screen>
  );
}

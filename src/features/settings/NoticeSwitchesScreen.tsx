import type { NoticeSwitch, NoticeSwitches } from '@contract/notices';
import { SWITCHED_TOPICS } from '@contract/notices-limits';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useNoticeSwitches, useSwitchChange } from '@/api/notices';
import { Button } from '@/components/Button';
import { toastFailure } from '@/components/overlay/Toast';
import { RowGroup, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { settingsStrings } from '@/i18n/en/settings';
import { notifier } from '@/notifications/notifier';

function DevicePermission(): ReactElement | null {
  const t = useStrings(settingsStrings);
  const { data: permission, refetch } = useQuery({ queryKey: ['notice-permission'], queryFn: notifier.permission });
  if (!permission || permission === 'granted') return null;

  async function allow(): Promise<void> {
    // Once refused, the system asks no more, and only its own settings can change that.
    if ((await notifier.requestPermission()) === 'denied' && permission === 'denied') await Linking.openSettings();
    await refetch();
  }
  return (
    <>
      <Note icon="notifications-off-outline" label={t(`notifications.permission.${permission}`)} />
      {permission !== 'unavailable' && <Button variant="secondary" label={t('notifications.allow')} onPress={allow} />}
    </>
  );
}

function NoticeSwitchRow({
  name,
  switches,
  subtitle,
}: {
  name: NoticeSwitch;
  switches: NoticeSwitches;
  subtitle?: string;
}): ReactElement {
  const t = useStrings(settingsStrings);
  const { mutate, isPending, variables } = useSwitchChange();
  return (
    <SwitchRow
      title={t(`notifications.switches.${name}`)}
      subtitle={subtitle}
      value={!!(isPending ? variables : switches)[name]}
      disabled={!useOnline()}
      onChange={(on) => mutate({ [name]: on }, { onError: toastFailure })}
    />
  );
}

export function NoticeSwitchesScreen(): ReactElement {
  const t = useStrings(settingsStrings);
  return (
    <Screen title={t('rows.notifications')}>
      <Text color="secondary">{t('notifications.always')}</Text>
      <DevicePermission />
      <QueryView query={useNoticeSwitches()}>
        {(switches) => (
          <>
            <RowGroup title={t('notifications.topics')}>
              {SWITCHED_TOPICS.map((name) => (
                <NoticeSwitchRow key={name} name={name} switches={switches} />
              ))}
            </RowGroup>
            <RowGroup title={t('notifications.mail')}>
              <NoticeSwitchRow name="email" switches={switches} subtitle={t('notifications.emailHint')} />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

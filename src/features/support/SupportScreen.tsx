import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/profiles';
import { useTickets } from '@/api/support';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { Note } from '@/components/Tag';
import { DeletionRow } from '@/features/account/DeletionRow';
import { useStrings } from '@/i18n';
import { supportStrings } from '@/i18n/en/support';

import { TicketStatusTag } from './TicketStatusTag';

export function SupportScreen(): ReactElement {
  const t = useStrings(supportStrings);
  const { data: me } = useMe();
  const header = (
    <View>
      <Note icon="call-outline" label={t('emergency')} />
      {me?.complete && me.status === 'active' && (
        <Row
          icon="flag-outline"
          title={t('report.title')}
          subtitle={t('report.hint')}
          onPress={() => router.push('/report-someone')}
        />
      )}
      {/* An unfinished profile can't reach Settings. */}
      {me && !me.complete && <DeletionRow />}
    </View>
  );
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button label={t('write')} onPress={() => router.push('/support/new')} />}
    >
      <PagedList
        query={useTickets()}
        gap={0}
        header={header}
        empty={<EmptyState icon="help-buoy-outline" title={t('empty.title')} message={t('empty.message')} />}
        renderRow={({ id, subject, status, updated_at }) => (
          <Row
            icon="chatbox-outline"
            title={subject}
            subtitle={dayjs(updated_at).format('D MMM YYYY')}
            trailing={
              <View>
                <TicketStatusTag status={status} />
              </View>
            }
            onPress={() => router.push(`/support/${id}`)}
          />
        )}
      />
    </Screen>
  );
}

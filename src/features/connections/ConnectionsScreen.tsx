import type { ListedConnection } from '@contract/people';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConnections } from '@/api/people';
import { useTogether } from '@/api/together';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { showSegment } from '@/features/discover/filters';
import { PersonRow } from '@/features/plans/detail/PersonRow';
import { TogetherRequest } from '@/features/together/TogetherCard';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';
import { space } from '@/theme';

import { ConnectionButtons } from './ConnectionButtons';
import { ConnectionContext } from './ConnectionContext';

const LISTS = ['pending', 'accepted', 'declined'] as const;

function renderConnection({ member, ...connection }: ListedConnection): ReactElement {
  return (
    <Card>
      <PersonRow member={member} />
      <ConnectionContext connection={connection} />
      <ConnectionButtons compact connection={connection} name={member.display_name} />
    </Card>
  );
}

function findPeople(): void {
  showSegment('people');
  router.dismissTo('/discover');
}

export function ConnectionsScreen(): ReactElement {
  const t = useStrings(connectionStrings);
  const [list, setList] = useState<(typeof LISTS)[number]>('pending');
  const query = useConnections(list);
  const together = useTogether().data;
  const options = LISTS.map((value) => ({ value, label: t(`lists.${value}.label`) }));

  return (
    <Screen title={t('title')} scroll={false}>
      <View style={styles.lists}>
        <Segments label={t('title')} options={options} value={list} onChange={setList} />
      </View>
      <PagedList
        key={list}
        query={query}
        header={list === 'pending' ? <TogetherRequest /> : undefined}
        renderRow={renderConnection}
        empty={
          list === 'pending' && together?.status === 'requested' ? (
            <></>
          ) : (
            <EmptyState
              icon="people-outline"
              title={t(`lists.${list}.title`)}
              message={t(`lists.${list}.message`)}
              action={list === 'declined' ? undefined : { label: t('findPeople'), onPress: findPeople }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});

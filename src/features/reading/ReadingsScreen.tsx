import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useReadingList } from '@/api/readings';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';

import { ReadingLink } from './ReadingLink';
import { planDayLabel } from './wording';

export function ReadingsScreen(): ReactElement {
  const t = useStrings(readingStrings);
  const findPlan = { label: t('list.emptyAction'), onPress: () => router.navigate('/discover') };
  return (
    <Screen title={t('list.title')} scroll={false} onBack={() => goBack('/me')}>
      <PagedList
        query={useReadingList()}
        renderRow={(reading) => (
          <ReadingLink reading={reading} detail={`${planDayLabel(reading.plan)} · ${reading.plan.title}`} />
        )}
        empty={
          <EmptyState
            icon="cafe-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={findPlan}
          />
        }
      />
    </Screen>
  );
}

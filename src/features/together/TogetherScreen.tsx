import type { MemberCard } from '@contract/profiles';
import type { Together } from '@contract/together';
import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { askForTogether, refreshTogether, usePlansForTwo, useTogether, useTogetherCandidates } from '@/api/together';
import { Button } from '@/components/Button';
import { toastFailure } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { QueryView } from '@/components/state/QueryView';
import { EmptyState } from '@/components/state/States';
import { Text } from '@/components/Text';
import { PersonRow } from '@/features/plans/detail/PersonRow';
import { PlanCard } from '@/features/plans/PlanCard';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { togetherStrings } from '@/i18n/en/together';
import { useServerEvent } from '@/realtime/events';
import { nightGradient, radius, space } from '@/theme';

import { TogetherCard } from './TogetherCard';

function Candidate({ member }: { member: MemberCard }): ReactElement {
  const t = useStrings(togetherStrings);
  const { mutate, isPending } = useMutation({ mutationFn: () => askForTogether(member.id), onError: toastFailure });
  const spokenLabel = t('askSpoken', { name: member.display_name });
  const ask = (
    <Button
      compact
      label={t('ask')}
      spokenLabel={spokenLabel}
      busy={isPending}
      disabled={!useOnline()}
      onPress={mutate}
    />
  );
  return <PersonRow member={member} trailing={ask} />;
}

function Candidates(): ReactElement {
  const t = useStrings(togetherStrings);
  return (
    <PagedList
      query={useTogetherCandidates()}
      header={<Text color="secondary">{t('intro')}</Text>}
      renderRow={(member) => <Candidate member={member} />}
      empty={<EmptyState icon="heart-outline" title={t('nobody.title')} message={t('nobody.message')} />}
    />
  );
}

function SharedSpace({ together }: { together: Together }): ReactElement {
  const t = useStrings(togetherStrings);
  const header = (
    <View style={styles.header}>
      <TogetherCard together={together} />
      {together.forecast && (
        <LinearGradient colors={nightGradient} style={styles.forecast}>
          <Text role="heading" variant="overline" color="gold">
            {t('forecast')}
          </Text>
          <Text color="white">{together.forecast}</Text>
          <Text variant="caption" color="accentLine">
            {together.disclaimer}
          </Text>
        </LinearGradient>
      )}
      <Text role="heading" variant="overline" color="secondary">
        {t('plans.title')}
      </Text>
    </View>
  );
  return (
    <PagedList
      query={usePlansForTwo(together.id)}
      header={header}
      renderRow={(plan) => <PlanCard withDay plan={plan} />}
      empty={<EmptyState icon="calendar-outline" title={t('plans.empty')} message={t('plans.emptyMessage')} />}
    />
  );
}

export function TogetherScreen(): ReactElement {
  const t = useStrings(togetherStrings);
  const online = useOnline();
  const query = useTogether();
  useServerEvent('together:changed', refreshTogether);
  const propose = (): void => router.push({ pathname: '/plans/new', params: { together_id: query.data?.id } });
  const footer = query.data?.status === 'active' && (
    <Button icon="add" label={t('plans.propose')} disabled={!online} onPress={propose} />
  );
  return (
    <Screen title={t('title')} scroll={false} footer={footer}>
      <QueryView query={query}>
        {(together) => (together ? <SharedSpace together={together} /> : <Candidates />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  forecast: { gap: space.sm, padding: space.gutter, borderRadius: radius.card },
});

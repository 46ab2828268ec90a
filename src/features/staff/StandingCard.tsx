import type { MemberStanding } from '@contract/staff';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reopenAccount } from '@/api/staff';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { toastFailure } from '@/components/overlay/Toast';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { space } from '@/theme';

import { BirthDateSheet, SuspendSheet } from './AccountSheets';
import { Labelled } from './Evidence';
import { actionLine, dayOf, memberName } from './wording';

export function StandingCard({ member }: { member: MemberStanding }): ReactElement {
  const t = useStrings(staffStrings);
  const [sheet, setSheet] = useState<'suspend' | 'birthDate'>();
  const lift = useMutation({ mutationFn: () => reopenAccount(member.id), onError: toastFailure });
  const { status, open_reports, earlier_actions } = member;
  const close = (): void => setSheet(undefined);

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="row">{memberName(member)}</Text>
        {!!member.username && <Text variant="caption" color="secondary">{`@${member.username}`}</Text>}
        <Text variant="caption" color="secondary">
          {t('member.facts', { age: member.age, joined: dayOf(member.joined_at) })}
        </Text>
      </View>
      <View style={styles.tags}>
        <Tag tone={status === 'active' ? 'neutral' : 'danger'} label={t(`member.status.${status}`)} />
        {member.verification === 'verified' && <Tag tone="accent" label={t('member.verified')} />}
        {open_reports > 0 && <Tag tone="warning" label={t('member.openReports', { count: open_reports })} />}
      </View>
      {!!member.suspension_reason && <Text>{member.suspension_reason}</Text>}
      {earlier_actions.length > 0 && (
        <Labelled label={t('member.earlier')}>
          {earlier_actions.map((past) => (
            <Text key={past.id} variant="caption">
              {[actionLine(past), dayOf(past.created_at), past.undone && t('log.undone')].filter(Boolean).join(' · ')}
            </Text>
          ))}
        </Labelled>
      )}
      {status === 'active' && (
        <Button compact variant="danger" label={t('suspend.open')} onPress={() => setSheet('suspend')} />
      )}
      {status === 'suspended' && (
        <Button compact variant="secondary" label={t('member.lift')} busy={lift.isPending} onPress={lift.mutate} />
      )}
      {status !== 'deletion_pending' && (
        <Button compact variant="plain" label={t('birthDate.open')} onPress={() => setSheet('birthDate')} />
      )}
      {sheet === 'suspend' && <SuspendSheet member={member} onClose={close} />}
      {sheet === 'birthDate' && <BirthDateSheet member={member} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});

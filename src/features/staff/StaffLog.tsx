import type { StaffLogEntry } from '@contract/staff';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { undoLogEntry, useStaffLog } from '@/api/staff';
import { Button } from '@/components/Button';
import { toastFailure } from '@/components/overlay/Toast';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { colors, size, space } from '@/theme';

import { actionLine, momentOf } from './wording';

function LogRow({ entry }: { entry: StaffLogEntry }): ReactElement {
  const t = useStrings(staffStrings);
  const undo = useMutation({ mutationFn: () => undoLogEntry(entry.id), onError: toastFailure });
  const about = entry.member_name ?? t(entry.member_id ? 'unnamed' : 'deleted');
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="row">{actionLine(entry)}</Text>
        <Text>{[entry.target_name, about].filter(Boolean).join(' · ')}</Text>
        <Text variant="caption" color="secondary">
          {t('reports.from', { name: entry.staff_email ?? t('deleted'), when: momentOf(entry.created_at) })}
        </Text>
      </View>
      {entry.undone && <Tag label={t('log.undone')} />}
      {entry.can_undo && (
        <Button
          compact
          variant="secondary"
          label={t(entry.action === 'hide' ? 'log.restore' : 'member.lift')}
          busy={undo.isPending}
          onPress={undo.mutate}
        />
      )}
    </View>
  );
}

export function StaffLog(): ReactElement {
  const t = useStrings(staffStrings);
  return (
    <PagedList
      query={useStaffLog()}
      renderRow={(entry) => <LogRow entry={entry} />}
      empty={<EmptyState icon="list-outline" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: 800,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.line,
  },
  words: { flex: 1 },
});

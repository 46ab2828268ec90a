import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { useMetMembers } from '@/api/safety';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { safetyStrings } from '@/i18n/en/safety';
import { size } from '@/theme';

import { openReport } from './openReport';

/** Nobody has a photo here, since a missing one would give a block away. */
export function ReportSomeoneScreen(): ReactElement {
  const t = useStrings(safetyStrings);
  return (
    <Screen title={t('met.title')} scroll={false}>
      <PagedList
        query={useMetMembers()}
        header={<Note icon="shield-checkmark-outline" label={t('met.intro')} />}
        renderRow={(member) => (
          <Row
            title={member.display_name}
            subtitle={t(`met.${member.via}`, { date: dayjs(member.met_at).format('D MMM YYYY') })}
            leading={<Avatar member={{ ...member, photo_url: null }} size={size.target} />}
            onPress={() => openReport({ type: 'profile', id: member.id, member })}
          />
        )}
        empty={<EmptyState icon="people-outline" title={t('met.emptyTitle')} message={t('met.emptyMessage')} />}
      />
    </Screen>
  );
}

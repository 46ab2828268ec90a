import type { BlockedMember } from '@contract/blocks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { sendUnblock, useBlockedMembers } from '@/api/safety';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toastFailure } from '@/components/overlay/Toast';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { PagedList } from '@/components/state/PagedList';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { safetyStrings } from '@/i18n/en/safety';
import { size } from '@/theme';

export function BlockedScreen(): ReactElement {
  const t = useStrings(safetyStrings);
  return (
    <Screen title={t('blocked.title')} scroll={false}>
      <PagedList
        query={useBlockedMembers()}
        gap={0}
        renderRow={(member) => <BlockedRow member={member} />}
        empty={<EmptyState icon="ban-outline" title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />}
      />
    </Screen>
  );
}

function BlockedRow({ member: { id, type, display_name } }: { member: BlockedMember }): ReactElement {
  const t = useStrings(safetyStrings);
  const { mutate, isPending } = useMutation({ mutationFn: sendUnblock, onError: toastFailure });
  const label = t('unblock.label');

  async function unblock(): Promise<void> {
    const title = t('unblock.title', { name: display_name });
    if (
      await askToConfirm({
        title,
        message: t(type === 'community' ? 'unblock.community' : 'unblock.message'),
        confirmLabel: label,
      })
    )
      mutate(id);
  }

  return (
    <Row
      title={display_name}
      leading={<Avatar member={{ display_name, photo_url: null }} size={size.target} />}
      trailing={<Button compact variant="secondary" label={label} busy={isPending} onPress={unblock} />}
    />
  );
}

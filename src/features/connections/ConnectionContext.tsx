import { labelOf } from '@contract/catalog';
import type { Connection } from '@contract/connections';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { HeldTag } from '@/features/screening/HeldMarks';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';

/** How a connection stands, its kind, and what it began with. */
export function ConnectionContext({ connection }: { connection: Connection }): ReactElement {
  const t = useStrings(connectionStrings);
  const { status, direction, kind, context_type, context_ref, plan_title } = connection;
  const standing = status === 'accepted' || status === 'declined' ? status : direction;
  const beginnings = {
    message: t('context.message', { message: context_ref }),
    interest: t('context.interest', { interest: labelOf(context_ref) }),
    plan: plan_title ? t('context.plan', { title: plan_title }) : t('context.hiddenPlan'),
  };
  return (
    <>
      <Text variant="captionBold" color="accent">
        {t(`standing.${standing}`)} · {t(`kinds.${kind}`)}
      </Text>
      {status !== 'accepted' && !!context_ref && <Text>{beginnings[context_type]}</Text>}
      {status !== 'accepted' && <HeldTag held={connection.held} />}
    </>
  );
}

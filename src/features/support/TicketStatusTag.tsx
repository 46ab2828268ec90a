import type { TicketStatus } from '@contract/support';
import type { ReactElement } from 'react';

import { Tag, type Tone } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { supportStrings } from '@/i18n/en/support';

const TONES: Record<TicketStatus, Tone> = { open: 'warning', answered: 'success', closed: 'neutral' };

export function TicketStatusTag({ status }: { status: TicketStatus }): ReactElement {
  const t = useStrings(supportStrings);
  return <Tag label={t(`status.${status}`)} tone={TONES[status]} />;
}

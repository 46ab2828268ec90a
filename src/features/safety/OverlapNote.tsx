import type { BlockOverlap } from '@contract/blocks';
import type { ReactElement } from 'react';

import { useBlockOverlaps } from '@/api/safety';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { safetyStrings } from '@/i18n/en/safety';

export function OverlapNote({ type, id }: BlockOverlap): ReactElement | null {
  const t = useStrings(safetyStrings);
  const shared = useBlockOverlaps().data?.some((overlap) => overlap.id === id);
  return shared ? <Note tone="warning" icon="ban-outline" label={t(`overlap.${type}`)} /> : null;
}

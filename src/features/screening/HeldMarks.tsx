import type { HoldStatus, MayBeHeld } from '@contract/screening';
import type { ReactElement } from 'react';

import { Note, Tag } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { screeningStrings } from '@/i18n/en/screening';

const TONES = { waiting: 'warning', rejected: 'danger' } as const;

const worstOf = (held: Record<string, HoldStatus>): HoldStatus =>
  Object.values(held).includes('rejected') ? 'rejected' : 'waiting';

export function HeldTag({ held }: MayBeHeld): ReactElement | null {
  const t = useStrings(screeningStrings);
  return held ? <Tag tone={TONES[worstOf(held)]} label={t(`tags.${worstOf(held)}`)} /> : null;
}

/** Tells an author which of their texts others can't see. */
export function HeldNote({ held, editable }: MayBeHeld & { editable?: boolean }): ReactElement | null {
  const t = useStrings(screeningStrings);
  if (!held) return null;
  const status = worstOf(held);
  const fields = Object.keys(held).filter((field) => held[field] === status);
  const what = fields.map((field) => t(`fields.${field}` as Parameters<typeof t>[0])).join(', ');
  const sentences = [
    t(`notes.${status}`, { what }),
    (held.display_name || held.username) && t('profileHidden'),
    editable && t('editable'),
  ];
  return <Note tone={TONES[status]} icon="eye-off-outline" label={sentences.filter(Boolean).join(' ')} />;
}

import type { QueueItems } from '@contract/staff';
import type { QueueName } from '@contract/staff-limits';
import type { ComponentType } from 'react';

import { staffStrings } from '@/i18n/en/staff';

import { HeldPhotoBody, HeldTextBody, reasonLabel, ReportBody, SelfieBody, TicketBody } from './ItemBodies';

const { t } = staffStrings;

export type Verdict = 'approve' | 'reject' | 'hide' | 'dismiss' | 'answer' | 'close';

export interface QueueKind<Item> {
  Body: ComponentType<{ item: Item }>;
  heading: (item: Item) => string;
  /** Its line in the list of what waits. */
  preview?: (item: Item) => string;
  /** Left, then right. */
  verdicts: [Verdict, Verdict];
  /** How many reports or replies are shown, so that the server can refuse if there are more by now. */
  seen?: (item: Item) => number;
}

export const QUEUE_KINDS: { [Name in QueueName]: QueueKind<QueueItems[Name]> } = {
  reports: {
    Body: ReportBody,
    heading: (item) => t('reports.heading', { target: t(`targets.${item.target_type}`), count: item.report_count }),
    preview: (item) => reasonLabel(item.reports[0].reason),
    verdicts: ['hide', 'dismiss'],
    seen: (item) => item.filings,
  },
  texts: {
    Body: HeldTextBody,
    heading: (item) =>
      item.target_type === 'message'
        ? t('targets.message')
        : t('texts.heading', { target: t(`targets.${item.target_type}`), field: item.field.replaceAll('_', ' ') }),
    preview: (item) => item.text,
    verdicts: ['reject', 'approve'],
  },
  photos: {
    Body: HeldPhotoBody,
    heading: (item) => t(`photos.${item.purpose}`),
    preview: (item) => t(`photos.${item.held_for}`),
    verdicts: ['reject', 'approve'],
  },
  selfies: { Body: SelfieBody, heading: () => t('selfies.heading'), verdicts: ['reject', 'approve'] },
  tickets: {
    Body: TicketBody,
    heading: (item) => item.subject,
    preview: (item) => item.subject,
    verdicts: ['close', 'answer'],
    seen: (item) => item.replies.length,
  },
};

import { sendBlock } from '@/api/safety';
import { useSession } from '@/auth/session';
import { askToConfirm, type Menu } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { safetyStrings } from '@/i18n/en/safety';

import { closeReport, openReport, type Reportable } from './openReport';

const { t } = safetyStrings;

export async function offerBlock({ member, afterBlock }: Reportable): Promise<void> {
  if (!member?.id) return;
  const name = member.display_name;
  const words = { title: t('block.title', { name }), message: t('block.message'), confirmLabel: t('block.confirm') };
  if (!(await askToConfirm({ ...words, danger: true }))) return;
  await sendBlock(member.id).then(() => {
    closeReport();
    afterBlock?.();
    toast(t('block.done', { name }));
  }, toastFailure);
}

/** Report and Block, for a menu whose values are what to do. There are none for the member's own things. */
export function safetyOptions(subject: Reportable): Menu<() => unknown>['options'] {
  const { member, type } = subject;
  if (member?.id === useSession.getState().userId) return [];
  const report = { label: t(`report.${type}`), icon: 'flag-outline', value: () => openReport(subject) } as const;
  if (!member?.id) return [report];
  const label = t('block.label', { name: member.display_name });
  return [report, { label, icon: 'ban-outline', danger: true, value: () => offerBlock(subject) }];
}

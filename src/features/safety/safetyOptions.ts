import { sendBlock, type BlockTarget } from '@/api/safety';
import { useSession } from '@/auth/session';
import { askToConfirm, type Menu } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { safetyStrings } from '@/i18n/en/safety';

import { closeReport, openReport, type Reportable } from './openReport';

const { t } = safetyStrings;

export function blockTargetOf({
  member,
  communityName,
  id,
}: Reportable): { name: string; who: BlockTarget } | undefined {
  if (member?.id) return { name: member.display_name, who: { user_id: member.id } };
  return communityName ? { name: communityName, who: { community_id: id } } : undefined;
}

export async function offerBlock(subject: Reportable): Promise<void> {
  const target = blockTargetOf(subject);
  if (!target) return;
  const { name, who } = target;
  const words = {
    title: t('block.title', { name }),
    message: t('user_id' in who ? 'block.message' : 'block.community'),
    confirmLabel: t('block.confirm'),
  };
  if (!(await askToConfirm({ ...words, danger: true }))) return;
  await sendBlock(who).then(() => {
    closeReport();
    subject.afterBlock?.();
    toast(t('block.done', { name }));
  }, toastFailure);
}

/** Report and Block, for a menu whose values are what to do. There are none for the member's own things. */
export function safetyOptions(subject: Reportable): Menu<() => unknown>['options'] {
  const { member, type } = subject;
  if (member?.id === useSession.getState().userId) return [];
  const report = { label: t(`report.${type}`), icon: 'flag-outline', value: () => openReport(subject) } as const;
  const target = blockTargetOf(subject);
  if (!target) return [report];
  const label = t('block.label', { name: target.name });
  return [report, { label, icon: 'ban-outline', danger: true, value: () => offerBlock(subject) }];
}

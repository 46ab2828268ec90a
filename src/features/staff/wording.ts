import type { PastAction } from '@contract/staff';

import { staffStrings } from '@/i18n/en/staff';

const { t } = staffStrings;
const MOMENT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
const DAY = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export const momentOf = (instant: string): string => MOMENT.format(new Date(instant));
export const dayOf = (instant: string): string => DAY.format(new Date(instant));

export function memberName(member: { display_name: string | null } | null): string {
  return member ? (member.display_name ?? t('unnamed')) : t('deleted');
}

export function actionLine({ action, target_type }: PastAction): string {
  return t('log.line', { target: t(`targets.${target_type}`), action: t(`log.actions.${action}`) });
}

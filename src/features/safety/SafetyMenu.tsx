import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { askToChoose } from '@/components/overlay/dialogs';
import { useStrings } from '@/i18n';
import { safetyStrings } from '@/i18n/en/safety';

import type { Reportable } from './openReport';
import { safetyOptions } from './safetyOptions';

/** A header's button for Report and Block. */
export function SafetyMenu({ title, ...subject }: Reportable & { title: string }): ReactElement | null {
  const t = useStrings(safetyStrings);
  const options = safetyOptions(subject);
  if (options.length === 0) return null;
  const open = async (): Promise<unknown> => (await askToChoose({ title, options }))?.();
  return <IconButton bare icon="ellipsis-horizontal" label={t('more')} onPress={open} />;
}

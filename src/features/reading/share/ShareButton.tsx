import type { ReadyReading } from '@contract/readings';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';

import { ShareSheet } from './ShareSheet';

export function ShareButton({ reading }: { reading: ReadyReading }): ReactElement {
  const t = useStrings(readingStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton bare icon="share-outline" color="white" label={t('share.open')} onPress={() => setOpen(true)} />
      {open && <ShareSheet reading={reading} onClose={() => setOpen(false)} />}
    </>
  );
}

import type { ReactElement } from 'react';

import { SavingScreen } from '@/features/profile/SavingScreen';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';

import { YourSigns } from './YourSigns';

export function SignsScreen(): ReactElement {
  const t = useStrings(signStrings);
  return (
    <SavingScreen title={t('title')} savedMessage={t('saved')}>
      {(editor) => <YourSigns editor={editor} withBirth />}
    </SavingScreen>
  );
}

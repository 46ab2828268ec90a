import type { ReactElement } from 'react';

import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';

import { CityField } from './CityField';
import { IntentField } from './IntentField';
import { InterestsField } from './InterestsField';
import { NameFields } from './NameFields';
import { PhotosField } from './PhotosField';
import { PromptFields } from './PromptFields';
import { SavingScreen } from './SavingScreen';

export function EditProfile(): ReactElement {
  const t = useStrings(profileStrings);
  return (
    <SavingScreen title={t('edit.title')} savedMessage={t('edit.saved')}>
      {(editor) => (
        <>
          <PhotosField editor={editor} remark={t('edit.photosAtOnce')} />
          <NameFields editor={editor} />
          <CityField editor={editor} />
          <IntentField editor={editor} />
          <InterestsField editor={editor} folded />
          <PromptFields editor={editor} />
        </>
      )}
    </SavingScreen>
  );
}

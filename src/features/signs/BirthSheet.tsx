import type { ReactElement } from 'react';

import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/overlay/Sheet';
import { BIRTH_FIELDS } from '@/features/profile/draft';
import { SaveBar } from '@/features/profile/SaveBar';
import type { ProfileEditor } from '@/features/profile/useProfileEditor';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';

import { BirthFields } from './BirthFields';

/** Saves by itself, because the server works out the sun sign's options from what it has stored. */
export function BirthSheet({ editor, onClose }: { editor: ProfileEditor; onClose: () => void }): ReactElement {
  const t = useStrings(signStrings);

  async function save(): Promise<void> {
    if (await editor.save(BIRTH_FIELDS)) onClose();
  }
  async function cancel(): Promise<void> {
    const edited = BIRTH_FIELDS.some((field) => editor.unsaved.includes(field));
    if (edited && !(await askToDiscard())) return;
    editor.revert(BIRTH_FIELDS);
    onClose();
  }

  return (
    <Sheet visible title={t('birth.title')} onClose={cancel} footer={<SaveBar editor={editor} onSave={save} />}>
      <BirthFields editor={editor} />
    </Sheet>
  );
}

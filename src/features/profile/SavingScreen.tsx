import type { OwnProfile } from '@contract/profiles';
import type { ReactElement, ReactNode } from 'react';

import { useMe } from '@/api/profiles';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { goBack } from '@/components/Header';
import { toast } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';

import { SaveBar } from './SaveBar';
import { useProfileEditor, type ProfileEditor } from './useProfileEditor';

interface Props {
  title: string;
  savedMessage: string;
  children: (editor: ProfileEditor) => ReactNode;
}

/** A member's screen that edits part of their profile, with one Save. */
export function SavingScreen(props: Props): ReactElement | null {
  // The member gate has loaded the profile, so it is missing only in the moment of signing out.
  const { data: me } = useMe();
  return me ? <Editing me={me} {...props} /> : null;
}

function Editing({ me, title, savedMessage, children }: Props & { me: OwnProfile }): ReactElement {
  const editor = useProfileEditor(me);
  const release = useDiscardGuard(editor.unsaved.length > 0);
  const leave = (): void => goBack('/me');

  async function save(): Promise<void> {
    if (!(await editor.save(editor.unsaved))) return;
    toast(savedMessage);
    release();
    leave();
  }

  return (
    <Screen title={title} onBack={leave} footer={<SaveBar editor={editor} listsFaults onSave={save} />}>
      {children(editor)}
    </Screen>
  );
}

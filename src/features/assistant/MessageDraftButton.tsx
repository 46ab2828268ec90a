import type { AssistantDraft } from '@contract/assistant';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { addToDraft } from '@/features/chat/drafts';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';

import { AssistantSheet } from './AssistantSheet';

/** For a chat's composer. */
export function MessageDraftButton({ chatId }: { chatId: string }): ReactElement {
  const t = useStrings(assistantStrings);
  const [open, setOpen] = useState(false);

  function fillComposer({ text }: AssistantDraft): void {
    addToDraft(chatId, text);
    setOpen(false);
  }

  return (
    <>
      <IconButton bare icon="sparkles-outline" color="accent" label={t('title')} onPress={() => setOpen(true)} />
      {open && <AssistantSheet only="message" chatId={chatId} onUse={fillComposer} onClose={() => setOpen(false)} />}
    </>
  );
}

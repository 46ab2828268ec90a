import type { AssistantDraft } from '@contract/assistant';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlay/Sheet';
import { addToDraft } from '@/features/chat/drafts';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';

import { Assistant } from './Assistant';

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
      <IconButton bare icon="sparkles-outline" color="accent" label={t('draftMessage')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        <Assistant only="message" chatId={chatId} onUse={fillComposer} />
      </Sheet>
    </>
  );
}

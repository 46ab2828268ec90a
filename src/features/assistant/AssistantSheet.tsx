import { useState, type ComponentProps, type ReactElement } from 'react';

import { askToDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/overlay/Sheet';
import { useStrings } from '@/i18n';
import { assistantStrings } from '@/i18n/en/assistant';

import { Assistant } from './Assistant';

type Props = Pick<ComponentProps<typeof Assistant>, 'only' | 'chatId' | 'onUse'> & { onClose: () => void };

export function AssistantSheet({ onClose, ...assistant }: Props): ReactElement {
  const t = useStrings(assistantStrings);
  const [edited, setEdited] = useState(false);

  async function close(): Promise<void> {
    if (!edited || (await askToDiscard())) onClose();
  }

  return (
    <Sheet visible title={t('title')} onClose={close}>
      <Assistant {...assistant} onEdited={setEdited} onLeave={onClose} />
    </Sheet>
  );
}

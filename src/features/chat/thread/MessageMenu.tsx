import type { SentMessage } from '@contract/chat';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { askToChoose, type Menu } from '@/components/overlay/dialogs';
import { safetyOptions } from '@/features/safety/safetyOptions';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';

import { HoldTarget } from './HoldTarget';

/** What can be done about another member's message. Each option's value does it. */
function optionsFor({ id, sender }: SentMessage): Menu<() => unknown>['options'] {
  const safety = safetyOptions({ type: 'message', id, member: sender });
  if (!sender.id) return safety;
  return [
    { label: chatStrings.t('open.direct'), icon: 'person-outline', value: () => router.push(`/people/${sender.id}`) },
    ...safety,
  ];
}

export function MessageMenu({ message, children }: { message: SentMessage; children: ReactElement }): ReactNode {
  const t = useStrings(chatStrings);
  const options = optionsFor(message);
  const name = message.sender.display_name;
  if (options.length === 0) return children;

  async function open(): Promise<void> {
    const chosen = await askToChoose({ title: t('menu.title', { name }), options });
    chosen?.();
  }

  return (
    <HoldTarget label={t('said', { name, body: message.body })} hint={t('menu.hint')} onHold={() => void open()}>
      {children}
    </HoldTarget>
  );
}

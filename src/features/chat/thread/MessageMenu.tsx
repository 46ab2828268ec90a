import type { SentMessage } from '@contract/chat';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { askToChoose, type Menu } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { safetyOptions } from '@/features/safety/safetyOptions';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';

import { HoldTarget } from './HoldTarget';

/** What can be done about another member's message. Each option's value does it. */
function optionsFor({ id, sender, body }: SentMessage): Menu<() => unknown>['options'] {
  const { t } = chatStrings;
  const copy = (): Promise<void> => setStringAsync(body).then(() => toast(t('menu.copied')), toastFailure);
  const profile = {
    label: t('open.direct'),
    icon: 'person-outline',
    value: () => router.push(`/people/${sender.id}`),
  } as const;
  return [
    { label: t('menu.copy'), icon: 'copy-outline', value: copy },
    ...(sender.id ? [profile] : []),
    ...safetyOptions({ type: 'message', id, member: sender }),
  ];
}

export function MessageMenu({ message, children }: { message: SentMessage; children: ReactElement }): ReactNode {
  const t = useStrings(chatStrings);
  const options = optionsFor(message);
  const name = message.sender.display_name;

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

import type { MemberProfile } from '@contract/profiles';
import type { ReactElement } from 'react';

import { goBack } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { askToChoose } from '@/components/overlay/dialogs';
import { useConnectionMove } from '@/features/connections/useConnectionMove';
import { safetyOptions } from '@/features/safety/safetyOptions';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';
import { peopleStrings } from '@/i18n/en/people';

/** The menu in a profile's header. */
export function PersonActions({ person }: { person: MemberProfile }): ReactElement {
  const t = useStrings(peopleStrings);
  const connectionText = useStrings(connectionStrings);
  const { connection, display_name: name } = person;
  const remove = useConnectionMove('remove', name);

  const removal =
    connection?.status !== 'accepted'
      ? []
      : [
          {
            value: () => remove.start(connection.id),
            label: connectionText('moves.remove.label'),
            icon: 'person-remove-outline',
            danger: true,
          } as const,
        ];
  const options = [
    ...removal,
    ...safetyOptions({ type: 'profile', id: person.id, member: person, afterBlock: goBack }),
  ];
  const open = async (): Promise<unknown> => (await askToChoose({ title: name, options }))?.();
  return <IconButton bare icon="ellipsis-horizontal" label={t('profile.more')} onPress={open} />;
}

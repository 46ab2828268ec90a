import { useState, type ReactElement } from 'react';

import { usePerson } from '@/api/people';
import { useSession } from '@/auth/session';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { isRefusal } from '@/components/state/States';
import { ConnectionButtons } from '@/features/connections/ConnectionButtons';
import { ConnectSheet } from '@/features/connections/ConnectSheet';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';
import { peopleStrings } from '@/i18n/en/people';

import { PersonActions } from './PersonActions';
import { PersonDetails } from './PersonDetails';

export function PersonScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(peopleStrings);
  const connectionText = useStrings(connectionStrings);
  const online = useOnline();
  const own = useSession((session) => session.userId === id);
  const [asking, setAsking] = useState(false);
  const query = usePerson(id);

  const other = own || isRefusal(query.error) ? undefined : query.data;
  const footer = other?.connection ? (
    <ConnectionButtons connection={other.connection} name={other.display_name} />
  ) : (
    other && (
      <Button icon="person-add" label={connectionText('connect')} disabled={!online} onPress={() => setAsking(true)} />
    )
  );

  return (
    <Screen title={t('profile.title')} actions={other && <PersonActions person={other} />} footer={footer}>
      <QueryView query={query}>{(person) => <PersonDetails person={person} own={own} />}</QueryView>
      {asking && query.data && <ConnectSheet person={query.data} onClose={() => setAsking(false)} />}
    </Screen>
  );
}

import type { Connection, ConnectionMove } from '@contract/connections';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Note } from '@/components/Tag';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';
import { space } from '@/theme';

import { useConnectionMove } from './useConnectionMove';

interface Props {
  connection: Connection;
  /** The other member's. */
  name: string;
  compact?: boolean;
}

function MoveButton({ move, connection, name, compact }: Props & { move: ConnectionMove }): ReactElement {
  const t = useStrings(connectionStrings);
  const online = useOnline();
  const { start, busy } = useConnectionMove(move, name);
  return (
    <Button
      compact={compact}
      variant={move === 'accept' ? 'primary' : 'secondary'}
      label={t(`moves.${move}.label`)}
      spokenLabel={t(`moves.${move}.spoken`, { name })}
      busy={busy}
      disabled={!online}
      onPress={() => start(connection.id)}
      style={styles.answer}
    />
  );
}

/** What the member can do next with a connection. */
export function ConnectionButtons(props: Props): ReactElement {
  const t = useStrings(connectionStrings);
  const { connection, name, compact } = props;
  const { status, direction, conversation_id } = connection;
  if (status === 'withdrawn') return <Note label={t('standing.ended', { name })} />;
  if (conversation_id) {
    return (
      <Button
        compact={compact}
        variant={compact ? 'secondary' : 'primary'}
        icon="chatbubble-outline"
        label={t('message')}
        spokenLabel={t('messageTo', { name })}
        onPress={() => router.push(`/chats/${conversation_id}`)}
      />
    );
  }
  const answers: ConnectionMove[] = status === 'declined' ? ['accept'] : ['decline', 'accept'];
  return (
    <View style={styles.answers}>
      {(direction === 'sent' ? (['withdraw'] as const) : answers).map((move) => (
        <MoveButton key={move} move={move} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1 },
});

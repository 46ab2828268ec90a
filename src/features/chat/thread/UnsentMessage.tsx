import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { space } from '@/theme';

import { addToDraft } from '../drafts';
import { dequeue, enqueue, type QueuedMessage } from '../outbox';
import { Bubble, lineStyles } from './Bubble';

/** `editable` is off where there is no composer to edit in. */
export function UnsentMessage({ queued, editable }: { queued: QueuedMessage; editable: boolean }): ReactElement {
  const t = useStrings(chatStrings);
  const { conversation_id, client_id, body, refusal } = queued;

  function edit(): void {
    addToDraft(conversation_id, body);
    dequeue(client_id);
  }

  return (
    <View style={[lineStyles.mine, styles.unsent]}>
      <View style={lineStyles.width}>
        <Bubble look={refusal ? 'refused' : 'sending'} body={body} tail />
      </View>
      {refusal ? (
        <>
          <Text role="alert" variant="caption" color="danger" style={[lineStyles.note, styles.reason]}>
            <Text variant="captionBold" color="danger">
              {t('notSent')}
            </Text>
            {` · ${refusal}`}
          </Text>
          <View style={styles.actions}>
            <Button compact variant="secondary" label={t('unsent.retry')} onPress={() => enqueue(queued)} />
            {editable && <Button compact variant="secondary" label={t('unsent.edit')} onPress={edit} />}
            <Button compact variant="danger" label={t('unsent.delete')} onPress={() => dequeue(client_id)} />
          </View>
        </>
      ) : (
        <Text variant="caption" color="secondary" style={lineStyles.note}>
          {t('sending')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unsent: { marginTop: space.sm },
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm, marginTop: space.xs },
});

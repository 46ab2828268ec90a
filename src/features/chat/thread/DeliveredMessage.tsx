import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { space } from '@/theme';

import { clockTime, dayHeading } from '../times';
import { Bubble, lineStyles } from './Bubble';
import type { SentLine } from './lines';
import { MessageMenu } from './MessageMenu';

const AVATAR = 30;

export function DeliveredMessage({ line }: { line: SentLine }): ReactElement {
  return (
    <View>
      {line.startsDay && (
        <Text role="heading" variant="captionBold" color="secondary" center style={styles.day}>
          {dayHeading(line.message.created_at)}
        </Text>
      )}
      {line.mine ? <Mine line={line} /> : <Theirs line={line} />}
    </View>
  );
}

function Mine({ line: { message, startsRun, endsRun } }: { line: SentLine }): ReactElement {
  const t = useStrings(chatStrings);
  const held = message.moderation !== 'ok';
  return (
    <View style={[lineStyles.mine, startsRun && lineStyles.spaced]}>
      <View style={lineStyles.width}>
        <Bubble look={held ? 'held' : 'mine'} body={message.body} tail={endsRun} />
      </View>
      {(held || endsRun) && (
        <Text variant={held ? 'captionBold' : 'caption'} color={held ? 'warning' : 'secondary'} style={lineStyles.note}>
          {held ? t('held') : clockTime(message.created_at)}
        </Text>
      )}
    </View>
  );
}

function Theirs({ line: { message, startsRun, endsRun } }: { line: SentLine }): ReactElement {
  return (
    <View style={[styles.theirs, startsRun && lineStyles.spaced]}>
      {startsRun && (
        <Text variant="captionBold" color="secondary" numberOfLines={1} style={styles.indented}>
          {message.sender.display_name}
        </Text>
      )}
      <View style={styles.beside}>
        <View style={styles.avatar}>{endsRun && <Avatar member={message.sender} size={AVATAR} />}</View>
        <View style={lineStyles.width}>
          <MessageMenu message={message}>
            <Bubble look="theirs" body={message.body} tail={endsRun} />
          </MessageMenu>
        </View>
      </View>
      {endsRun && (
        <Text variant="caption" color="secondary" style={styles.indented}>
          {clockTime(message.created_at)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: space.lg },
  theirs: { gap: 2, marginTop: 2 },
  beside: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  avatar: { width: AVATAR },
  indented: { marginLeft: AVATAR + space.md },
});

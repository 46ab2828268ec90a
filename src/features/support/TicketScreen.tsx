import type { TicketReply } from '@contract/support';
import { TICKET_LIMITS } from '@contract/support-limits';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { sendTicketReply, useTicket } from '@/api/support';
import { Button } from '@/components/Button';
import { FormError, FormTextField, showFailure } from '@/components/form/Form';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { supportStrings } from '@/i18n/en/support';
import { colors, radius, space } from '@/theme';

import { TicketStatusTag } from './TicketStatusTag';

function Letter({ from_staff, body, created_at }: Omit<TicketReply, 'id'>): ReactElement {
  const t = useStrings(supportStrings);
  return (
    <View style={[styles.letter, from_staff && styles.fromStaff]}>
      <Text variant="captionBold" color={from_staff ? 'accent' : 'secondary'}>
        {`${t(from_staff ? 'thread.staff' : 'thread.you')} · ${dayjs(created_at).format('D MMM, HH:mm')}`}
      </Text>
      <Text selectable>{body}</Text>
    </View>
  );
}

export function TicketScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(supportStrings);
  const online = useOnline();
  const form = useForm({ defaultValues: { body: '' } });
  useDiscardGuard(form.formState.isDirty);
  const send = form.handleSubmit(async (reply) => {
    try {
      await sendTicketReply(id, reply);
      form.reset();
    } catch (error) {
      showFailure(form, error);
    }
  });

  return (
    <Screen title={t('thread.title')}>
      <QueryView query={useTicket(id)}>
        {(ticket) => (
          <>
            <View style={styles.heading}>
              <Text variant="title" role="heading">
                {ticket.subject}
              </Text>
              <TicketStatusTag status={ticket.status} />
            </View>
            <Letter from_staff={false} body={ticket.body} created_at={ticket.created_at} />
            {ticket.replies.map((reply) => (
              <Letter key={reply.id} {...reply} />
            ))}
            {ticket.status !== 'answered' && (
              <Text variant="caption" color="secondary" center>
                {t(`thread.${ticket.status}`)}
              </Text>
            )}
            <FormTextField
              multiline
              control={form.control}
              name="body"
              label={t('thread.reply')}
              required={t('form.bodyRequired')}
              limit={TICKET_LIMITS.body}
            />
            <FormError control={form.control} />
            <Button label={t('thread.send')} busy={form.formState.isSubmitting} disabled={!online} onPress={send} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, alignItems: 'flex-start' },
  letter: { gap: space.xs, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.field },
  fromStaff: { backgroundColor: colors.accentSoft },
});

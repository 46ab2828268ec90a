import type { Together, TogetherMove } from '@contract/together';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveTogether, useTogether } from '@/api/together';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toastFailure } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import { PersonRow } from '@/features/plans/detail/PersonRow';
import { useOnline } from '@/hooks/useOnline';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';
import { useStrings } from '@/i18n';
import { togetherStrings } from '@/i18n/en/together';
import { space } from '@/theme';

const ACTIONS = {
  accept: { move: 'accept', variant: 'primary' },
  decline: { move: 'end', variant: 'secondary' },
  withdraw: { move: 'end', variant: 'secondary' },
  pause: { move: 'pause', variant: 'secondary' },
  resume: { move: 'resume', variant: 'primary' },
  end: { move: 'end', variant: 'danger' },
} satisfies Record<string, { move: TogetherMove; variant: ComponentProps<typeof Button>['variant'] }>;

const OFFERED = {
  sent: ['withdraw'],
  received: ['decline', 'accept'],
  active: ['end', 'pause'],
  pausedByMe: ['end', 'resume'],
  pausedByThem: ['end'],
} as const;

function standingOf({ status, partner, asked_by, paused_by }: Together): keyof typeof OFFERED {
  if (status === 'requested') return asked_by === partner.id ? 'received' : 'sent';
  if (status === 'paused') return paused_by === partner.id ? 'pausedByThem' : 'pausedByMe';
  return 'active';
}

export function TogetherCard({ together }: { together: Together }): ReactElement {
  const t = useStrings(togetherStrings);
  const online = useOnline();
  const name = together.partner.display_name;
  const standing = standingOf(together);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (move: TogetherMove) => moveTogether(together.id, move),
    onSuccess: (_, move) => move === 'accept' && router.navigate('/together'),
    onError: toastFailure,
  });

  async function press(action: keyof typeof ACTIONS): Promise<void> {
    const question = {
      title: t('ending.title', { name }),
      message: t('ending.message'),
      confirmLabel: t('moves.end'),
      danger: true,
    };
    if (action !== 'end' || (await askToConfirm(question))) mutate(ACTIONS[action].move);
  }

  return (
    <Card>
      <PersonRow member={together.partner} />
      {standing !== 'active' && <Text color="secondary">{t(`standing.${standing}`, { name })}</Text>}
      <View style={styles.buttons}>
        {OFFERED[standing].map((action) => (
          <Button
            key={action}
            compact
            variant={ACTIONS[action].variant}
            label={t(`moves.${action}`)}
            busy={isPending && variables === ACTIONS[action].move}
            disabled={!online || isPending}
            onPress={() => press(action)}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
}

/** For Connections: the request that is waiting, if there is one. */
export function TogetherRequest(): ReactElement | null {
  const { data: together, refetch } = useTogether();
  useRefreshOnFocus(refetch);
  return together?.status === 'requested' ? <TogetherCard together={together} /> : null;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});

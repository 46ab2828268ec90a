import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { moveRequest } from '@/api/plans';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';

const ACTIONS = {
  confirm: { move: 'confirm', variant: 'primary', compact: true },
  decline: { move: 'decline', variant: 'secondary', compact: true },
  remove: { move: 'remove', variant: 'secondary', compact: true },
  takeBack: { move: 'withdraw', variant: 'secondary', compact: false },
  leave: { move: 'withdraw', variant: 'danger', compact: false },
} as const;

interface Props {
  action: keyof typeof ACTIONS;
  planId: string;
  requestId: string;
  /** The guest, when the host acts. */
  name?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Moves a request on. Every move but Confirm is final, so it asks first. */
export function MoveButton({ action, planId, requestId, name, disabled, style }: Props): ReactElement {
  const t = useStrings(planStrings);
  const online = useOnline();
  const { move, ...look } = ACTIONS[action];
  const label = t(`moves.${action}.label`);
  const { mutate, isPending } = useMutation({
    mutationFn: () => moveRequest(planId, requestId, move),
    onSuccess: () => toast(t(`moves.${action}.done`, { name })),
    onError: toastFailure,
  });

  async function press(): Promise<void> {
    const sure =
      action === 'confirm' ||
      (await askToConfirm({
        title: t(`moves.${action}.title`, { name }),
        message: t(`moves.${action}.message`),
        confirmLabel: label,
        cancelLabel: t('moves.keep'),
        danger: true,
      }));
    if (sure) mutate();
  }

  return (
    <Button
      {...look}
      label={label}
      spokenLabel={t(`moves.${action}.spoken`, { name })}
      busy={isPending}
      disabled={disabled || !online}
      onPress={press}
      style={style}
    />
  );
}

import type { ConnectionMove } from '@contract/connections';
import { useMutation } from '@tanstack/react-query';

import { moveConnection } from '@/api/people';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { useStrings } from '@/i18n';
import { connectionStrings } from '@/i18n/en/connections';

/** Withdrawing and removing are final, so they ask first. A decline can be taken back. */
export function useConnectionMove(
  move: ConnectionMove,
  name: string,
): { start: (id: string) => Promise<void>; busy: boolean } {
  const t = useStrings(connectionStrings);
  const { mutate, isPending } = useMutation({
    mutationFn: (id: string) => moveConnection(id, move),
    onSuccess: () => toast(t(`moves.${move}.done`, { name })),
    onError: toastFailure,
  });

  async function start(id: string): Promise<void> {
    const sure =
      move === 'accept' ||
      move === 'decline' ||
      (await askToConfirm({
        title: t(`moves.${move}.title`, { name }),
        message: t(`moves.${move}.message`, { name }),
        confirmLabel: t(`moves.${move}.label`),
        cancelLabel: t('moves.keep'),
        danger: true,
      }));
    if (sure) mutate(id);
  }
  return { start, busy: isPending };
}

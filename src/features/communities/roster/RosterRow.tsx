import type { CommunityDetail, Membership, RosterEntry, RosterMove } from '@contract/communities';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveMembership } from '@/api/communities';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { askToChoose, askToConfirm } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { Tag } from '@/components/Tag';
import { PersonRow } from '@/features/plans/detail/PersonRow';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { space } from '@/theme';

import { rankOf } from '../looks';

const BY_STATUS = { requested: ['decline', 'approve'], invited: ['uninvite'], removed: ['lift'] } as const;

function movesOn(entry: Membership, own: Membership | null): readonly RosterMove[] {
  if (own?.role !== 'admin' || entry.owner) return [];
  if (entry.status !== 'active') return BY_STATUS[entry.status];
  if (entry.role === 'member') return ['promote', 'remove'];
  return own.owner ? ['demote', 'remove'] : [];
}

export function RosterRow({ community, entry }: { community: CommunityDetail; entry: RosterEntry }): ReactElement {
  const t = useStrings(communityStrings);
  const online = useOnline();
  const name = entry.display_name;
  const rank = rankOf(entry);
  const moves = movesOn(entry, community.membership);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (move: RosterMove) => moveMembership(community.id, entry.id, move),
    onSuccess: (_, move) => toast(t(`moves.${move}.done`, { name })),
    onError: toastFailure,
  });
  const disabled = !online || isPending;

  async function openMenu(): Promise<void> {
    const options = moves.map((value) => ({ value, label: t(`moves.${value}.label`), danger: value === 'remove' }));
    const move = await askToChoose({ title: name, options });
    const removal = {
      title: t('roster.removeTitle', { name }),
      message: t('roster.removeMessage'),
      confirmLabel: t('moves.remove.label'),
      danger: true,
    };
    if (move && (move !== 'remove' || (await askToConfirm(removal)))) mutate(move);
  }

  const menu = moves.length > 0 && (
    <IconButton
      bare
      icon="ellipsis-horizontal"
      label={t('roster.options', { name })}
      disabled={disabled}
      onPress={openMenu}
    />
  );
  const buttons = moves.map((move) => (
    <Button
      key={move}
      compact
      variant={move === 'approve' ? 'primary' : 'secondary'}
      label={t(`moves.${move}.label`)}
      spokenLabel={t('moves.spoken', { label: t(`moves.${move}.label`), name })}
      busy={isPending && variables === move}
      disabled={disabled}
      onPress={() => mutate(move)}
      style={moves.length > 1 && styles.grow}
    />
  ));

  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <PersonRow
            member={entry}
            trailing={
              rank && (
                <View>
                  <Tag tone="accent" label={t(`standings.${rank}`)} />
                </View>
              )
            }
          />
        </View>
        {entry.status === 'active' ? menu : moves.length === 1 && buttons}
      </View>
      {entry.status === 'requested' && <View style={styles.line}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});

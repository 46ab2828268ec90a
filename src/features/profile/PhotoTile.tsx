import type { Photo } from '@contract/photos';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ApiImage } from '@/components/photo/ApiImage';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';
import { colors, radius, space } from '@/theme';

const TONES = { pending: 'warning', rejected: 'danger', main: 'accent' } as const;

interface TileProps {
  busy: boolean;
  onPress: () => void;
}

export function PhotoTile({ photo, at, busy, onPress }: TileProps & { photo: Photo; at: number }): ReactElement {
  const t = useStrings(profileStrings);
  const name = t('photos.numbered', { number: at + 1 });
  const state = photo.moderation === 'approved' ? at === 0 && 'main' : photo.moderation;
  return (
    <Tappable
      aria-label={state ? t('photos.withState', { photo: name, state: t(`photos.${state}`) }) : name}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.tile}
    >
      <ApiImage thumb path={photo.url} style={[StyleSheet.absoluteFill, state === 'rejected' && styles.faded]} />
      <View style={styles.menu}>
        <Icon name="ellipsis-horizontal" size={16} color="white" />
      </View>
      {state && (
        <View style={styles.state}>
          <Tag tone={TONES[state]} label={t(`photos.${state}`)} />
        </View>
      )}
    </Tappable>
  );
}

export function AddPhotoTile({ busy, onPress }: TileProps): ReactElement {
  const t = useStrings(profileStrings);
  return (
    <Tappable
      aria-label={t('photos.add')}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.tile, styles.add]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name="add" size={32} color="accent" />}
    </Tappable>
  );
}

/** Shows that there is room for more. Screen readers get only the one tile that adds. */
export function SpareTile({ busy, onPress }: TileProps): ReactElement {
  return (
    <Tappable aria-hidden aria-busy={busy} tabIndex={-1} disabled={busy} onPress={onPress} style={styles.tile}>
      <Icon name="image-outline" size={24} color="accentLine" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  add: { backgroundColor: colors.accentSoft, boxShadow: `inset 0 0 0 2px ${colors.accentLine}` },
  faded: { opacity: 0.4 },
  menu: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  state: { position: 'absolute', left: 6, right: 6, bottom: 6 },
});

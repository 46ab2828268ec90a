import { PROFILE_LIMITS } from '@contract/limits';
import type { Photo } from '@contract/photos';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { askToChoose } from '@/components/overlay/dialogs';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';
import { space } from '@/theme';

import { AddPhotoTile, PhotoTile, SpareTile } from './PhotoTile';
import { useOwnPhotos } from './useOwnPhotos';
import type { ProfileEditor } from './useProfileEditor';

export const hasUsablePhoto = (photos: Photo[]): boolean => photos.some(({ moderation }) => moderation !== 'rejected');

interface Props {
  editor: ProfileEditor;
  /** Says so when there is no photo yet. */
  demanded?: boolean;
  remark?: string;
}

export function PhotosField({ editor, demanded, remark }: Props): ReactElement {
  const t = useStrings(profileStrings);
  const { photos } = editor.me;
  const { add, remove, makeFirst, busy, error } = useOwnPhotos(photos);
  const some = (state: Photo['moderation']): boolean => photos.some(({ moderation }) => moderation === state);

  async function manage(photo: Photo, at: number): Promise<void> {
    const promote = { value: makeFirst, label: t('photos.makeFirst'), icon: 'star-outline' } as const;
    const action = await askToChoose({
      title: t('photos.numbered', { number: at + 1 }),
      options: [
        ...(at > 0 && photo.moderation !== 'rejected' ? [promote] : []),
        { value: remove, label: t('photos.remove'), icon: 'trash-outline', danger: true },
      ],
    });
    action?.(photo);
  }

  function tileAt(at: number): ReactElement {
    const photo = photos[at];
    if (photo) return <PhotoTile key={photo.id} photo={photo} at={at} busy={busy} onPress={() => manage(photo, at)} />;
    const Tile = at === photos.length ? AddPhotoTile : SpareTile;
    return <Tile key={at} busy={busy} onPress={add} />;
  }

  const hints = [photos.length > 1 && t('photos.hint'), some('pending') && t('photos.pendingNote'), remark];
  const missing = demanded && !busy && !hasUsablePhoto(photos) ? t('photos.required') : undefined;
  const counter = (
    <Text variant="caption" color="secondary">
      {t('photos.count', { count: photos.length, max: PROFILE_LIMITS.photos })}
    </Text>
  );
  return (
    <Field
      label={t('photos.label')}
      aside={counter}
      hint={hints.filter(Boolean).join(' ')}
      error={error ?? (some('rejected') ? t('photos.rejectedNote') : missing)}
    >
      <View style={styles.grid}>{Array.from({ length: PROFILE_LIMITS.photos }, (_, at) => tileAt(at))}</View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

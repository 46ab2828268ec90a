import type { Photo, PhotoPurpose } from '@contract/photos';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { RequestFailure } from '@/api/failure';
import { sendPhoto } from '@/api/photos';
import { commonStrings } from '@/i18n/en/common';

import { preparePhoto } from './preparePhoto';

interface PhotoUpload {
  /** Opens the library for up to `most` photos, and gives those that were uploaded. It never rejects. */
  pick: (most?: number) => Promise<Photo[]>;
  uploading: boolean;
  /** Why a photo of the last pick was not uploaded. */
  error: string | undefined;
}

export function usePhotoUpload(purpose: PhotoPurpose): PhotoUpload {
  const [uploading, setUploading] = useState(false);
  const [error, setError] = useState<string>();

  const report = (cause: unknown): void =>
    setError(cause instanceof RequestFailure ? cause.message : commonStrings.t('photo.unreadable'));

  async function pick(most = 1): Promise<Photo[]> {
    setError(undefined);
    const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
    const picked = await launchImageLibraryAsync(options).catch(report);
    const photos: Photo[] = [];
    setUploading(true);
    for (const asset of picked?.assets?.slice(0, most) ?? []) {
      await preparePhoto(asset)
        .then((file) => sendPhoto(file, purpose))
        .then((photo) => photos.push(photo), report);
    }
    setUploading(false);
    return photos;
  }

  return { pick, uploading, error };
}

import { PROFILE_LIMITS } from '@contract/limits';
import type { Photo } from '@contract/photos';
import { useMutation } from '@tanstack/react-query';

import { discardOwnPhoto, savePhotoOrder } from '@/api/photos';
import { reloadMe } from '@/api/profiles';
import { usePhotoUpload } from '@/components/photo/usePhotoUpload';

interface OwnPhotos {
  add: () => Promise<void>;
  remove: (photo: Photo) => void;
  makeFirst: (photo: Photo) => void;
  busy: boolean;
  error: string | undefined;
}

/** Each change is saved at once, and followed by a fresh profile. */
export function useOwnPhotos(photos: Photo[]): OwnPhotos {
  const upload = usePhotoUpload('profile');
  const change = useMutation({
    mutationFn: async (request: Promise<unknown> | void) => {
      await request;
      await reloadMe();
    },
  });
  const ids = photos.map(({ id }) => id);

  return {
    async add() {
      change.reset();
      const added = await upload.pick(PROFILE_LIMITS.photos - photos.length);
      if (added.length > 0) change.mutate();
    },
    remove: ({ id }) => change.mutate(discardOwnPhoto(id)),
    makeFirst: ({ id }) => change.mutate(savePhotoOrder([id, ...ids.filter((other) => other !== id)])),
    busy: upload.uploading || change.isPending,
    error: change.error?.message ?? upload.error,
  };
}

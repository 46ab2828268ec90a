import { UPLOAD_LIMITS } from '@contract/limits';

import { RequestFailure } from '@/api/failure';
import type { PhotoFile } from '@/api/photos';
import { commonStrings } from '@/i18n/en/common';

/** The file goes as it is: browsers can't decode every photo (HEIC), and the server turns and re-encodes them all. */
export async function preparePhoto({ uri, file }: { uri: string; file?: Blob }): Promise<PhotoFile> {
  const photo = file ?? (await (await fetch(uri)).blob());
  if (photo.size > UPLOAD_LIMITS.megabytes * 2 ** 20) {
    throw new RequestFailure(413, { code: 'too_large', message: commonStrings.t('photo.tooLarge', UPLOAD_LIMITS) });
  }
  return photo;
}

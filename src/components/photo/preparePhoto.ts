import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoFile } from '@/api/photos';

const LONGEST_SIDE = 2048;

/** An upright JPEG of a sensible size, whatever the camera or library gave. */
export async function preparePhoto({ uri }: { uri: string }): Promise<PhotoFile> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const fit = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await ImageManipulator.manipulate(image).resize(fit).renderAsync();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' };
}

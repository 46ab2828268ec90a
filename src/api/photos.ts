import type { Photo, PhotoPurpose } from '@contract/photos';

import { api } from './client';

/** A browser uploads a Blob; a phone uploads from a file's address. */
export type PhotoFile = Blob | { uri: string; name: string; type: string };

export function photoForm(file: PhotoFile, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file as Blob);
  return form;
}

export function sendPhoto(file: PhotoFile, purpose: PhotoPurpose): Promise<Photo> {
  return api.upload('/photos', photoForm(file, { purpose }));
}

export function discardOwnPhoto(id: string): Promise<void> {
  return api.delete(`/photos/${id}`);
}

export function savePhotoOrder(ids: string[]): Promise<void> {
  return api.put('/me/photo-order', { ids });
}

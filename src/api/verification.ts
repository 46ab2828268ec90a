import { api } from './client';
import { photoForm, type PhotoFile } from './photos';
import { reloadMe } from './profiles';

export async function sendSelfie(file: PhotoFile): Promise<void> {
  await api.upload('/verification', photoForm(file));
  await reloadMe();
}

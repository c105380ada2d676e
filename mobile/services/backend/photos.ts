import { photoEndpoints } from '@dwj/core/contract/photos';
import { fromByteArray } from 'base64-js';
import type { Photo } from '~/types/photo';
import { appendPhoto } from '../device/photo-files';
import { asSignedIn, callEndpoint } from './client';
import { receivePhoto } from './transport';

export async function uploadPhoto(photo: Photo) {
  const form = new FormData();
  appendPhoto(form, 'photo', photo);
  return (await callEndpoint(photoEndpoints.upload, { form })).url;
}

/** Held in memory only: an Image that fetched it would leave a copy on a shared phone's disk. */
export async function downloadPhoto(url: string): Promise<Photo> {
  const bytes = await asSignedIn((caller) => receivePhoto(url, caller));
  return { uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` };
}

import { photoEndpoints } from '@dwj/core/contract/photos';
import axios from 'axios';
import { serverOrigin } from '~/config/server-address';
import type { Photo } from '~/types/photo';
import { appendPhoto } from '../device/photo-files';
import { callEndpoint, freshAccessToken } from './client';

const downloadTimeoutMs = 120_000;

export async function uploadPhoto(photo: Photo) {
  const form = new FormData();
  appendPhoto(form, 'photo', photo);
  return (await callEndpoint(photoEndpoints.upload, { form })).url;
}

/** Where many bad tokens come from one address, an expired one gets 429. */
const isTurnedAway = (status?: number) => status === 401 || status === 429;

const download = (url: string, token: string) =>
  axios.get<ArrayBuffer>(serverOrigin + url, {
    responseType: 'arraybuffer',
    headers: { Authorization: `Bearer ${token}` },
    timeout: downloadTimeoutMs,
  });

/** Held in memory only: an Image that fetched it would leave a copy on a shared phone's disk. */
export async function downloadPhoto(url: string): Promise<Photo> {
  const token = await freshAccessToken();
  const { data } = await download(url, token).catch(async (error: unknown) => {
    if (!axios.isAxiosError(error) || !isTurnedAway(error.status)) throw error;
    return download(url, await freshAccessToken(token));
  });
  const characters = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte));
  return { uri: `data:image/jpeg;base64,${btoa(characters.join(''))}` };
}

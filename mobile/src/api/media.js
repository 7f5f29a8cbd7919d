import { http } from './client';

// A large video on a slow line takes minutes, so only a stalled upload is given up.
const STALL_MS = 60_000;

export async function uploadMedia(filePart, { onProgress, controller }) {
  const form = new FormData();
  form.append('file', filePart);

  let stallTimer;
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_MS);
  };

  restartStallTimer();
  try {
    const { url } = await http.post('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        restartStallTimer();
        onProgress(Math.min(progress, 1));
      },
    });
    return url;
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Rejects as a download would. Like any call, it renews a stale access token. */
export const probeMedia = (url) => http.get(url, undefined, { method: 'head' });

export const fetchMediaBlob = (url, signal) =>
  http.get(url, undefined, { responseType: 'blob', timeout: 0, signal });

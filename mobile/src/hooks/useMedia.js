import { kindOfUrl, thumbnailUrl } from '@storage/rules';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SERVER_URL } from '../device/serverUrl';
import { ensureDownloaded } from '../services/media/downloads';
import { draftFileUri } from '../services/media/draftFiles';
import { FILE_GONE, originalNameOf, UNUSABLE } from '../services/media/preparation';
import { isUploadedUrl } from '../services/media/uploads';
import { useAttachments, useUploadProgress } from '../stores/attachments';
import { backoffMs } from '../utils/backoff';
import { useOnline } from './useOnline';

export const useAttachment = (reference) => useAttachments(({ byId }) => byId[reference]);

/** photo, video or document, for a URL or an attachment id. */
export function useMediaKind(reference) {
  const attachment = useAttachment(reference);
  return reference && isUploadedUrl(reference)
    ? kindOfUrl(reference)
    : (attachment?.kind ?? 'photo');
}

/** `file` is a private URL or a draft file's name. The last one shows until the next is there. */
function useFileOnDevice(reference, file) {
  const isOnline = useOnline();
  const [found, setFound] = useState({});

  useEffect(() => {
    let isWanted = true;
    let timer;
    async function locate(failures) {
      try {
        const uri = await (isUploadedUrl(file) ? ensureDownloaded(file) : draftFileUri(file));
        if (isWanted) setFound({ reference, uri });
      } catch (error) {
        if (!isWanted) return;
        setFound({ reference, error });
        if (isOnline && error.isTemporary) {
          timer = setTimeout(() => locate(failures + 1), backoffMs(failures + 1));
        }
      }
    }
    if (file) locate(0);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [reference, file, isOnline]);

  return found.reference === reference ? found : {};
}

function shownFileOf(attachment) {
  if (!attachment || attachment.stage === 'copying') return undefined;
  return attachment.stage === 'converting' ? originalNameOf(attachment) : attachment.fileName;
}

/** `{ uri }` or `{ error }` for a URL or an attachment id, and neither while it loads. */
export function useMediaSource(reference, { thumbnail = false, isPublic = false } = {}) {
  const attachment = useAttachment(reference);
  const url =
    reference && isUploadedUrl(reference) && (thumbnail ? thumbnailUrl(reference) : reference);
  const isDirect = url && isPublic;
  const onDevice = useFileOnDevice(reference, !isDirect && (url || shownFileOf(attachment)));
  return isDirect ? { uri: SERVER_URL + url } : onDevice;
}

/**
 * `status` is preparing, waiting (for a connection), uploading, failed or done. It is unusable,
 * with a `message`, when no retry can help.
 */
export function useUploadStatus(reference) {
  const attachment = useAttachment(reference);
  const progress = useUploadProgress((all) => all[reference]);

  if (!reference || isUploadedUrl(reference) || attachment?.url) return { status: 'done' };
  if (!attachment) return { status: 'unusable', message: FILE_GONE };
  const { stage, error } = attachment;
  if (error?.code === UNUSABLE) return { status: 'unusable', message: error.message };
  if (stage) return { status: 'preparing' };
  if (progress !== undefined) return { status: 'uploading', progress };
  return { status: error ? 'failed' : 'waiting' };
}

/** A URL of the right kind for each file, uploaded or not, so that the rules can check a draft. */
export function usePlannedUrls(references) {
  const plannedUrl = (id, { url, fileName = `${id}.jpg` } = {}) => url ?? `/media/${fileName}`;
  return useAttachments(
    useShallow(({ byId }) =>
      references.map((each) => (isUploadedUrl(each) ? each : plannedUrl(each, byId[each]))),
    ),
  );
}

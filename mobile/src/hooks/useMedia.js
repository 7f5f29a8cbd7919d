import { isPhotoUrl, thumbnailUrl } from '@storage/rules';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { draftFileUri } from '../services/media/draftFiles';
import { isUploadedUrl } from '../services/media/uploads';
import { SERVER_URL } from '../device/serverUrl';
import { useAttachments, useUploadProgress } from '../stores/attachments';

/** What to show for a URL or an attachment id: `{ uri, isVideo }`. */
export function useMediaSource(reference, { thumbnail = false } = {}) {
  const attachment = useAttachments(({ byId }) => byId[reference]);
  const fileName = attachment?.fileName;
  const [local, setLocal] = useState({});

  useEffect(() => {
    if (fileName) draftFileUri(fileName).then((uri) => setLocal({ fileName, uri }));
  }, [fileName]);

  if (reference && isUploadedUrl(reference)) {
    const path = thumbnail ? thumbnailUrl(reference) : reference;
    return { uri: SERVER_URL + path, isVideo: !isPhotoUrl(reference) };
  }
  return {
    uri: local.fileName === fileName ? local.uri : undefined,
    isVideo: attachment?.kind === 'video',
  };
}

/** `status` is waiting (for a connection), uploading, failed or done. */
export function useUploadStatus(reference) {
  const attachment = useAttachments(({ byId }) => byId[reference]);
  const progress = useUploadProgress((all) => all[reference]);

  if (isUploadedUrl(reference) || attachment?.url) return { status: 'done' };
  if (progress !== undefined) return { status: 'uploading', progress };
  if (attachment?.error) return { status: 'failed' };
  return { status: 'waiting' };
}

/** The URLs that are known so far, in order. */
export function useUploadedUrls(references) {
  const urls = useAttachments(
    useShallow(({ byId }) =>
      references.map((each) => (isUploadedUrl(each) ? each : byId[each]?.url)).filter(Boolean),
    ),
  );
  const failedCount = useAttachments(
    ({ byId }) => references.filter((each) => byId[each]?.error).length,
  );
  return { urls, failedCount, isComplete: urls.length === references.length };
}

import { create } from 'zustand';
import { createUserStore } from './persistedStore';

/**
 * id → { id, kind, mimeType, fileName, name?, page?, stage?, url?, error? }
 * `kind` is photo, video or document. `stage` is copying or converting, until the file is ready.
 */
export const useAttachments = createUserStore('attachments', () => ({ byId: {} }));

/** id → 0…1, while an upload runs. Apart, so that progress is never written to disk. */
export const useUploadProgress = create(() => ({}));

/** The field that has opened the picker. Only that is kept, in case the app is ended meanwhile. */
export const useOpenPicker = createUserStore(
  'openPicker',
  () => ({ fieldKey: null, isAwaited: false }),
  { partialize: ({ fieldKey }) => ({ fieldKey }) },
);

export const findAttachment = (id) => useAttachments.getState().byId[id];

export function saveAttachment(attachment) {
  useAttachments.setState(({ byId }) => ({ byId: { ...byId, [attachment.id]: attachment } }));
}

export function updateAttachment(id, changes) {
  const attachment = findAttachment(id);
  if (attachment) saveAttachment({ ...attachment, ...changes });
}

export function forgetAttachment(id) {
  useAttachments.setState(({ byId: { [id]: _forgotten, ...byId } }) => ({ byId }));
}

export {
  discardAttachments,
  forgetAllMedia,
  noteFieldChange,
  pickAttachments,
  recoverAttachments,
  wasPickInterrupted,
} from './attachments';
export { ensureDownloaded, openDocument } from './downloads';
export { shareFile } from './fileCache';
export { ensureAllUploaded, ensureUploaded, isUploadedUrl, startUpload } from './uploads';

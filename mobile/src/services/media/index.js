export {
  discardAttachments,
  pickAttachments,
  recoverAttachments,
  wasPickInterrupted,
} from './attachments';
export { ensureAllUploaded, ensureUploaded, isUploadedUrl, startUpload } from './uploads';

import { applyDecorators, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { problem } from '@storage/rules';
import { badFields, tooLarge } from '../http/refusals';

// Room for the boundaries and headers around the file.
const ENVELOPE_BYTES = 64 * 1024;

// Some clients send a name or a type beside the file.
const IGNORED_FIELDS = 5;

const SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export const unusableFile = (code, message) => badFields({ file: problem(code, message) });

/** Too many bytes is 413. A file that is too long or has too many pixels is a bad field. */
export function assertWithinLimits(found) {
  if (!found) return;
  throw found.code.endsWith('_too_large')
    ? tooLarge(found.code, found.message)
    : badFields({ file: found });
}

const overflowOf = (request, maxBytes) =>
  new Promise((resolve) => {
    let received = 0;
    request.on('data', ({ length }) => (received += length) > maxBytes && resolve());
  });

/**
 * Takes one file in the multipart field `file`, and words multer's refusals for a user.
 * It goes to disk in a module that gives MulterModule a folder, and otherwise stays in memory.
 */
export function FileUpload({ maxBytes, sizeProblem, missingMessage }) {
  const noFile = () => unusableFile('required', missingMessage);
  const maxBodyBytes = maxBytes + ENVELOPE_BYTES;
  const limits = {
    fileSize: maxBytes,
    files: 1,
    fieldSize: ENVELOPE_BYTES,
    fields: IGNORED_FIELDS,
  };

  function refuseSize(response) {
    // Closing on a client that is still sending would reset the connection before it reads this.
    if (!response.headersSent) response.setHeader('Connection', 'keep-alive');
    throw tooLarge(sizeProblem.code, sizeProblem.message);
  }

  class UploadInterceptor extends FileInterceptor('file', { limits, defParamCharset: 'utf8' }) {
    async intercept(context, next) {
      const [request, response] = context.getArgs();
      // multer reads a body to its end before it refuses, so the length is watched here as well.
      if (request.headers['content-length'] > maxBodyBytes) refuseSize(response);
      const upload = super.intercept(context, next).catch((error) => {
        if (error.status === 413) refuseSize(response);
        // A failed system call, such as a full disk, is our fault and not the request's.
        throw error.syscall ? error : noFile();
      });
      const overflow = overflowOf(request, maxBodyBytes);
      const reply = await Promise.race([upload, overflow.then(() => refuseSize(response))]);
      if (!request.file) throw noFile();
      return reply;
    }
  }

  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: SCHEMA }),
    UseInterceptors(UploadInterceptor),
  );
}

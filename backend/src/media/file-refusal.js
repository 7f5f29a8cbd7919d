import { problem } from '@storage/rules';
import { badFields, tooLarge } from '../http/refusals';

export const unusableFile = (code, message) => badFields({ file: problem(code, message) });

/** Too many bytes is 413. A file that is too long or has too many pixels is a bad field. */
export function assertWithinLimits(found) {
  if (!found) return;
  throw found.code.endsWith('_too_large')
    ? tooLarge(found.code, found.message)
    : badFields({ file: found });
}

import { HttpException } from '@nestjs/common';
import { hasProblems } from '@storage/rules';

/** An answer of `{ code, message, ...more }`, whose message is fit to show a user. */
export class Refusal extends HttpException {
  constructor(status, code, message, more) {
    super({ code, message, ...more }, status);
  }
}

export function badFields(fields) {
  const [first, ...others] = new Set(Object.values(fields).map(({ message }) => message));
  const message = others.length > 0 ? 'Some fields need correcting' : first;
  return new Refusal(400, 'invalid_input', message, { fields });
}

export const unauthorized = (code, message) => new Refusal(401, code, message);
export const notSignedIn = () => unauthorized('not_signed_in', 'Sign in to continue');
export const forbidden = (code, message) => new Refusal(403, code, message);
export const notFound = (what) => new Refusal(404, 'not_found', `${what} not found`);
export const conflict = (code, message) => new Refusal(409, code, message);
export const tooLarge = (code, message) => new Refusal(413, code, message);
export const unavailable = (code, message) => new Refusal(503, code, message);

export function assertNoProblems(problems) {
  if (hasProblems(problems)) throw badFields(problems);
}

export function assertNotSuspended(user) {
  if (user.status === 'suspended') {
    throw forbidden('suspended', 'Your account is suspended. Contact support to find out more');
  }
}

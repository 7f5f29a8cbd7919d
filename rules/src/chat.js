import { findProblems, isAbsent, optional, problem, textCheck } from './checks.js';
import { mediaUrlCheck } from './media.js';

export const CHAT_LIMITS = {
  textCharacters: 2000,
  frameBytes: 32 * 1024,
  framesPerWindow: 60,
  windowSeconds: 10,
  authSeconds: 10,
  socketsPerUser: 20,
};

/** A socket that the server refuses closes with this plus the HTTP status of the refusal. */
export const CHAT_CLOSE_CODE_BASE = 4000;

export const messageChecks = {
  clientId: textCheck('The client id', { max: 100 }),
  text: optional(textCheck('The message', { min: 0, max: CHAT_LIMITS.textCharacters })),
  mediaUrl: optional(mediaUrlCheck),
};

export function findMessageProblems(message) {
  const problems = findProblems(messageChecks, message);
  if (!problems.text && !message.text?.trim() && isAbsent(message.mediaUrl)) {
    problems.text = problem('required', 'Write a message, or add a photo or video');
  }
  return problems;
}

import { randomUUID } from 'expo-crypto';
import { useChatOutbox } from '../../stores/chatOutbox';
import { discardAttachments } from '../media';

const change = (update) =>
  useChatOutbox.setState(({ messages }) => ({ messages: update(messages) }));

/** `content` is `{ text }` or `{ attachmentId }`. The client id makes a resend harmless. */
export function queueMessage(threadId, content) {
  change((messages) => [...messages, { clientId: randomUUID(), threadId, ...content }]);
}

export function setMessageProblem(clientId, problem) {
  change((messages) =>
    messages.map((message) => (message.clientId === clientId ? { ...message, problem } : message)),
  );
}

export const retryMessage = (clientId) => setMessageProblem(clientId, undefined);

export function dropMessage(clientId) {
  const dropped = useChatOutbox.getState().messages.find((each) => each.clientId === clientId);
  if (!dropped) return;
  change((messages) => messages.filter((message) => message !== dropped));
  discardAttachments([dropped.attachmentId]);
}

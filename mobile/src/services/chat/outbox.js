import { randomUUID } from 'expo-crypto';
import { openThread } from '../../api/chat';
import { queryClient } from '../../api/queryClient';
import { setDraft, useChatOutbox } from '../../stores/chatOutbox';
import { discardAttachments } from '../media';

const change = (update) =>
  useChatOutbox.setState(({ messages }) => ({ messages: update(messages) }));

const changeWhere = (isMeant, changes) =>
  change((messages) => messages.map((each) => (isMeant(each) ? { ...each, ...changes } : each)));

/** `content` has a `text` or an `attachmentId`. The client id makes a resend harmless. */
export function queueMessage(threadId, content) {
  change((messages) => [...messages, { clientId: randomUUID(), threadId, ...content }]);
}

export const setMessageProblem = (clientId, problem) =>
  changeWhere((message) => message.clientId === clientId, { problem });

export const retryMessage = (clientId) => setMessageProblem(clientId, undefined);

export function dropMessage(clientId) {
  const dropped = useChatOutbox.getState().messages.find((each) => each.clientId === clientId);
  if (!dropped) return;
  change((messages) => messages.filter((message) => message !== dropped));
  discardAttachments([dropped.attachmentId]);
}

/** What a thread goes by until the server has named it. */
export const standInIdOf = ({ listingId, tenantId }) => `${listingId} ${tenantId}`;

/** Gets the thread of a listing and tenant, and hands it all that was written to its stand-in. */
export async function startThread(pair) {
  const thread = await openThread(pair);
  const standInId = standInIdOf(pair);
  queryClient.setQueryData(['thread', standInId], thread);
  changeWhere(({ threadId }) => threadId === standInId, {
    threadId: thread.id,
    standIn: undefined,
  });

  const { drafts } = useChatOutbox.getState();
  setDraft(thread.id, [drafts[thread.id], drafts[standInId]].filter(Boolean).join('\n'));
  setDraft(standInId, '');
  return thread;
}

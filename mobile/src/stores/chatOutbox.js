import { showCount } from '../utils/format';
import { createUserStore } from './persistedStore';

/**
 * `messages`: { clientId, threadId, text | attachmentId, problem?, standIn? }, oldest first, until
 * the server confirms them. One with a `problem` waits for the user. `standIn` describes a thread
 * that the server has yet to name. `drafts`: thread id → typed text.
 */
export const useChatOutbox = createUserStore('chatOutbox', () => ({ messages: [], drafts: {} }), {
  describeUnsent({ messages, drafts }) {
    const count = messages.length + Object.values(drafts).filter((text) => text?.trim()).length;
    return count > 0 && showCount(count, 'unsent message');
  },
});

export const waitingMessages = () =>
  useChatOutbox.getState().messages.filter(({ problem }) => !problem);

export function setDraft(threadId, text) {
  useChatOutbox.setState(({ drafts }) => ({
    drafts: { ...drafts, [threadId]: text || undefined },
  }));
}

export { runChatConnections, watchThread } from './connections';
export { dropMessage, queueMessage, retryMessage } from './outbox';

export { isThreadShown, runChatConnections, watchThread } from './connections';
export { dropMessage, queueMessage, retryMessage, standInIdOf, startThread } from './outbox';

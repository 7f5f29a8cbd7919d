import { http } from './client';
import { openSocket } from './socket';

const PAGE_SIZE = 50;

export const fetchThreads = (cursor) => http.get('/threads', { limit: PAGE_SIZE, cursor });
export const fetchThread = (id) => http.get(`/threads/${id}`);
export const openThread = ({ listingId, tenantId }) =>
  http.post('/threads', { listingId, tenantId });

export const fetchMessages = (threadId, cursor) =>
  http.get(`/threads/${threadId}/messages`, { limit: PAGE_SIZE, cursor });

export const openChatSocket = (threadId, options) => openSocket(`/ws?thread=${threadId}`, options);

import { http } from './client';

export const fetchNotifications = (cursor) => http.get('/notifications', { cursor });
export const fetchUnread = () => http.get('/notifications/unread');
export const markNotificationsRead = (id) => http.post('/notifications/read', { id });
export const registerDevice = (device) => http.post('/devices', device);

import { http } from './client';

export const fetchNotifications = (cursor) => http.get('/notifications', { cursor });
export const fetchUnread = () => http.get('/notifications/unread');
export const markNotificationsRead = (ids) => http.post('/notifications/read', { ids });
export const registerDevice = (device) => http.post('/devices', device);

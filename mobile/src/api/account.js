import { http, postSignedOut } from './client';

export const fetchConfig = () => http.get('/config');

export const register = (credentials) => postSignedOut('/auth/register', credentials);
export const logIn = (credentials) => postSignedOut('/auth/login', credentials);
export const logInWithProvider = (proof) => postSignedOut('/auth/social', proof);
export const logOut = (refreshToken) => postSignedOut('/auth/logout', { refreshToken });

export const fetchMe = () => http.get('/me');
export const updateMe = (changes) => http.patch('/me', changes);
export const deleteMe = () => http.delete('/me');

export const startVerification = () => http.post('/verification/start');
export const fetchRatings = (userId, cursor) => http.get(`/users/${userId}/ratings`, { cursor });

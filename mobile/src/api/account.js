import { http, postSignedOut } from './client';

export const fetchConfig = () => http.get('/config');

export const register = (credentials) => postSignedOut('/auth/register', credentials);
export const logIn = (credentials) => postSignedOut('/auth/login', credentials);
export const startSocialSignIn = (flow) => postSignedOut('/auth/social/start', flow);
export const finishSocialSignIn = (proof) => postSignedOut('/auth/social/finish', proof);
export const askForReset = (email) => postSignedOut('/auth/password-reset', { email });
export const logOut = (refreshToken) => postSignedOut('/auth/logout', { refreshToken });

export const fetchMe = () => http.get('/me');
export const updateMe = (changes) => http.patch('/me', changes);
export const deleteMe = () => http.delete('/me');
export const changePassword = (passwords) => http.post('/me/password', passwords);
export const changeEmail = (change) => http.post('/me/email', change);
export const askToConfirmEmail = () => http.post('/me/email/confirmation');

export const startVerification = () => http.post('/verification/start');
export const fetchRatings = (userId, cursor) => http.get(`/users/${userId}/ratings`, { cursor });

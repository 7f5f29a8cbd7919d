export const WINDOW_MS = 60_000;

const SIGN_IN_ROUTES = [
  '/auth/register',
  '/auth/login',
  '/auth/social',
  '/auth/social/start',
  '/auth/password-reset',
  '/auth/password-reset/confirm',
  '/password-reset',
];

/**
 * Requests a minute, for each user, or for each address where nobody is signed in.
 * The first entry whose routes match applies. Reads are not limited.
 */
const RATE_LIMITS = [
  { name: 'sign-ins', limit: 20, routes: SIGN_IN_ROUTES },
  { name: 'uploads', limit: 120, routes: ['/media', '/verification/:token'] },
  { name: 'writes', limit: 300 },
];

export const isRead = ({ method }) => method === 'GET' || method === 'HEAD';

// The route's pattern, unlike the URL, is the same however the caller spells the path.
export const rateLimitOf = (request) =>
  RATE_LIMITS.find(({ routes }) => !routes || routes.includes(request.route.path));

import compression from 'compression';
import express from 'express';
import { Refusal } from './refusals';

// The app has no URL paths of its own, so no API request ever waits for a look at the disk.
const WEB_PATH = /^\/(?:$|_expo\/|assets\/|[\w-]+\.\w+$)/;
const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(response, file) {
  const policy = HAS_CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
  response.setHeader('Cache-Control', policy);
}

/** Middleware that serves Expo's web export from `folder`. */
export function webApp(folder) {
  const files = express
    .Router()
    .use(compression(), express.static(folder, { setHeaders, redirect: false }))
    .get('/', () => {
      throw new Refusal(404, 'not_built', 'The web app is not built yet. Run npm run build');
    });
  return (request, response, next) =>
    WEB_PATH.test(request.path) ? files(request, response, next) : next();
}

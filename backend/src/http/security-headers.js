import helmet from 'helmet';

const MAPBOX = ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'];

export function securityHeaders() {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      // No upgrade-insecure-requests: a phone on the local network comes over plain HTTP.
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'self'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // react-native-web and the map write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:', ...MAPBOX],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...MAPBOX],
      },
    },
    // Social sign-in and the gateway's page answer from a pop-up, which needs its opener.
    crossOriginOpenerPolicy: false,
    // The web app may run on one of CORS_ORIGINS and still show photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    originAgentCluster: false,
    // Mapbox checks a restricted token against the origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

import path from 'node:path';

export const WEB_DIR = path.resolve(
  process.env.WEB_DIR ?? path.join(__dirname, '../../mobile/dist'),
);

export * from '../../backend/test/support/actors';
export { bodyOf } from '../../backend/test/support/client';
export * from './fixtures';
export * from './steps';

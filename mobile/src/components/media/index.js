export * from './MediaViewer';
export * from './Photo';
export * from './PhotoStrip';
export * from './VideoPlayer';

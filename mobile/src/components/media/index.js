export * from './DocumentList';
export * from './MediaViewer';
export * from './Photo';
export * from './PhotoStrip';

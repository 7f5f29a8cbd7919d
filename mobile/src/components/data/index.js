export * from './EmptyState';
export * from './PagedList';
export * from './QueryView';

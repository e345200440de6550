export * from './daily-counts';
export * from './days';
export * from './postgres-usage-store';
export * from './usage-store';

export * from './html';
export * from './theme';
export * from './title-font';

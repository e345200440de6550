export * from './fix';
export * from './geometry';
export * from './next-point';
export * from './progress';
export * from './replay';
export * from './route';
export * from './rules';

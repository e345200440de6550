export * from './fix';
export * from './geometry';
export * from './route';

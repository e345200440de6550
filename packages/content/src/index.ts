export * from './asset-path';
export * from './events';
export * from './geometry';
export * from './language';
export * from './manifest';
export * from './parse-manifest';
export * from './schema-helpers';
export * from './waypoint';

export { createPostgresUsageStore, type UsageStore } from '@trails/usage';
export { createServer, type ServerOptions } from './create-server';

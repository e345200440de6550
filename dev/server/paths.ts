import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/guide');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SAMPLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'sample');

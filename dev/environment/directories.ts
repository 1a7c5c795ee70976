import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache');
export const LOG_DIRECTORY = join(CACHE_DIRECTORY, 'logs');

import { fileURLToPath } from 'node:url';

// This module is one level below server/ both in src/ and in the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));

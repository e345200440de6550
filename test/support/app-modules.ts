import { createRequire } from 'node:module';

// The Expo project is a CommonJS package, whose named exports Playwright cannot import.
const require = createRequire(import.meta.url);

export const { getTranslator } = require('../../apps/guide/src/i18n/translator');
export const { CAPTION_AREA } = require('../../apps/guide/src/ports/postcard-images');

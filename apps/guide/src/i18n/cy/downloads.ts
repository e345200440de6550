import type { downloads as english } from '../en/downloads';
import type { Translations } from '../message-types';

export const downloads: Translations<typeof english> = {};

import type { narration as english } from '../en/narration';
import type { Translations } from '../message-types';

export const narration: Translations<typeof english> = {};

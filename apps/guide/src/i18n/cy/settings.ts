import type { settings as english } from '../en/settings';
import type { Translations } from '../message-types';

export const settings: Translations<typeof english> = {};

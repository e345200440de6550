import type { walk as english } from '../en/walk';
import type { Translations } from '../message-types';

export const walk: Translations<typeof english> = {};

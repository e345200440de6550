import type { postcards as english } from '../en/postcards';
import type { Translations } from '../message-types';

export const postcards: Translations<typeof english> = {};

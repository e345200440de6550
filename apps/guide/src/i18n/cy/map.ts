import type { map as english } from '../en/map';
import type { Translations } from '../message-types';

export const map: Translations<typeof english> = {};

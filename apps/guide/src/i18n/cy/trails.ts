import type { trails as english } from '../en/trails';
import type { Translations } from '../message-types';

export const trails: Translations<typeof english> = {};

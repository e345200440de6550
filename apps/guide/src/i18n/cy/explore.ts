import type { explore as english } from '../en/explore';
import type { Translations } from '../message-types';

export const explore: Translations<typeof english> = {};

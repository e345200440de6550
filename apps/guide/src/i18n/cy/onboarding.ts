import type { onboarding as english } from '../en/onboarding';
import type { Translations } from '../message-types';

export const onboarding: Translations<typeof english> = {};

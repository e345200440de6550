import type { onboarding as english } from '../en/onboarding';
import type { Translations } from '../message-types';

export const onboarding: Translations<typeof english> = {
  'onboarding.welcome': 'Croeso. Cerddwch, a chlywed hanes pob lle wrth ei gyrraedd.',
  'onboarding.title': 'Clywed pob lle wrth gyrraedd',
  'onboarding.location':
    'Mae’r canllaw yn defnyddio eich lleoliad i ddechrau pob stori a’ch dangos ar y map. Mae eich lleoliad yn aros ar y ddyfais hon.',
  'onboarding.withoutLocation': 'Hebddo, gallwch ddal i ddarllen, gwrando a dewis lleoedd â llaw.',
  'onboarding.battery': 'Gall GPS wagio’r batri',
  'onboarding.background':
    'Yn y cefndir, mae’r canllaw yn gweithio pan fydd eich ffôn yn eich poced, ac yn defnyddio mwy o’r batri. Dim ond yn ystod taith y mae’n rhedeg.',
  'onboarding.screenOn':
    'Ni all porwr eich olrhain yn y cefndir, felly bydd y sgrin yn aros ynghyn yn ystod taith.',
  'onboarding.allowForeground': 'Caniatáu wrth ddefnyddio',
  'onboarding.allowBackground': 'Caniatáu yn y cefndir hefyd',
  'onboarding.notNow': 'Nid nawr',
};

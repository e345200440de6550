import type { settings as english } from '../en/settings';
import type { Translations } from '../message-types';

export const settings: Translations<typeof english> = {
  'settings.language': 'Iaith',
  'settings.accessibility': 'Hygyrchedd',
  'settings.textSize': 'Maint y testun',
  'settings.highContrast': 'Cyferbyniad uchel',
  'settings.reduceMotion': 'Llai o symud',
  'settings.walking': 'Cerdded',
  'settings.autoPlay': 'Chwarae’r sain wrth gyrraedd',
  'settings.sensitivity': 'Sensitifrwydd sbarduno',
  'settings.sensitivity.standard': 'Safonol',
  'settings.sensitivity.wide': 'Eang',
  'settings.sensitivity.description':
    'Mae Eang yn agor pob lle o bellter mwy. Rhowch gynnig arno ymysg adeiladau uchel neu goed.',
  'settings.storage': 'Storfa',
  'settings.privacy': 'Preifatrwydd',
  'settings.analytics': 'Rhannu ystadegau defnydd',
  'settings.analytics.description':
    'Cyfrif dyddiol o’r llwybrau a’r lleoedd y mae pobl yn eu defnyddio, heb enw, lleoliad nac amser o’r dydd.',
  'settings.erase': 'Dileu teithiau a chynnydd',
  'settings.erase.title': 'Dileu teithiau a chynnydd?',
  'settings.erase.body':
    'Bydd hyn yn dileu eich teithiau, y lleoedd rydych wedi ymweld â nhw a ble roeddech chi’n gwrando. Bydd lawrlwythiadau a chardiau post yn aros. Nid oes modd dadwneud hyn.',
  'settings.erase.confirm': 'Dileu',
  'settings.erase.done': 'Mae’r teithiau a’r cynnydd wedi’u dileu',
  'about.title': 'Ynglŷn â’r canllaw hwn',
  'about.collected': 'Beth sy’n cael ei gasglu',
  'about.collected.events':
    'Pan fydd ystadegau defnydd ymlaen, mae’r ap yn dweud wrth y cyhoeddwr pan gaiff ei agor, pan fyddwch yn agor llwybr, yn dechrau taith, yn ymweld â lle neu’n cadw cerdyn post, a phan fydd lawrlwytho’n methu. Mae pob adroddiad yn cynnwys y diwrnod, yr iaith a rhif ar hap ar gyfer y copi hwn o’r ap. Cyfansymiau dyddiol y mae’r cyhoeddwr yn eu cadw.',
  'about.collected.never':
    'Ni chaiff eich lleoliad, eich trywydd na’ch lluniau byth eu hanfon. Nid oes cyfrif. Mae diffodd yr ystadegau yn y Gosodiadau yn dileu adroddiadau sydd heb eu hanfon ac yn newid y rhif ar hap.',
  'about.collected.maps':
    'Daw’r mapiau Lloeren a Stryd gan ddarparwr allanol, sy’n gweld yr ardal rydych yn edrych arni. Nid yw hynny’n wir am y map All-lein.',
  'about.accessibilityStatement': 'Datganiad hygyrchedd',
  'about.credits': 'Diolchiadau',
  'about.credits.app':
    'Ffurfdeipiau: Besley a Public Sans (SIL Open Font License). Eiconau: Lucide (trwydded ISC).',
  'about.version': 'Fersiwn {version}',
  'about.published': 'Cyhoeddwyd y llwybrau ar {date}',
};

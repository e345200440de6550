import type { common as english } from '../en/common';
import type { Translations } from '../message-types';

export const common: Translations<typeof english> = {
  'app.name': 'Llwybrau Treftadaeth',
  'common.back': 'Yn ôl',
  'common.cancel': 'Canslo',
  'common.close': 'Cau',
  'common.delete': 'Dileu',
  'common.loading': 'Wrthi’n llwytho',
  'common.retry': 'Rhoi cynnig arall arni',
  'common.openSettings': 'Agor gosodiadau’r system',
  'common.welshOnly': 'Yn Gymraeg yn unig',
  'common.englishOnly': 'Yn Saesneg yn unig',
  'common.saveFailed': 'Methwyd â chadw eich newidiadau diweddaraf. Rhyddhewch le ar y ddyfais hon.',
  'error.title': 'Aeth rhywbeth o’i le',
  'error.body': 'Methwyd â dangos y sgrin hon. Mae eich teithiau a’ch lawrlwythiadau yn ddiogel.',
  'error.startFailed': 'Ni ddechreuodd rhan o’r ap. Caewch yr ap a’i agor eto.',
  'notFound.title': 'Nid yw hyn yn y canllaw',
  'notFound.body': 'Efallai ei fod wedi’i symud neu ei dynnu’n ôl.',
  'notFound.action': 'Gweld pob llwybr',
  'tabs.label': 'Prif adrannau',
  'tabs.trails': 'Llwybrau',
  'tabs.explore': 'Archwilio',
  'tabs.postcards': 'Cardiau post',
  'tabs.settings': 'Gosodiadau',
  'unit.minutes': '{minutes} munud',
  'unit.hours': '{hours} awr',
};

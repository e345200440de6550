import type { downloads as english } from '../en/downloads';
import type { Translations } from '../message-types';

export const downloads: Translations<typeof english> = {
  'downloads.status.none': 'Heb ei lawrlwytho',
  'downloads.status.queued': 'Yn aros i lawrlwytho',
  'downloads.status.downloading': 'Wrthi’n lawrlwytho {percent}%',
  'downloads.status.ready': 'Yn barod all-lein',
  'downloads.status.failed': 'Methwyd â lawrlwytho',
  'downloads.status.stale': 'Diweddariad ar gael',
  'downloads.status.updateFailed': 'Methwyd â diweddaru',
  'downloads.status.incomplete': 'Lawrlwythiad anghyflawn',
  'downloads.status.withdrawn': 'Wedi’i dynnu’n ôl',

  'downloads.download': 'Lawrlwytho’r llwybr',
  'downloads.update': 'Diweddaru',
  'downloads.updateAll': 'Diweddaru pob un',
  'downloads.cancel': 'Canslo’r lawrlwytho',
  'downloads.progress': 'Cynnydd y lawrlwytho',
  'downloads.progressBytes': '{done} o {total}',

  'downloads.hint.none': 'Cadwch y sain, y lluniau a’r map ar y ddyfais hon, i’w defnyddio heb signal.',
  'downloads.hint.noneAudioOnly': 'Cadwch y sain a’r lluniau ar y ddyfais hon, i’w defnyddio heb signal.',
  'downloads.hint.offline': 'Rydych all-lein. Bydd y lawrlwytho’n dechrau pan fydd gennych gysylltiad.',
  'downloads.hint.ready': 'Mae’r ddwy iaith ar y ddyfais hon ({size}).',
  'downloads.hint.stale': 'Bydd eich copi’n dal i weithio nes i chi ei ddiweddaru.',
  'downloads.hint.withdrawn':
    'Mae’r llwybr hwn wedi’i dynnu o’r canllaw. Efallai nad yw eich copi’n gyfredol.',

  'downloads.offer.title': 'Gallech golli’r signal ar y ffordd',
  'downloads.offer.canStart': 'Gallwch gychwyn nawr. Y lleoedd cyntaf sy’n cael eu lawrlwytho gyntaf.',

  'downloads.error.noSpace': 'Nid oes digon o le. Mae angen {size} yn rhydd ar y ddyfais hon i lawrlwytho.',
  'downloads.error.connection':
    'Roedd y cysylltiad yn torri o hyd. Rhowch gynnig arall arni lle mae’r signal yn well.',
  'downloads.error.server':
    'Nid yw rhai o ffeiliau’r llwybr hwn ar gael ar hyn o bryd. Rhowch gynnig arall arni yn nes ymlaen.',
  'downloads.error.corruptFile':
    'Ni chyrhaeddodd rhai ffeiliau’n gywir. Os yw’r Wi-Fi hwn yn gofyn i chi fewngofnodi, gwnewch hynny a rhowch gynnig arall arni.',
  'downloads.error.missingFiles': 'Mae rhai o ffeiliau’r llwybr hwn wedi’u tynnu oddi ar y ddyfais hon.',

  'downloads.updates.title': {
    two: 'Mae diweddariad i {count} lwybr a lawrlwythwyd',
    other: 'Mae diweddariad i {count} llwybr a lawrlwythwyd',
  },
  'downloads.updates.message': 'Dim ond yr hyn sydd wedi newid fydd yn cael ei lawrlwytho.',
  'downloads.updates.noNewFiles': 'Nid oes sain na llun newydd i’w lawrlwytho.',

  'downloads.delete': 'Dileu’r lawrlwythiad',
  'downloads.delete.title': 'Dileu’r lawrlwythiad hwn?',
  'downloads.delete.message':
    'Bydd angen signal arnoch i glywed y llwybr hwn. Cedwir y lleoedd rydych wedi ymweld â nhw.',
  'downloads.deleteAll': 'Dileu pob lawrlwythiad',
  'downloads.deleteAll.title': 'Dileu pob lawrlwythiad?',
  'downloads.deleteAll.message':
    'Bydd angen signal arnoch i glywed y llwybrau. Cedwir eich cardiau post a’r lleoedd rydych wedi ymweld â nhw.',

  'downloads.storage.used': 'Storfa a ddefnyddir: {size}',
  'downloads.storage.empty': 'Agorwch lwybr i’w lawrlwytho a’i ddefnyddio heb signal.',
  'downloads.storage.retained': 'Caiff ffeiliau eich taith anorffenedig eu dileu pan ddaw i ben.',
};

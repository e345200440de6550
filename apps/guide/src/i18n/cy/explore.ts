import type { explore as english } from '../en/explore';
import type { Translations } from '../message-types';

export const explore: Translations<typeof english> = {
  'explore.search': 'Chwilio am leoedd',
  'explore.searchPlaceholder': 'Chwilio',
  'explore.clearSearch': 'Clirio’r chwiliad',
  'explore.resultCount': { two: 'Wedi canfod {count} le', other: 'Wedi canfod {count} lle' },
  'explore.noResults': 'Heb ganfod unrhyw le',
  'explore.noResultsHint': 'Rhowch gynnig ar lai o eiriau neu eiriau byrrach, yn Gymraeg neu yn Saesneg.',
  'explore.nearby': 'Gerllaw',
  'explore.locating': 'Wrthi’n dod o hyd i’ch lleoliad',
  'explore.nothingNearby': 'Nid oes lleoedd o fewn {distance}. Dyma’r agosaf:',
  'explore.showList': 'Dangos y rhestr yn unig',
  'explore.showMap': 'Dangos y map',
};

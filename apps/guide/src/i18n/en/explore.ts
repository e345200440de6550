export const explore = {
  'explore.search': 'Search places',
  'explore.searchPlaceholder': 'Search',
  'explore.clearSearch': 'Clear the search',
  'explore.resultCount': { one: '{count} place found', other: '{count} places found' },
  'explore.noResults': 'No places found',
  'explore.noResultsHint': 'Try fewer or shorter words, in Welsh or English.',
  'explore.nearby': 'Nearby',
  'explore.locating': 'Finding your location',
  'explore.nothingNearby': 'There are no places within {distance}. This is the nearest:',
  'explore.showList': 'Show only the list',
  'explore.showMap': 'Show the map',
} as const;

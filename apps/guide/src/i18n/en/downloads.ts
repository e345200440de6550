export const downloads = {
  'downloads.status.none': 'Not downloaded',
  'downloads.status.queued': 'Waiting to download',
  'downloads.status.downloading': 'Downloading {percent}%',
  'downloads.status.ready': 'Ready offline',
  'downloads.status.failed': 'Download failed',
  'downloads.status.stale': 'Update available',
  'downloads.status.updateFailed': 'Update failed',
  'downloads.status.incomplete': 'Download incomplete',
  'downloads.status.withdrawn': 'No longer published',

  'downloads.download': 'Download for offline',
  'downloads.update': 'Update',
  'downloads.updateAll': 'Update all',
  'downloads.cancel': 'Cancel download',
  'downloads.progress': 'Download progress',
  'downloads.progressBytes': '{done} of {total}',

  'downloads.hint.none': 'Keep the audio, pictures and map on this device, to use with no signal.',
  'downloads.hint.noneAudioOnly': 'Keep the audio and pictures on this device, to use with no signal.',
  'downloads.hint.offline': 'You are offline. The download will start when you are connected.',
  'downloads.hint.ready': 'Both languages are on this device ({size}).',
  'downloads.hint.stale': 'Your downloaded copy keeps working until you update.',
  'downloads.hint.withdrawn': 'This trail has been withdrawn from the guide. Your copy may be out of date.',

  'downloads.offer.title': 'The signal may drop along the way',
  'downloads.offer.canStart': 'You can set off now. The first places download first.',

  'downloads.error.noSpace': 'There is not enough space. This download needs {size} free on this device.',
  'downloads.error.connection': 'The connection kept dropping. Try again where the signal is better.',
  'downloads.error.server': 'Some of this trail’s files are not available just now. Try again later.',
  'downloads.error.corruptFile':
    'Some files did not arrive correctly. If this Wi-Fi asks you to sign in, do that and try again.',
  'downloads.error.missingFiles': 'Some of this trail’s files have been removed from this device.',

  'downloads.updates.title': {
    one: '{count} downloaded trail has an update',
    other: '{count} downloaded trails have updates',
  },
  'downloads.updates.message': 'Only what has changed will be downloaded.',
  'downloads.updates.noNewFiles': 'There is no new audio or picture to download.',

  'downloads.delete': 'Delete download',
  'downloads.delete.title': 'Delete this download?',
  'downloads.delete.message':
    'You will need a signal to hear this trail. The places you have visited are kept.',
  'downloads.deleteAll': 'Delete all downloads',
  'downloads.deleteAll.title': 'Delete all downloads?',
  'downloads.deleteAll.message':
    'You will need a signal to hear the trails. Your postcards and the places you have visited are kept.',

  'downloads.storage.used': 'Storage used: {size}',
  'downloads.storage.empty': 'Open a trail to download it and use it with no signal.',
  'downloads.storage.retained': 'The files for your unfinished walk will be deleted when it ends.',
} as const;

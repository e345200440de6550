/** The reasons that iOS shows in its permission dialogs, in the system's language. */
export const IOS_PERMISSION_TEXTS = {
  cy: {
    NSLocationWhenInUseUsageDescription:
      'Mae’r canllaw yn defnyddio eich lleoliad i ddechrau pob stori a’ch dangos ar y map.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Yn ystod taith, mae’r canllaw yn defnyddio eich lleoliad i ddechrau pob stori â’ch ffôn yn eich poced. Mae hyn yn defnyddio mwy o’r batri.',
    NSCameraUsageDescription: 'Mae’r canllaw yn defnyddio’r camera i dynnu llun ar gyfer eich cerdyn post.',
    NSPhotoLibraryUsageDescription: 'Dewiswch un o’ch lluniau i’w roi ar eich cerdyn post.',
    NSPhotoLibraryAddUsageDescription: 'Cadwch eich cerdyn post gyda’ch lluniau.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'The guide uses your location to start each story and to show you on the map.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'During a walk, the guide uses your location to start each story with your phone in your pocket. This uses more battery.',
    NSCameraUsageDescription: 'The guide uses the camera to take a photo for your postcard.',
    NSPhotoLibraryUsageDescription: 'Choose one of your photos to put on your postcard.',
    NSPhotoLibraryAddUsageDescription: 'Save your postcard with your photos.',
  },
};

/** Permissions that Expo's template or a library declares, and that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The Maven dependencies of expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

export const onboarding = {
  'onboarding.welcome': 'Welcome. Walk, and hear each place as you reach it.',
  'onboarding.title': 'Hear each place as you arrive',
  'onboarding.location':
    'The guide uses your location to start each story and to show you on the map. Your location stays on this device.',
  'onboarding.withoutLocation': 'Without it you can still read, listen and tap places by hand.',
  'onboarding.battery': 'GPS can drain the battery',
  'onboarding.background':
    'In the background, the guide works with your phone in your pocket, and uses more battery. It only runs during a walk.',
  'onboarding.screenOn':
    'A browser cannot track you in the background, so the screen stays on during a walk.',
  'onboarding.allowForeground': 'Allow while using',
  'onboarding.allowBackground': 'Also allow in background',
  'onboarding.notNow': 'Not now',
} as const;

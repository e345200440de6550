export const settings = {
  'settings.language': 'Language',
  'settings.accessibility': 'Accessibility',
  'settings.textSize': 'Text size',
  'settings.highContrast': 'High contrast',
  'settings.reduceMotion': 'Reduce motion',
  'settings.walking': 'Walking',
  'settings.autoPlay': 'Play audio on arrival',
  'settings.sensitivity': 'Trigger sensitivity',
  'settings.sensitivity.standard': 'Standard',
  'settings.sensitivity.wide': 'Wide',
  'settings.sensitivity.description':
    'Wide opens each place from further away. Try it among tall buildings or trees.',
  'settings.storage': 'Storage',
  'settings.privacy': 'Privacy',
  'settings.analytics': 'Share usage analytics',
  'settings.analytics.description':
    'Daily counts of the trails and places that people use, with no name, location or time of day.',
  'settings.erase': 'Erase walks and progress',
  'settings.erase.title': 'Erase walks and progress?',
  'settings.erase.body':
    'This erases your recorded walks, the places you have visited and where you were listening. Downloads and postcards stay. It cannot be undone.',
  'settings.erase.confirm': 'Erase',
  'settings.erase.done': 'Walks and progress erased',
  'about.title': 'About this guide',
  'about.collected': 'What is collected',
  'about.collected.events':
    'While usage analytics are on, the app tells the publisher when it is opened, a trail is opened, a walk starts, a place is visited, a postcard is saved or a download fails. Each report holds the day, the language and a random number for this installation. The publisher keeps daily totals.',
  'about.collected.never':
    'Your location, your track and your photos are never sent. There is no account. Turning analytics off in Settings discards unsent reports and changes the random number.',
  'about.collected.maps':
    'Satellite and Street maps come from an outside provider, which sees the area that you view. The Offline map does not.',
  'about.accessibilityStatement': 'Accessibility statement',
  'about.credits': 'Credits',
  'about.credits.app':
    'Typefaces: Besley and Public Sans (SIL Open Font License). Icons: Lucide (ISC licence).',
  'about.version': 'Version {version}',
  'about.published': 'Trails published {date}',
} as const;

import type { Language } from '@trails/content';

export const MESSAGES = {
  language: { cy: 'Iaith', en: 'Language' },
  listen: { cy: 'Gwrando yn Gymraeg', en: 'Listen in English' },
  otherLanguageOnly: { cy: 'Ar gael yn Saesneg yn unig', en: 'Available in Welsh only' },
  transcript: { cy: 'Trawsgrifiad', en: 'Transcript' },
  readTranscript: { cy: 'Darllen yn Gymraeg', en: 'Read in English' },
  openInApp: { cy: 'Agor yn yr ap', en: 'Open in the app' },
  picture: { cy: 'Llun', en: 'Picture' },
  nextPoint: { cy: 'Y pwynt nesaf', en: 'Next point' },
  allTrails: { cy: 'Gweld pob llwybr', en: 'See all trails' },
  removedTitle: { cy: 'Nid yw’r lle hwn yn y canllaw mwyach', en: 'This place is no longer in the guide' },
  removedAdvice: {
    cy: 'Mae mwy i’w weld a’i glywed ar y llwybrau hyn.',
    en: 'There is more to see and hear on these trails.',
  },
  unpublishedTitle: {
    cy: 'Nid yw’r canllaw ar gael ar hyn o bryd',
    en: 'The guide is not available just now',
  },
  unpublishedAdvice: { cy: 'Rhowch gynnig arall arni yn nes ymlaen.', en: 'Please try again later.' },
} satisfies Record<string, Record<Language, string>>;

import { selectTranslation, type Language, type Localized, type Waypoint } from '@trails/content';
import { getTranslator } from '../../i18n/translator';

/** Returns the point's title, or "Place N" if the manifest gives none. */
export function getPointTitle({ title, order }: Waypoint): Localized {
  if (selectTranslation(title, 'cy')) return title;
  const formatTitle = (language: Language) =>
    getTranslator(language).formatMessage('trails.untitledPoint', { order });
  return { cy: formatTitle('cy'), en: formatTitle('en') };
}

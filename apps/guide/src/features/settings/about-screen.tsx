import { selectText, selectTranslation, type Guide, type Language, type Trail } from '@trails/content';
import Constants from 'expo-constants';
import { useStore } from 'zustand';
import { formatDate } from '../../i18n/format-date';
import { useTranslator } from '../../i18n/language-context';
import { LocalizedText } from '../../ui/localized-text';
import { Markdown } from '../../ui/markdown';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useGuide, useTrails } from '../downloads/use-trails';
import { useServices } from '../services';

/** Returns each distinct picture and map credit. */
function listCredits(guide: Guide | null, trails: Trail[], language: Language): string[] {
  const credits = [
    ...[guide, ...trails].flatMap((owner) =>
      Object.values(owner?.imageInfo ?? {}).map((info) => info.credit),
    ),
    ...trails.map((trail) => trail.offlineMapCredit),
    guide?.overviewMap?.credit,
    guide?.tiles.street?.credit,
    guide?.tiles.satellite?.credit,
  ];
  return [...new Set(credits.map((credit) => selectText(credit, language)))].filter(
    (credit) => credit !== '',
  );
}

export function AboutScreen() {
  const { formatMessage, language } = useTranslator();
  const guide = useGuide();
  const trails = useTrails();
  const publishedAt = useStore(useServices().catalog.state, ({ manifest }) => manifest?.publishedAt ?? null);
  return (
    <Screen title={formatMessage('about.title')} hasBackButton isTextOnly>
      {guide && <LocalizedText value={guide.name} variant="title" headingLevel={2} />}
      {guide && <Markdown value={guide.about} />}
      <Section title={formatMessage('about.collected')}>
        <Text>{formatMessage('about.collected.events')}</Text>
        <Text>{formatMessage('about.collected.never')}</Text>
        <Text>{formatMessage('about.collected.maps')}</Text>
      </Section>
      {guide && selectTranslation(guide.accessibilityStatement, language) && (
        <Section title={formatMessage('about.accessibilityStatement')}>
          <Markdown value={guide.accessibilityStatement} />
        </Section>
      )}
      <Section title={formatMessage('about.credits')}>
        {[...listCredits(guide, trails, language), formatMessage('about.credits.app')].map((credit) => (
          <Text key={credit} variant="caption">
            {credit}
          </Text>
        ))}
      </Section>
      <Text variant="caption" color="textMuted">
        {formatMessage('about.version', { version: Constants.expoConfig?.version ?? '' })}
        {publishedAt !== null &&
          ` · ${formatMessage('about.published', { date: formatDate(publishedAt, language) })}`}
      </Text>
    </Screen>
  );
}

import { selectText } from '@trails/content';
import { useTranslator } from '../../i18n/language-context';
import { LocalizedText } from '../../ui/localized-text';
import { Screen } from '../../ui/screen';
import { UpdateBanner } from '../downloads/update-banner';
import { useGuide, useTrails } from '../downloads/use-trails';
import { ResumeWalkBanner } from '../walk/resume-walk-banner';
import { CatalogPlaceholder } from './catalog-placeholder';
import { TrailCard } from './trail-card';

export function TrailsScreen() {
  const { formatMessage, language } = useTranslator();
  const guide = useGuide();
  const trails = useTrails();
  return (
    <Screen title={selectText(guide?.name, language) || formatMessage('tabs.trails')}>
      {guide && <LocalizedText value={guide.tagline} color="textMuted" />}
      <ResumeWalkBanner />
      <UpdateBanner />
      {trails.map((trail) => (
        <TrailCard key={trail.id} trail={trail} />
      ))}
      {trails.length === 0 && <CatalogPlaceholder />}
    </Screen>
  );
}

import { selectText } from '@trails/content';
import Route from '@lucide/icons/icons/route';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { ResumeWalkButton } from './resume-walk-button';
import { useJourney, useJourneyTrail } from './use-walk';

export function ResumeWalkBanner() {
  const { formatMessage, language } = useTranslator();
  const journey = useJourney();
  const trail = useJourneyTrail();
  if (!journey || !trail) return null;

  const counts = { visited: journey.visitedPointIds.length, total: trail.points.length };
  return (
    <Banner
      icon={Route}
      title={selectText(trail.title, language)}
      message={formatMessage('walk.unfinished', counts)}
    >
      <ResumeWalkButton />
    </Banner>
  );
}

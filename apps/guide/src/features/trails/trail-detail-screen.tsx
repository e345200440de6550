import { selectText, selectTranslation, type Trail, type Waypoint } from '@trails/content';
import { router } from 'expo-router';
import BookOpenText from '@lucide/icons/icons/book-open-text';
import Headphones from '@lucide/icons/icons/headphones';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Markdown } from '../../ui/markdown';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DownloadPanel } from '../downloads/download-panel';
import { formatPointDuration } from '../narration/clock-time';
import { useServices } from '../services';
import { useVisitedCount } from '../visits/use-visited-point-ids';
import { DirectionsToStartButton } from '../walk/directions-to-start-button';
import { StartWalkButton } from '../walk/start-walk-button';
import { Gallery } from './gallery';
import { PointRow } from './point-row';
import { TrailFacts } from './trail-facts';

/** Returns the cover and the gallery. Without a gallery, each point's first picture follows the cover. */
function getGalleryPaths({ coverImage, gallery, points }: Trail): string[] {
  const paths = gallery.length > 0 ? gallery : points.flatMap((point) => point.images.slice(0, 1));
  return [...new Set(coverImage === null ? paths : [coverImage, ...paths])];
}

function TrailPointRow({ trail, point }: { trail: Trail; point: Waypoint }) {
  const { narration } = useServices();
  const { language } = useTranslator();

  function openPoint(): void {
    if (trail.kind === 'walk') return narration.openSheet({ trail, point });
    narration.jumpToItem({ trail, point });
    router.push(`/trail/${trail.slug}/listen`);
  }

  return (
    <PointRow
      trail={trail}
      point={point}
      isVisited={useVisitedCount([point]) > 0}
      detail={formatPointDuration(point, language)}
      onPress={openPoint}
    />
  );
}

export function TrailDetailScreen({ trail }: { trail: Trail }) {
  const { analytics } = useServices();
  const { formatMessage, language } = useTranslator();
  const isWalk = trail.kind === 'walk';

  useEffect(() => analytics.capture('trail_opened', { trailId: trail.id }), [analytics, trail.id]);

  const footer = isWalk ? (
    <StartWalkButton trail={trail} />
  ) : (
    <Button
      icon={Headphones}
      label={formatMessage('trails.listen')}
      onPress={() => router.push(`/trail/${trail.slug}/listen`)}
    />
  );

  return (
    <Screen title={selectText(trail.title, language)} titlePosition="none" hasBackButton footer={footer}>
      <TrailFacts trail={trail} isScreenTitle />
      <Gallery owner={trail} paths={getGalleryPaths(trail)} />
      <Markdown value={trail.summary} />
      <DownloadPanel trail={trail} />
      {isWalk && <DirectionsToStartButton trail={trail} />}
      {selectTranslation(trail.accessNotes, language) && (
        <Section title={formatMessage('trails.accessNotes')}>
          <Markdown value={trail.accessNotes} />
        </Section>
      )}
      <Section title={formatMessage('trails.points')}>
        <View>
          {trail.points.map((point) => (
            <TrailPointRow key={point.id} trail={trail} point={point} />
          ))}
        </View>
        <Button
          variant="secondary"
          icon={BookOpenText}
          label={formatMessage('trails.readTranscript')}
          onPress={() => router.push(`/trail/${trail.slug}/transcript`)}
        />
      </Section>
    </Screen>
  );
}

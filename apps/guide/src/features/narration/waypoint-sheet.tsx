import { selectText, selectTranslation } from '@trails/content';
import { router, usePathname } from 'expo-router';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import Route from '@lucide/icons/icons/route';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { LocalizedText } from '../../ui/localized-text';
import { Markdown } from '../../ui/markdown';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../services';
import { ToastView } from '../toasts/toast-view';
import { Gallery } from '../trails/gallery';
import { getPointTitle } from '../trails/point-title';
import { useVisitedPointIds } from '../visits/use-visited-point-ids';
import { hasAudio, type NarrationItem } from './narration-item';
import { NarrationOptions } from './narration-options';
import { PointHeading } from './point-heading';
import { TransportControls } from './transport-controls';
import { useItemLanguage, useItemStatus } from './use-narration';

/** During a walk of the point's trail, "visited" refers to that walk. */
function VisitControl({ item: { trail, point } }: { item: NarrationItem }) {
  const { walk } = useServices();
  const { formatMessage } = useTranslator();
  const wasEverVisited = useVisitedPointIds().has(point.id);
  const isVisited = useStore(walk.state, ({ journey }) =>
    journey?.trailId === trail.id ? journey.visitedPointIds.includes(point.id) : wasEverVisited,
  );
  return isVisited ? (
    <Badge icon={Check} color="visited" label={formatMessage('trails.visited')} />
  ) : (
    <Button
      variant="secondary"
      icon={Check}
      label={formatMessage('narration.markVisited')}
      onPress={() => walk.markVisited(point)}
      style={styles.action}
    />
  );
}

function Transcript({ item }: { item: NarrationItem }) {
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  const language = useItemLanguage(item);
  const [isHidden, setIsHidden] = useState(false);
  const isRequired = useItemStatus(item) === 'failed' || !hasAudio(item.point);
  const isExpanded = isRequired || !isHidden;
  if (!selectTranslation(item.point.transcript, language)) return null;
  return (
    <View style={[styles.transcript, { borderColor: colors.divider }]}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsHidden(isExpanded)} style={styles.toggle}>
        <Text variant="label" color="action" style={styles.toggleLabel}>
          {formatMessage('narration.transcript')}
        </Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="action" />
      </Touchable>
      {isExpanded && <Markdown value={item.point.transcript} language={language} />}
    </View>
  );
}

export function WaypointSheet({ item }: { item: NarrationItem }) {
  const { narration } = useServices();
  const { colors } = useTheme();
  const { formatMessage, language } = useTranslator();
  const pathname = usePathname();
  const { trail, point } = item;
  const isTrailOnScreen = pathname === '/walk' || pathname === `/trail/${trail.slug}`;

  function openTrail(): void {
    narration.closeSheet();
    router.push(`/trail/${trail.slug}`);
  }

  return (
    <Sheet
      // A new dialog announces each arrival. Auto-advance must neither announce nor move focus.
      key={trail.kind === 'walk' ? point.id : trail.id}
      label={selectText(getPointTitle(point), language)}
      onClose={narration.closeSheet}
      footer={
        <>
          <ToastView />
          <TransportControls item={item} />
        </>
      }
    >
      <PointHeading item={item} />
      <Gallery key={point.id} owner={trail} paths={point.images} />
      <NarrationOptions item={item} />
      <View style={styles.actions}>
        <VisitControl item={item} />
        {!isTrailOnScreen && (
          <Button
            variant="secondary"
            icon={Route}
            label={formatMessage('narration.goToTrail')}
            onPress={openTrail}
            style={styles.action}
          />
        )}
      </View>
      <Transcript item={item} />
      {selectTranslation(point.directions, language) && (
        <View style={[styles.directions, { backgroundColor: colors.background }]}>
          <Text variant="label" headingLevel={3}>
            {formatMessage('narration.directions')}
          </Text>
          <LocalizedText value={point.directions} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  action: { flexGrow: 1 },
  transcript: { borderTopWidth: 1, paddingTop: SPACING.xs },
  toggle: { flexDirection: 'row', alignItems: 'center' },
  toggleLabel: { flex: 1 },
  directions: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.control },
});

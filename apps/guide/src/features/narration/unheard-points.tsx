import Headphones from '@lucide/icons/icons/headphones';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTrails } from '../downloads/use-trails';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';
import { PointRow } from '../trails/point-row';
import { findItem, isSameItem, type NarrationItem } from './narration-item';

/** Returns the points that were reached but not heard, without those that are loaded or queued. */
function useUnheardItems(): NarrationItem[] {
  const { narration } = useServices();
  const trails = useTrails();
  const pointIds = useStore(narration.history.state, (history) => history.unheardPointIds);
  const queue = useStore(narration.state, (state) => state.queue);
  const loadedItem = useStore(narration.playback, (playback) => playback.item);
  return pointIds
    .flatMap((pointId) => findItem(trails, pointId) ?? [])
    .filter((item) => ![loadedItem, ...queue].some((other) => isSameItem(item, other)));
}

/** A bar that counts the points not heard yet, and opens their list. */
export function UnheardPoints() {
  const { narration } = useServices();
  const { colors } = useTheme();
  const { formatMessage } = useTranslator();
  const autoPlay = useSetting('autoPlay');
  const items = useUnheardItems();
  const [isListOpen, setIsListOpen] = useState(false);
  if (items.length === 0) return null;

  function openItem(item: NarrationItem): void {
    setIsListOpen(false);
    narration.history.removeUnheard(item.point.id);
    narration.openSheet(item);
    if (autoPlay) narration.playItem(item);
  }

  function clearList(): void {
    setIsListOpen(false);
    void narration.history.clearUnheard();
  }

  const title = formatMessage('narration.notHeard');
  return (
    <>
      <Touchable
        onPress={() => setIsListOpen(true)}
        style={[styles.bar, { backgroundColor: colors.actionSurface }]}
      >
        <Badge icon={Headphones} color="action" label={`${title}: ${items.length}`} />
      </Touchable>
      {isListOpen && (
        <Sheet label={title} onClose={() => setIsListOpen(false)}>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <View>
            {items.map((item) => (
              <PointRow key={item.point.id} {...item} isVisited onPress={() => openItem(item)} />
            ))}
          </View>
          <Button variant="secondary" label={formatMessage('narration.clearList')} onPress={clearList} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});

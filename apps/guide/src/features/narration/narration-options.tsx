import { selectTranslation } from '@trails/content';
import Hourglass from '@lucide/icons/icons/hourglass';
import Info from '@lucide/icons/icons/info';
import VolumeOff from '@lucide/icons/icons/volume-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslator } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { ChoiceGroup } from '../../ui/choice-group';
import { SPACING } from '../../ui/theme';
import { useIsOnline } from '../catalog/use-is-online';
import { useServices } from '../services';
import { PLAYBACK_RATES } from './listening-history';
import { isSameItem, type NarrationItem } from './narration-item';
import { useItemLanguage, useItemStatus } from './use-narration';

const LANGUAGE_CHIPS = [
  { value: 'cy', label: 'CY', accessibleName: 'CY, Cymraeg', language: 'cy' },
  { value: 'en', label: 'EN', accessibleName: 'EN, English', language: 'en' },
] as const;

const RATE_CHIPS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

function AudioNotice({ item }: { item: NarrationItem }) {
  const { narration } = useServices();
  const { formatMessage } = useTranslator();
  const isOnline = useIsOnline();
  const status = useItemStatus(item);
  const isQueued = useStore(narration.state, ({ queue }) => queue.some((queued) => isSameItem(queued, item)));
  const audio = selectTranslation(item.point.audio, useItemLanguage(item));

  if (!audio) return <Banner icon={VolumeOff} message={formatMessage('narration.noAudio')} />;
  if (status === 'failed') {
    const message = formatMessage(isOnline ? 'narration.failed' : 'narration.failedOffline');
    return <Banner tone="warning" icon={VolumeOff} message={message} />;
  }
  if (status === 'blocked')
    return <Banner tone="warning" icon={VolumeOff} message={formatMessage('narration.blocked')} />;
  if (isQueued) return <Banner icon={Hourglass} message={formatMessage('narration.queued')} />;
  if (!audio.isFallback) return null;
  const key = audio.language === 'cy' ? 'narration.welshAudioOnly' : 'narration.englishAudioOnly';
  return <Banner icon={Info} message={formatMessage(key)} />;
}

/** The language and speed chips, and a notice if the audio is not what the listener would expect. */
export function NarrationOptions({ item }: { item: NarrationItem }) {
  const { narration } = useServices();
  const { formatMessage } = useTranslator();
  const rate = useStore(narration.history.state, (history) => history.rate);
  const language = useItemLanguage(item);
  return (
    <>
      <AudioNotice item={item} />
      <View style={styles.row}>
        <ChoiceGroup
          label={formatMessage('narration.language')}
          choices={LANGUAGE_CHIPS}
          value={language}
          onChange={(chosenLanguage) => narration.setItemLanguage(item, chosenLanguage)}
        />
        <ChoiceGroup
          label={formatMessage('narration.speed')}
          choices={RATE_CHIPS}
          value={rate}
          onChange={narration.setRate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
});

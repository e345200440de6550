import type { Language } from '@trails/content';
import { useStore } from 'zustand';
import { useServices } from '../services';
import { useSetting } from '../settings/use-setting';
import { getLanguageScope } from './listening-history';
import { isSameItem, type NarrationItem } from './narration-item';
import type { PlaybackStatus } from './player';

/** Returns the language chosen for `item` with the chips, else the app's. */
export function useItemLanguage(item: NarrationItem): Language {
  const appLanguage = useSetting('language');
  const { history } = useServices().narration;
  return useStore(history.state, (state) => state.languageOverrides[getLanguageScope(item)]) ?? appLanguage;
}

/** Returns the playback status if `item` is the loaded clip, else null. */
export function useItemStatus(item: NarrationItem): PlaybackStatus | null {
  return useStore(useServices().narration.playback, (state) =>
    isSameItem(item, state.item) ? state.status : null,
  );
}

import { hasPosition, selectText, type Language, type Position, type Trail } from '@trails/content';
import { calculateDistanceM } from '@trails/walk';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../ports';
import type { SettingsStore } from '../settings/settings-store';
import type { Documents } from '../storage/documents';
import type { ToastStore } from '../toasts/toast-store';
import { getPointTitle } from '../trails/point-title';
import type { VisitStore } from '../visits/visit-store';
import { createClipPreloader } from './clip-preloader';
import {
  createListeningHistory,
  getBookmarkedSec,
  getLanguageScope,
  type PlaybackRate,
} from './listening-history';
import { getPointIndex, hasAudio, isSameItem, type NarrationItem } from './narration-item';
import { createPlayer, isIdle, isSounding, type Playback } from './player';
import type { AssetResolver } from './playlist';
import { createWalkAudioSession } from './walk-audio-session';

/** A queued point no longer plays by itself once the walker is this far outside its radius. */
const LEFT_BEHIND_DISTANCE_M = 150;

interface NarrationState {
  /** The point that the Waypoint Sheet shows. */
  sheetItem: NarrationItem | null;
  /** Arrivals that play when the current clip ends. */
  queue: NarrationItem[];
}

interface NarrationDependencies {
  ports: Pick<Ports, 'audio' | 'lifecycle' | 'network'>;
  documents: Documents;
  downloads: AssetResolver;
  settings: SettingsStore;
  toasts: ToastStore;
  visits: VisitStore;
}

/** The one narration controller, for walks and for listening at home. */
export function createNarrationStore({
  ports,
  documents,
  downloads,
  settings,
  toasts,
  visits,
}: NarrationDependencies) {
  const { audio, lifecycle, network } = ports;
  const state = createStore<NarrationState>(() => ({ sheetItem: null, queue: [] }));
  const history = createListeningHistory(documents);
  const walkSession = createWalkAudioSession(audio, settings);
  let preloadNearbyClip: ReturnType<typeof createClipPreloader> | undefined;
  const player = createPlayer({
    audio,
    network,
    assets: downloads,
    onIdle: handleIdle,
    shouldEndPlaylist: () => state.getState().queue.length > 0,
    onClipEnd({ trail, point }) {
      if (trail.kind === 'audioOnly') void visits.recordVisit(point, 'audio');
    },
  });

  function showPointToast(
    key: 'narration.queuedToast' | 'narration.failedToast',
    { point }: NarrationItem,
  ): void {
    const { formatMessage, language } = settings.getTranslator();
    toasts.showToast(formatMessage(key, { title: selectText(getPointTitle(point), language) }));
  }

  function playItem(item: NarrationItem, startSec = 0): void {
    if (!hasAudio(item.point)) return;
    state.setState(({ queue }) => ({ queue: queue.filter((queued) => !isSameItem(queued, item)) }));
    const { rate, languageOverrides } = history.state.getState();
    const language = languageOverrides[getLanguageScope(item)] ?? settings.state.getState().language;
    void player.startPlayback(item, { language, rate, startSec });
  }

  /** Plays the first queued point, if any. A sheet that showed the finished point follows it. */
  function playNextQueued(): boolean {
    const { queue, sheetItem } = state.getState();
    const { item, status } = player.state.getState();
    const [next] = queue;
    if (!next) return false;
    if (isSameItem(sheetItem, item) && status !== 'failed') state.setState({ sheetItem: next });
    playItem(next);
    return true;
  }

  function handleIdle(): boolean {
    const { item, status } = player.state.getState();
    if (item && status === 'failed') {
      showPointToast('narration.failedToast', item);
      if (item.trail.kind === 'walk') state.setState({ sheetItem: item });
    }
    if (playNextQueued()) return true;
    if (item?.trail.kind !== 'audioOnly' || status !== 'ended') return false;
    // An offline playlist ends early at a missing clip. Trying that clip plays it or reports the failure.
    const point = item.trail.points.slice(getPointIndex(item) + 1).find(hasAudio);
    if (point) playItem({ trail: item.trail, point });
    return point !== undefined;
  }

  function togglePlayback(item: NarrationItem): void {
    const playback = player.state.getState();
    if (!isSameItem(item, playback.item) || isIdle(playback.status)) {
      playItem(item, getBookmarkedSec(history.state.getState(), item));
    } else if (isSounding(playback.status)) {
      player.pausePlayback();
    } else {
      player.resumePlayback();
    }
  }

  /** Shows the first of the points that one fix triggered, and plays or queues them. */
  async function handleArrivals(items: NarrationItem[], { canPlay }: { canPlay: boolean }): Promise<void> {
    const [first] = items;
    if (!first) return;
    const { autoPlay } = settings.state.getState();
    const narratedItems = items.filter(({ point }) => hasAudio(point));
    const unheardItems = items.filter(
      (item) => item !== first || !canPlay || (autoPlay && hasAudio(item.point)),
    );
    void history.clearLanguageOverrides(items);
    player.checkForStall();
    state.setState({ sheetItem: first });
    if (autoPlay && canPlay) enqueueItems(narratedItems);
    await history.addUnheard(unheardItems.map(({ point }) => point.id));
  }

  function enqueueItems(items: NarrationItem[]): void {
    const { item: currentItem, status } = player.state.getState();
    const newItems = items.filter((item) => isIdle(status) || !isSameItem(item, currentItem));
    state.setState(({ queue }) => ({ queue: [...queue, ...newItems] }));
    if (isIdle(status)) playNextQueued();
    else if (status === 'blocked') player.resumePlayback();
    const waitingItem = newItems.find((item) => state.getState().queue.includes(item));
    if (waitingItem) showPointToast('narration.queuedToast', waitingItem);
  }

  /** Drops waiting points that the walker has left far behind. They stay listed as not heard yet. */
  function handleWalkerMoved(position: Position): void {
    const isLeftBehind = ({ point }: NarrationItem) =>
      hasPosition(point) && calculateDistanceM(position, point) > point.radiusM + LEFT_BEHIND_DISTANCE_M;
    const { queue } = state.getState();
    if (queue.some(isLeftBehind)) state.setState({ queue: queue.filter((item) => !isLeftBehind(item)) });
    player.checkForStall();
    const { item, status } = player.state.getState();
    if (item && status === 'blocked' && isLeftBehind(item)) player.stopPlayback();
    const { autoPlay, language } = settings.state.getState();
    if (autoPlay) void preloadNearbyClip?.(position, language);
  }

  /** Restarts the loaded clip from 0 in the app's new language, paused if it was paused. */
  function handleAppLanguageChange(language: Language): void {
    const { languageOverrides } = history.state.getState();
    void history.clearLanguageOverrides();
    void history.rewindBookmarks();
    const { item, status } = player.state.getState();
    if (!item || isIdle(status) || languageOverrides[getLanguageScope(item)] === language) return;
    playItem(item);
    if (!isSounding(status)) player.pausePlayback();
  }

  /** Keeps an open sheet on the playing point when an at-home trail advances. */
  function followAutoAdvance({ item }: Playback, previous: Playback): void {
    const hasAdvanced = item !== previous.item && item?.trail === previous.item?.trail;
    if (
      hasAdvanced &&
      item?.trail.kind === 'audioOnly' &&
      isSameItem(state.getState().sheetItem, previous.item)
    ) {
      state.setState({ sheetItem: item });
    }
  }

  async function load(): Promise<void> {
    await history.load();
    player.state.subscribe(history.recordPlayback);
    player.state.subscribe(followAutoAdvance);
    lifecycle.subscribe(player.checkForStall);
    settings.state.subscribe((current, previous) => {
      if (current.language !== previous.language) handleAppLanguageChange(current.language);
      if (!current.autoPlay && previous.autoPlay) state.setState({ queue: [] });
    });
  }

  return {
    state,
    playback: player.state,
    history,
    load,
    playItem,
    togglePlayback,
    handleArrivals,
    handleWalkerMoved,
    openSheet: (item: NarrationItem) => state.setState({ sheetItem: item }),
    closeSheet: () => state.setState({ sheetItem: null }),

    /** Moves an at-home trail to `item`, and plays it if it has audio. */
    jumpToItem(item: NarrationItem) {
      if (hasAudio(item.point)) return playItem(item);
      player.stopPlayback();
      void history.saveBookmark(item);
    },

    seekItem(item: NarrationItem, positionSec: number) {
      const playback = player.state.getState();
      if (isSameItem(item, playback.item) && !isIdle(playback.status)) player.seekTo(positionSec);
      else playItem(item, Math.max(positionSec, 0));
    },

    /** Abandons the loaded clip, and plays the next queued point if there is one. */
    skipClip() {
      const { item } = player.state.getState();
      if (item) history.removeUnheard(item.point.id);
      if (!playNextQueued()) player.stopPlayback();
    },

    setRate(rate: PlaybackRate) {
      audio.setRate(rate);
      void history.saveRate(rate);
    },

    /** Switches the item's narration language. If it is the loaded clip, it plays from 0. */
    setItemLanguage(item: NarrationItem, language: Language) {
      void history.saveLanguageOverride(item, language);
      if (isSameItem(item, player.state.getState().item)) playItem(item);
      else if (getBookmarkedSec(history.state.getState(), item) > 0) void history.saveBookmark(item);
    },

    /** Call before a new walk: a clip that was previewed and left paused would hold back every arrival. */
    discardPausedClip() {
      if (player.state.getState().status === 'paused') player.stopPlayback();
    },

    beginWalk(trail: Trail, { isBackgroundTracking }: { isBackgroundTracking: boolean }) {
      // A clip of another trail that was left paused would hold back every arrival.
      const { item, status } = player.state.getState();
      if (item && item.trail.id !== trail.id && (item.trail.kind === 'audioOnly' || !isSounding(status))) {
        player.stopPlayback();
      }
      audio.unlock();
      preloadNearbyClip = createClipPreloader(trail, audio, downloads);
      walkSession.setBackgroundTrail(isBackgroundTracking ? trail : null);
    },

    endWalk() {
      state.setState({ queue: [] });
      walkSession.setBackgroundTrail(null);
    },

    async eraseHistory() {
      state.setState({ queue: [] });
      player.stopPlayback();
      await Promise.all([history.clearBookmarks(), history.clearUnheard(), history.clearLanguageOverrides()]);
    },
  };
}

export type NarrationStore = ReturnType<typeof createNarrationStore>;

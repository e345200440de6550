import { createNumberEnumSchema, languageSchema, type Language } from '@trails/content';
import { z } from 'zod/v3';
import type { Documents } from '../storage/documents';
import type { NarrationItem } from './narration-item';
import type { Playback } from './player';

export const PLAYBACK_RATES = [0.75, 1, 1.25] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

const BOOKMARK_INTERVAL_SEC = 3;

const historySchema = z.object({
  rate: createNumberEnumSchema(PLAYBACK_RATES),
  /** Where the listener is in each at-home trail, by trail id. */
  bookmarks: z.record(z.string(), z.object({ pointId: z.string(), positionSec: z.number() })),
  /** Points that the walker reached and has not heard. */
  unheardPointIds: z.array(z.string()),
  /** Languages chosen with the chips, by `getLanguageScope`. */
  languageOverrides: z.record(z.string(), languageSchema),
});

export type ListeningHistory = z.output<typeof historySchema>;

/** A language chip applies to one point of a walk, and to the whole of an at-home trail. */
export function getLanguageScope({ trail, point }: NarrationItem): string {
  return trail.kind === 'walk' ? `${trail.id}/${point.id}` : `${trail.id}/`;
}

/** The part of narration that survives a restart. */
export function createListeningHistory(documents: Documents) {
  const document = documents.createDocument<ListeningHistory>({
    key: 'listening',
    formatVersion: 1,
    schema: historySchema,
    defaultValue: { rate: 1, bookmarks: {}, unheardPointIds: [], languageOverrides: {} },
  });

  function updateField<Key extends keyof ListeningHistory>(
    key: Key,
    update: (value: ListeningHistory[Key]) => ListeningHistory[Key],
  ): Promise<void> {
    return document.update((history) => ({ ...history, [key]: update(history[key]) }));
  }

  function removeUnheard(pointId: string): void {
    if (!document.state.getState().unheardPointIds.includes(pointId)) return;
    void updateField('unheardPointIds', (pointIds) => pointIds.filter((id) => id !== pointId));
  }

  /** Records what a change of playback means: a point is now heard, or the bookmark has moved. */
  function recordPlayback(playback: Playback, previous: Playback): void {
    const { item, status, positionSec } = playback;
    if (!item) return;
    if (status === 'playing') removeUnheard(item.point.id);
    if (item.trail.kind === 'walk') return;

    const getInterval = (seconds: number) => Math.floor(seconds / BOOKMARK_INTERVAL_SEC);
    const hasMoved = getInterval(positionSec) !== getInterval(previous.positionSec);
    if (!hasMoved && item === previous.item && status === previous.status) return;
    const bookmark = { pointId: item.point.id, positionSec: status === 'ended' ? 0 : positionSec };
    void updateField('bookmarks', (bookmarks) => ({ ...bookmarks, [item.trail.id]: bookmark }));
  }

  return {
    state: document.state,
    load: document.load,
    recordPlayback,
    removeUnheard,
    addUnheard: (pointIds: string[]) =>
      updateField('unheardPointIds', (stored) => [...new Set([...stored, ...pointIds])]),
    clearUnheard: () => updateField('unheardPointIds', () => []),
    saveRate: (rate: PlaybackRate) => updateField('rate', () => rate),
    saveBookmark: ({ trail, point }: NarrationItem) =>
      updateField('bookmarks', (bookmarks) => ({
        ...bookmarks,
        [trail.id]: { pointId: point.id, positionSec: 0 },
      })),
    rewindBookmarks: () =>
      updateField('bookmarks', (bookmarks) =>
        Object.fromEntries(
          Object.entries(bookmarks).map(([trailId, { pointId }]) => [trailId, { pointId, positionSec: 0 }]),
        ),
      ),
    clearBookmarks: () => updateField('bookmarks', () => ({})),
    saveLanguageOverride: (item: NarrationItem, language: Language) =>
      updateField('languageOverrides', (overrides) => ({ ...overrides, [getLanguageScope(item)]: language })),
    clearLanguageOverrides: (items?: NarrationItem[]) =>
      updateField('languageOverrides', (overrides) => {
        const scopes = items?.map(getLanguageScope) ?? Object.keys(overrides);
        return Object.fromEntries(Object.entries(overrides).filter(([scope]) => !scopes.includes(scope)));
      }),
  };
}

/** Returns the position that `item` resumes from when it is not the loaded clip. */
export function getBookmarkedSec({ bookmarks }: ListeningHistory, { trail, point }: NarrationItem): number {
  const bookmark = bookmarks[trail.id];
  return bookmark?.pointId === point.id ? bookmark.positionSec : 0;
}

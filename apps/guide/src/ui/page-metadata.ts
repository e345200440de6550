import type { Language } from '@trails/content';

/** Phones have no document title or language; see the web implementation. */
export function setPageMetadata(_title: string, _language: Language): void {}

/** Only a browser has keyboard focus to move. */
export function focusFirstButton(_containerElement: unknown): void {}

/** Native navigators move screen-reader focus themselves. */
export function focusScreen(_screenElement: unknown): void {}

import type { Language } from '@trails/content';

export function setPageMetadata(title: string, language: Language): void {
  document.title = title;
  document.documentElement.lang = language;
}

export function focusFirstButton(containerElement: unknown): void {
  if (containerElement instanceof HTMLElement)
    containerElement.querySelector('button')?.focus({ preventScroll: true });
}

/** Moves keyboard focus to a new screen if the focused control was hidden with the previous screen. */
export function focusScreen(screenElement: unknown): void {
  const { activeElement, body } = document;
  const isFocusLost = activeElement === body || activeElement?.getClientRects().length === 0;
  if (isFocusLost && screenElement instanceof HTMLElement) screenElement.focus({ preventScroll: true });
}

/** On a phone, a drag cancels the press of a pin. */
export function suppressDragClicks(_view: unknown): (() => void) | undefined {
  return undefined;
}

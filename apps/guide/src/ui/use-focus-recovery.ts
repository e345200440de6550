/** A phone's screen reader moves its own focus; see the web implementation. */
export function useFocusRecovery(): void {}

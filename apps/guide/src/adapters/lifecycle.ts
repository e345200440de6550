import { AppState } from 'react-native';
import type { Lifecycle } from '../ports/lifecycle';

/** React Native implements `AppState` for phones, and react-native-web for page visibility. */
export function createLifecycle(): Lifecycle {
  return {
    isVisible: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}

import type { Network } from '../../ports/network';

export function createWebNetwork(): Network {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const handleChange = () => listener(navigator.onLine);
      addEventListener('online', handleChange);
      addEventListener('offline', handleChange);
      return () => {
        removeEventListener('online', handleChange);
        removeEventListener('offline', handleChange);
      };
    },
  };
}

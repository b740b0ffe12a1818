import { AppState } from 'react-native';
import type { Lifecycle } from '../Services';

export const lifecycle: Lifecycle = {
  // iOS mutes our notifications while the app is inactive too, as under Control Centre.
  isForeground: () => ['active', 'inactive'].includes(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

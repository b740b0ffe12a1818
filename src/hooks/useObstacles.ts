import type { PermissionState } from '../services/Services';
import type { AlertObstacle } from '../types/alert';
import { useStoreValue } from './useStore';

export const useNotificationAccess = (): PermissionState =>
  useStoreValue(({ facts, preferences }) => {
    if (!facts.obstacles.includes('permission')) {
      return 'granted';
    }
    return preferences.values.askedForNotifications ? 'blocked' : 'askable';
  });

/** What hinders alerts. A permission not yet asked for isn't counted, and a refused one hides the rest. */
export const useObstacles = (): AlertObstacle[] => {
  const granted = useStoreValue(state => state.facts.obstacles);
  return { granted, askable: [], blocked: ['permission' as const] }[
    useNotificationAccess()
  ];
};

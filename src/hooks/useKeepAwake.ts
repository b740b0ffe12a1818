import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from './useRuntime';
import { useStoreValue } from './useStore';

/** Keeps the display on while the screen is in front, unless Settings says not to. */
export const useKeepAwake = (): void => {
  const { display } = useRuntime();
  const isWanted = useStoreValue(state => state.preferences.values.keepAwake);
  useFocusEffect(
    useCallback(() => {
      display.keepAwake(isWanted);
      return () => display.keepAwake(false);
    }, [display, isWanted]),
  );
};

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useRuntime } from './useRuntime';

/** The time and its style, read afresh whenever the user comes back to the screen or the app. */
export const useLocalClock = (): { now: number; uses24Hours: boolean } => {
  const { clock, lifecycle } = useRuntime();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useIsFocused();
  useEffect(() => lifecycle.onChange(refresh), [lifecycle]);
  return { now: clock.now(), uses24Hours: clock.uses24Hours() };
};

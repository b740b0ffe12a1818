import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import { SECOND } from '../constants/time';
import { wholeSecondsLeft } from '../core/runs/position';
import type { Run } from '../types/run';
import { useRuntime } from './useRuntime';

export const InSightContext = createContext(true);

/** Figures out of sight wait for a frame that is drawn anyway. */
const SLACK_MS = { inSight: 20, outOfSight: SECOND - 1 };

/** A figure that depends on the time, read again each unit on the way to `endsAt` while on screen. */
export const useCountdown = <T extends string | number>(
  endsAt: number | null,
  unitMs: number,
  read: (now: number) => T,
): T => {
  const { clock, ticker } = useRuntime();
  const isFocused = useIsFocused();
  const slackMs =
    SLACK_MS[useContext(InSightContext) ? 'inSight' : 'outOfSight'];
  const subscribe = useCallback(
    (onTurn: () => void) =>
      isFocused && endsAt !== null
        ? ticker.watch({ endsAt, unitMs, slackMs, onTurn })
        : () => {},
    [ticker, isFocused, endsAt, unitMs, slackMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
};

export const useSecondsLeft = (run: Run): number =>
  useCountdown(run.intervalEndsAt, SECOND, now => wholeSecondsLeft(run, now));

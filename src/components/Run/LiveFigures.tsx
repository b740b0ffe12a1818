import { useMemo } from 'react';
import {
  currentInterval,
  secondsAfterInterval,
} from '../../core/runs/position';
import { useSecondsLeft } from '../../hooks/useCountdown';
import type { Run } from '../../types/run';
import { Digits, ProgressFill } from './Figures';

// Only these follow the passing second. The card around them renders when its run changes.

export const IntervalLeft = ({
  run,
  size,
}: {
  run: Run;
  size: 'card' | 'ring';
}) => <Digits size={size} seconds={useSecondsLeft(run)} />;

export const TotalLeft = ({ run }: { run: Run }) => {
  const afterwards = useMemo(() => secondsAfterInterval(run), [run]);
  return <Digits size="total" seconds={useSecondsLeft(run) + afterwards} />;
};

export const IntervalProgress = ({ run }: { run: Run }) => {
  const { durationSec, color } = currentInterval(run);
  return (
    <ProgressFill color={color} done={1 - useSecondsLeft(run) / durationSec} />
  );
};

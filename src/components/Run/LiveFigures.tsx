import {
  currentInterval,
  secondsAfterInterval,
} from '../../core/runs/position';
import { digitsText } from '../../core/wording/durations';
import { useSecondsLeft } from '../../hooks/useCountdown';
import type { Run } from '../../types/run';
import { Digits, ProgressFill } from './Figures';

/** Bare text, so that the passing second renders nothing that has a style. */
const TimeLeft = ({ run, plusSec = 0 }: { run: Run; plusSec?: number }) =>
  digitsText(useSecondsLeft(run) + plusSec);

export const IntervalLeft = ({
  run,
  place,
}: {
  run: Run;
  place: 'card' | 'ring';
}) => (
  <Digits place={place} longestSec={currentInterval(run).durationSec}>
    <TimeLeft run={run} />
  </Digits>
);

export const TotalLeft = ({ run }: { run: Run }) => {
  const afterwards = secondsAfterInterval(run);
  return (
    <Digits
      place="total"
      longestSec={currentInterval(run).durationSec + afterwards}
    >
      <TimeLeft run={run} plusSec={afterwards} />
    </Digits>
  );
};

export const IntervalProgress = ({ run }: { run: Run }) => {
  const { durationSec, color } = currentInterval(run);
  return (
    <ProgressFill color={color} done={1 - useSecondsLeft(run) / durationSec} />
  );
};

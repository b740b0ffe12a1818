import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { currentInterval } from '../../core/runs/position';
import { roundText, runStatusText } from '../../core/wording/timers';
import { useSecondsLeft } from '../../hooks/useCountdown';
import { usePalette } from '../../hooks/usePalette';
import type { Run } from '../../types/run';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { IntervalLeft } from './LiveFigures';
import { useStyles } from './Run.styles';

const SIZE = 240;
const STROKE = 12;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * CIRCLE.r;

const Arc = ({ run }: { run: Run }) => {
  const { durationSec, color } = currentInterval(run);
  const share = useSecondsLeft(run) / durationSec;
  return (
    share > 0 && (
      <Circle
        {...CIRCLE}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={`${share * LENGTH} ${LENGTH}`}
      />
    )
  );
};

export const Ring = ({ run }: { run: Run }) => {
  const styles = useStyles();
  const { track } = usePalette();
  return (
    <View>
      <Svg width={SIZE} height={SIZE} style={styles.startAtTop}>
        <Circle {...CIRCLE} stroke={track} />
        <Arc run={run} />
      </Svg>
      <View style={styles.insideRing}>
        <Label ink="muted" style={styles.ringLine}>
          {roundText(run, run.currentRepeat)}
        </Label>
        <IntervalLeft run={run} place="ring" />
        <Label
          ink="accent"
          numberOfLines={1}
          style={[styles.ringLine, layout.centeredText]}
        >
          {runStatusText(run)}
        </Label>
      </View>
    </View>
  );
};

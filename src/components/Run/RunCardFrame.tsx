import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { currentInterval, isActive } from '../../core/runs/position';
import {
  intervalName,
  roundText,
  runStatusText,
} from '../../core/wording/timers';
import type { Run, RunControl } from '../../types/run';
import { Card } from '../Basics/Card';
import { ColorDot } from '../Basics/ColorDot';
import { Hint, Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';
import { useStyles } from './Run.styles';
import { RunControls } from './RunControls';

interface Props {
  run: Run;
  intervalLeft: ReactNode;
  totalLeft: ReactNode;
  progress: ReactNode;
  onOpen(): void;
  onControl(control: RunControl): void;
}

/** A run's card, with places for the figures that count down. */
export const RunCardFrame = ({
  run,
  intervalLeft,
  totalLeft,
  progress,
  onOpen,
  onControl,
}: Props) => {
  const styles = useStyles();
  const { color } = currentInterval(run);
  const round = roundText(run, run.currentRepeat);
  const status = runStatusText(run);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onOpen}>
      <Card testID="run-card" edge={color}>
        <Tap
          accessibilityHint="Shows the run in full"
          onPress={onOpen}
          style={layout.tightStack}
        >
          <View style={layout.row}>
            <Label type="row" numberOfLines={2} style={layout.fill}>
              {run.timer.name}
            </Label>
            <Hint text={round} />
          </View>
          <View style={layout.row}>
            <ColorDot color={color} />
            <View style={layout.rowBody}>
              <Label numberOfLines={2}>
                {intervalName(run.timer, run.currentIndex)}
              </Label>
              {isActive(run) && !!status && (
                <Label type="meta" ink="accent" numberOfLines={1}>
                  {status}
                </Label>
              )}
            </View>
            {isActive(run) ? (
              intervalLeft
            ) : (
              <Label type="section">{status}</Label>
            )}
          </View>
          {isActive(run) && (
            <View style={styles.progressTrack}>{progress}</View>
          )}
        </Tap>
        {isActive(run) && (
          <View style={styles.cardFoot}>
            <View>
              <Hint text="Total left" />
              {totalLeft}
            </View>
            <RunControls state={run.state} onControl={onControl} />
          </View>
        )}
      </Card>
    </Pressable>
  );
};

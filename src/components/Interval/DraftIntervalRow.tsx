import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useMemo, useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { digitsText } from '../../core/wording/durations';
import { countText, dotted, intervalNotes } from '../../core/wording/timers';
import { usePalette } from '../../hooks/usePalette';
import type { Interval } from '../../types/timer';
import { clamp } from '../../utils/clamp';
import { Button } from '../Basics/Button';
import { ColorDot } from '../Basics/ColorDot';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';
import { useStyles } from './Interval.styles';

export interface Move {
  from: number;
  to: number;
}

interface Props {
  interval: Interval;
  name: string;
  index: number;
  lastIndex: number;
  /** In rows: -1, 0 or 1. */
  shift: number;
  isDragged: boolean;
  onEdit(interval: Interval): void;
  onMenu(index: number): void;
  onDrag(move: Move | null): void;
  onMove(move: Move): void;
}

/** All rows are one height, so a drag's distance gives its place. */
const ROW_HEIGHT = 56;

export const DraftIntervalRow = memo(
  ({
    interval,
    name,
    index,
    lastIndex,
    shift,
    isDragged,
    onEdit,
    onMenu,
    onDrag,
    onMove,
  }: Props) => {
    const styles = useStyles();
    const { muted } = usePalette();
    const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
    const [offset] = useState(() => new Animated.Value(0));

    const drag = useMemo(() => {
      const moveBy = (distance: number): Move => ({
        from: index,
        to: clamp(index + Math.round(distance / height), 0, lastIndex),
      });
      return (
        Gesture.Pan()
          .runOnJS(true)
          // Sooner than the page around it starts to scroll.
          .minDistance(2)
          .onUpdate(({ translationY }) => {
            offset.setValue(
              clamp(
                translationY,
                -index * height,
                (lastIndex - index) * height,
              ),
            );
            onDrag(moveBy(translationY));
          })
          .onEnd(
            ({ translationY }, completed) =>
              completed && onMove(moveBy(translationY)),
          )
          .onFinalize(() => {
            offset.setValue(0);
            onDrag(null);
          })
      );
    }, [index, lastIndex, height, offset, onDrag, onMove]);

    const { color, durationSec, tasks } = interval;
    const transform = [{ translateY: offset }, { translateY: shift * height }];
    return (
      <Animated.View
        testID="interval-row"
        style={[
          styles.draftRow,
          isDragged && styles.lifted,
          { height, transform },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View testID="drag-handle" collapsable={false} style={styles.handle}>
            <GripVertical color={muted} size={20} />
          </View>
        </GestureDetector>
        <Tap
          aria-label={`Edit ${name}`}
          onPress={() => onEdit(interval)}
          style={[layout.row, layout.fill]}
        >
          <ColorDot color={color} />
          <View style={layout.rowBody}>
            <Label type="row" numberOfLines={1}>
              {name}
            </Label>
            <Label type="meta" ink="muted" numberOfLines={1}>
              {dotted(
                digitsText(durationSec),
                tasks.length > 0 && countText(tasks.length, 'task'),
                intervalNotes(interval),
              )}
            </Label>
          </View>
        </Tap>
        <Button
          label={`More for ${name}`}
          icon={EllipsisVertical}
          iconOnly
          look="quiet"
          onPress={() => onMenu(index)}
        />
      </Animated.View>
    );
  },
);

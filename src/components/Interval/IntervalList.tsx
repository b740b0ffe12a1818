import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { memo } from 'react';
import { View } from 'react-native';
import { digitsText } from '../../core/wording/durations';
import {
  intervalName,
  intervalNotes,
  taskWithTrigger,
} from '../../core/wording/timers';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';
import type { TimerContent } from '../../types/timer';
import { CaptionedCard } from '../Basics/Card';
import { ColorDot } from '../Basics/ColorDot';
import { IconLine } from '../Basics/IconLine';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { TASK_ICONS } from '../Task/taskIcons';
import { useStyles } from './Interval.styles';

interface LineProps {
  timer: TimerContent;
  index: number;
  isCurrent: boolean;
}

const IntervalLine = memo(({ timer, index, isCurrent }: LineProps) => {
  const styles = useStyles();
  const interval = timer.intervals[index];
  const notes = intervalNotes(interval);
  const ink = isCurrent ? 'ink' : 'muted';
  return (
    <View
      role="listitem"
      style={[layout.row, styles.line, isCurrent && styles.currentLine]}
    >
      <ColorDot color={interval.color} />
      <View style={layout.rowBody}>
        <Label type="row">{intervalName(timer, index)}</Label>
        {!!notes && (
          <Label type="meta" ink={ink}>
            {notes}
          </Label>
        )}
        {interval.tasks.map(task => (
          <IconLine
            key={task.id}
            type="meta"
            ink={ink}
            icon={TASK_ICONS[task.type]}
            text={taskWithTrigger(task)}
          />
        ))}
      </View>
      {isCurrent && (
        <Label type="caption" ink="accent">
          Now
        </Label>
      )}
      <Label type="digits">{digitsText(interval.durationSec)}</Label>
    </View>
  );
});

/** A timer's intervals to read, with the current one marked if it is running. */
export const IntervalList = ({
  timer,
  currentIndex,
}: {
  timer: TimerContent;
  currentIndex?: number;
}) => {
  const shown = useScreenfulFirst(timer.intervals);
  return (
    <CaptionedCard caption="Intervals" icon={ListOrdered}>
      <View role="list">
        {shown.map(({ id }, index) => (
          <IntervalLine
            key={id}
            timer={timer}
            index={index}
            isCurrent={index === currentIndex}
          />
        ))}
      </View>
    </CaptionedCard>
  );
};

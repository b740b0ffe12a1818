import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { allTasks } from '../../core/tasks/dueTasks';
import { blankTask } from '../../core/timers/create';
import { TOO_MANY_TASKS } from '../../core/timers/schema';
import { taskWithTrigger } from '../../core/wording/timers';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { editor } from '../../redux/slices/editorSlice';
import type { Task } from '../../types/timer';
import { upsert } from '../../utils/lists';
import { Button } from '../Basics/Button';
import { CaptionedCard } from '../Basics/Card';
import { IconLine } from '../Basics/IconLine';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';
import { TASK_ICONS } from './taskIcons';

/** The Interval Editor's task list. */
export const DraftTasks = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { timer, interval } = useStoreValue(state => state.editor);
  const isFull =
    allTasks({ intervals: upsert(timer.intervals, interval) }).length >=
    LIMITS.tasks;
  const edit = (task: Task) => navigation.navigate('TaskEditor', { task });

  return (
    <CaptionedCard caption="Tasks" icon={Send}>
      {interval.tasks.length === 0 && (
        <Label ink="muted">
          Open a call, a text or an email when this interval starts or ends.
        </Label>
      )}
      {interval.tasks.map(task => (
        <View key={task.id} style={layout.row}>
          <Tap
            accessibilityHint="Edits the task"
            onPress={() => edit(task)}
            style={layout.rowBody}
          >
            <IconLine
              icon={TASK_ICONS[task.type]}
              ink="ink"
              text={taskWithTrigger(task)}
            />
          </Tap>
          <Button
            label={`Delete task for ${task.recipient}`}
            icon={Trash}
            iconOnly
            look="quiet"
            onPress={() => dispatch(editor.taskRemoved(task.id))}
          />
        </View>
      ))}
      <Button
        label="Add task"
        icon={Plus}
        disabled={isFull}
        onPress={() => edit(blankTask())}
      />
      {isFull && <Label ink="muted">{TOO_MANY_TASKS}</Label>}
    </CaptionedCard>
  );
};

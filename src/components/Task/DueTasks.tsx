import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { findTask } from '../../core/tasks/dueTasks';
import { instantText } from '../../core/wording/schedules';
import { dotted, taskPrompt } from '../../core/wording/timers';
import { useLocalClock } from '../../hooks/useLocalClock';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { dismissDueTasks, openDueTask } from '../../redux/thunks/tasks';
import { Button } from '../Basics/Button';
import { Card } from '../Basics/Card';
import { IconLine } from '../Basics/IconLine';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';
import { Section } from '../Page/Section';
import { TASK_ICONS } from './taskIcons';

export const DueTasks = memo(() => {
  const dispatch = useStoreDispatch();
  const dueTasks = useStoreValue(state => state.facts.ledger.dueTasks);
  const { now, uses24Hours } = useLocalClock();
  if (dueTasks.length === 0) {
    return null;
  }
  const dismiss = (ids: string[]) => dispatch(dismissDueTasks(ids));

  return (
    <Section
      title="Tasks due"
      action={
        dueTasks.length > 1 && (
          <Button
            label="Dismiss all"
            look="link"
            onPress={() => dismiss(dueTasks.map(({ id }) => id))}
          />
        )
      }
    >
      {dueTasks.map(due => {
        const task = findTask(due.timer, due.taskId);
        return (
          task && (
            <Card key={due.id} testID="due-task" edge={due.timer.color}>
              <View style={layout.row}>
                <Tap
                  onPress={() => dispatch(openDueTask(due))}
                  style={layout.rowBody}
                >
                  <IconLine
                    icon={TASK_ICONS[task.type]}
                    ink="accent"
                    text={taskPrompt(task)}
                  />
                  <Label type="meta" ink="muted" numberOfLines={1}>
                    {dotted(
                      instantText(due.at, now, uses24Hours),
                      due.timer.name,
                    )}
                  </Label>
                </Tap>
                <Button
                  label="Dismiss task"
                  icon={X}
                  iconOnly
                  look="quiet"
                  onPress={() => dismiss([due.id])}
                />
              </View>
            </Card>
          )
        );
      })}
    </Section>
  );
});

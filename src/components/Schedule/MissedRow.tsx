import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { owedTasks } from '../../core/schedules/missedGroups';
import { instantText } from '../../core/wording/schedules';
import { dotted, taskText } from '../../core/wording/timers';
import { useLocalClock } from '../../hooks/useLocalClock';
import { useStoreDispatch } from '../../hooks/useStore';
import { dismissMissed, runMissedNow } from '../../redux/thunks/runs';
import { openMissedTask } from '../../redux/thunks/tasks';
import type { MissedStart } from '../../types/ledger';
import { Button } from '../Basics/Button';
import { Card } from '../Basics/Card';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { TASK_ICONS } from '../Task/taskIcons';
import { useStyles } from './Schedule.styles';

const REASONS: Record<MissedStart['reason'], string> = {
  away: 'Ended while you were away',
  unanswered: 'Still waiting at the next start',
  tooManyRuns: 'Too many running timers',
};

interface Props {
  /** One timer's missed starts, newest first. */
  group: MissedStart[];
  isRevealed?: boolean;
}

export const MissedRow = ({ group, isRevealed }: Props) => {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { now, uses24Hours } = useLocalClock();
  const [showsAll, setShowsAll] = useState(false);
  const { timer } = group[0];

  return (
    <Card
      testID="missed-row"
      edge={timer.color}
      style={isRevealed && styles.revealed}
    >
      <View style={styles.missedHead}>
        <View style={layout.rowBody}>
          <Label type="row" numberOfLines={2}>
            {timer.name}
          </Label>
          {group
            .slice(0, showsAll ? undefined : 1)
            .map(({ id, at, reason }) => (
              <Label key={id} type="meta" ink="muted">
                {dotted(instantText(at, now, uses24Hours), REASONS[reason])}
              </Label>
            ))}
        </View>
        <Button
          label="Dismiss"
          icon={X}
          iconOnly
          look="quiet"
          onPress={() => dispatch(dismissMissed(timer.id))}
        />
      </View>
      <View style={layout.wrap}>
        <Button
          label="Run now"
          look="primary"
          onPress={() => dispatch(runMissedNow(timer.id))}
        />
        {group.length > 1 && (
          <Button
            label={showsAll ? 'Show fewer' : `Show all ${group.length}`}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
        {owedTasks(group).map(task => (
          <Button
            key={task.id}
            label={taskText(task)}
            icon={TASK_ICONS[task.type]}
            onPress={() =>
              dispatch(
                openMissedTask(
                  task,
                  group.map(({ id }) => id),
                ),
              )
            }
          />
        ))}
      </View>
    </Card>
  );
};

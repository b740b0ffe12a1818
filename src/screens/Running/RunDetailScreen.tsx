import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { CaptionedCard, Card } from '../../components/Basics/Card';
import { Label } from '../../components/Basics/Label';
import { layout } from '../../components/Basics/layout';
import { IntervalList } from '../../components/Interval/IntervalList';
import { Page } from '../../components/Page/Page';
import { TotalLeft } from '../../components/Run/LiveFigures';
import { Ring } from '../../components/Run/Ring';
import { RunControls } from '../../components/Run/RunControls';
import { TASK_ICONS } from '../../components/Task/taskIcons';
import { isActive } from '../../core/runs/position';
import { nextTask } from '../../core/tasks/dueTasks';
import { runTimesText } from '../../core/wording/schedules';
import { intervalName, taskWithTrigger } from '../../core/wording/timers';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLocalClock } from '../../hooks/useLocalClock';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { sendControl } from '../../redux/thunks/runs';
import { styles } from './RunDetailScreen.styles';

export const RunDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'RunDetail'>) => {
  const dispatch = useStoreDispatch();
  const run = useStoreValue(state =>
    state.facts.ledger.runs.find(({ id }) => id === route.params.runId),
  );
  const { now, uses24Hours } = useLocalClock();
  useKeepAwake();

  const hasLeftTheList = useIsFocused() && !run;
  useEffect(() => {
    if (hasLeftTheList) {
      navigation.goBack();
    }
  }, [hasLeftTheList, navigation]);

  if (!run) {
    return null;
  }
  const upcoming = nextTask(run);
  return (
    <Page
      title={run.timer.name}
      subtitle={runTimesText(run, now, uses24Hours)}
      footer={
        isActive(run) && (
          <RunControls
            wide
            state={run.state}
            onControl={control => dispatch(sendControl(run.id, control))}
          />
        )
      }
    >
      <Card testID="run-detail" style={styles.dial}>
        <Label type="section" style={layout.centeredText}>
          {intervalName(run.timer, run.currentIndex)}
        </Label>
        <Ring run={run} />
        {isActive(run) && (
          <View style={layout.row}>
            <Label ink="muted">Total left</Label>
            <TotalLeft run={run} />
          </View>
        )}
      </Card>
      {upcoming && (
        <CaptionedCard
          caption="Next task"
          icon={TASK_ICONS[upcoming.task.type]}
        >
          <Label>
            {taskWithTrigger(upcoming.task)} of{' '}
            {intervalName(run.timer, upcoming.index)}
          </Label>
        </CaptionedCard>
      )}
      <IntervalList
        timer={run.timer}
        currentIndex={isActive(run) ? run.currentIndex : undefined}
      />
    </Page>
  );
};

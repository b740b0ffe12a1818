import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import { summaryText } from '../../core/wording/timers';
import type { TimerActions } from '../../hooks/useLibraryActions';
import type { Timer } from '../../types/timer';
import { Button } from '../Basics/Button';
import { Card } from '../Basics/Card';
import { Hint, Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';
import { WontFireNotice } from '../Schedule/ObstacleNotices';
import { ScheduleBadge } from '../Schedule/ScheduleBadge';
import { useStyles } from './Library.styles';
import { SwipeToDelete } from './SwipeToDelete';

export const TimerRow = memo(
  ({ timer, actions }: { timer: Timer; actions: TimerActions }) => {
    const styles = useStyles();
    const { name, color, schedule } = timer;
    return (
      <SwipeToDelete onSwiped={() => actions.askToDelete(timer)}>
        {isSwiping => {
          const tap = (action: keyof TimerActions) => () =>
            isSwiping || actions[action](timer);
          return (
            <Card testID="timer-row" edge={color}>
              <View style={styles.row}>
                <Tap
                  aria-label={`Edit ${name}`}
                  accessibilityHint={summaryText(timer)}
                  onPress={tap('edit')}
                  style={[layout.rowBody, styles.words]}
                >
                  <Label type="row" numberOfLines={3}>
                    {name}
                  </Label>
                  <Hint text={summaryText(timer)} />
                  {schedule.mode !== 'none' && (
                    <ScheduleBadge schedule={schedule} />
                  )}
                </Tap>
                <Button
                  label={`Start ${name}`}
                  icon={Play}
                  iconOnly
                  look="primary"
                  onPress={tap('start')}
                />
                <Button
                  label={`More for ${name}`}
                  icon={EllipsisVertical}
                  iconOnly
                  look="quiet"
                  onPress={tap('showMenu')}
                />
              </View>
              <WontFireNotice timer={timer} />
            </Card>
          );
        }}
      </SwipeToDelete>
    );
  },
);

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { View } from 'react-native';
import { isPastOnce } from '../../core/schedules/occurrences';
import { scheduleText } from '../../core/wording/schedules';
import { dotted } from '../../core/wording/timers';
import { useLocalClock } from '../../hooks/useLocalClock';
import type { Schedule } from '../../types/timer';
import { IconLine } from '../Basics/IconLine';
import { useStyles } from './Schedule.styles';

export const ScheduleBadge = ({ schedule }: { schedule: Schedule }) => {
  const styles = useStyles();
  const { now, uses24Hours } = useLocalClock();
  const isPast = isPastOnce(schedule, now);
  const isLive = schedule.enabled && !isPast;
  return (
    <View style={[styles.badge, isLive && styles.liveBadge]}>
      <IconLine
        type="meta"
        icon={isLive ? AlarmClock : AlarmClockOff}
        ink={isLive ? 'accent' : 'muted'}
        text={dotted(
          scheduleText(schedule, now, uses24Hours),
          isPast ? 'past' : !isLive && 'off',
        )}
      />
    </View>
  );
};

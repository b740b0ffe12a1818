import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { HOUR, MINUTE } from '../../constants/time';
import { isPastOnce } from '../../core/schedules/occurrences';
import type { FieldErrors } from '../../core/validation';
import { useObstacles } from '../../hooks/useObstacles';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreDispatch } from '../../hooks/useStore';
import { editor } from '../../redux/slices/editorSlice';
import { askForNotifications } from '../../redux/thunks/permissions';
import type { Schedule, Timer } from '../../types/timer';
import { CaptionedCard } from '../Basics/Card';
import { Label } from '../Basics/Label';
import { Pills } from '../Form/Pills';
import { ToggleRow } from '../Form/Toggle';
import { NextStarts } from './NextStarts';
import { ObstacleNotice } from './ObstacleNotices';
import { ScheduleFields } from './ScheduleFields';

const MODES = { none: 'None', once: 'Once', daily: 'Daily' };

interface Props {
  timer: Timer;
  errors: FieldErrors<Schedule>;
}

export const ScheduleSection = ({ timer, errors }: Props) => {
  const { schedule } = timer;
  const dispatch = useStoreDispatch();
  const { clock } = useRuntime();
  const obstacles = useObstacles();
  const change = (changed: Partial<Schedule>) =>
    dispatch(editor.scheduleEdited(changed));

  const switchOn = (mode: Schedule['mode']) => {
    const now = clock.now();
    change({ mode, enabled: true });
    if (isPastOnce({ ...schedule, mode }, now)) {
      change({ startAt: now - (now % MINUTE) + HOUR });
    }
    if (mode !== 'none') {
      dispatch(askForNotifications());
    }
  };

  return (
    <CaptionedCard caption="Schedule" icon={CalendarClock}>
      <Pills
        label="Schedule"
        options={MODES}
        value={schedule.mode}
        onChange={switchOn}
      />
      {schedule.mode === 'none' ? (
        <Label ink="muted">It starts only when you start it.</Label>
      ) : (
        <>
          <ScheduleFields
            schedule={schedule}
            errors={errors}
            onChange={change}
          />
          {schedule.enabled ? (
            <NextStarts timer={timer} />
          ) : (
            <ToggleRow
              label="Schedule on"
              hint="It is off, and keeps its settings."
              value={false}
              onChange={() => switchOn(schedule.mode)}
            />
          )}
          {obstacles.map(obstacle => (
            <ObstacleNotice key={obstacle} obstacle={obstacle} />
          ))}
        </>
      )}
    </CaptionedCard>
  );
};

import X from 'lucide-react-native/icons/x';
import {
  dayOfDate,
  localDay,
  localInstant,
  localText,
} from '../../core/schedules/localTime';
import { endsNextDay, startTimeOf } from '../../core/schedules/occurrences';
import type { FieldErrors } from '../../core/validation';
import { clockText, dateText } from '../../core/wording/schedules';
import { useLocalClock } from '../../hooks/useLocalClock';
import type { Schedule } from '../../types/timer';
import { Button } from '../Basics/Button';
import { Label } from '../Basics/Label';
import { DateTimeField } from '../Form/DateTimeField';
import { WeekdayField } from '../Form/WeekdayField';

interface Props {
  schedule: Schedule;
  errors: FieldErrors<Schedule>;
  onChange(change: Partial<Schedule>): void;
}

export const ScheduleFields = ({ schedule, errors, onChange }: Props) => {
  const { now, uses24Hours } = useLocalClock();
  const { mode, weekdays, endTime } = schedule;
  const startAt = schedule.startAt ?? now;
  const startTime = startTimeOf(schedule);
  const setOnce = (day: number, time: string) =>
    onChange({ startAt: localInstant(day, time).at });
  const setStartTime = (timeOfDay: string) =>
    mode === 'once'
      ? setOnce(localDay(startAt), timeOfDay)
      : onChange({ timeOfDay });

  return (
    <>
      {mode === 'once' && (
        <DateTimeField
          label="Start date"
          mode="date"
          value={localText(startAt, 'YYYY-MM-DD')}
          text={dateText(startAt, now)}
          onChange={date => date && setOnce(dayOfDate(date), startTime)}
        />
      )}
      <DateTimeField
        label="Start time"
        mode="time"
        value={startTime}
        text={clockText(startTime, uses24Hours)}
        error={errors.startAt}
        onChange={time => time && setStartTime(time)}
      />
      {mode === 'daily' && (
        <WeekdayField
          value={weekdays}
          error={errors.weekdays}
          onChange={days => onChange({ weekdays: days })}
        />
      )}
      <DateTimeField
        label="End at"
        mode="time"
        value={endTime}
        text={endTime ? clockText(endTime, uses24Hours) : 'Not set'}
        error={errors.endTime}
        hint={endTime ? undefined : 'Optional. Stops the run at that time.'}
        onChange={time => onChange({ endTime: time })}
        accessory={
          endTime !== null && (
            <>
              {endsNextDay(schedule) && !errors.endTime && (
                <Label ink="accent">next day</Label>
              )}
              <Button
                label="Remove end time"
                icon={X}
                iconOnly
                onPress={() => onChange({ endTime: null })}
              />
            </>
          )
        }
      />
    </>
  );
};

import { memo } from 'react';
import { View } from 'react-native';
import { MINUTE } from '../../constants/time';
import { listUpcoming, type Upcoming } from '../../core/schedules/upcoming';
import { waitText } from '../../core/wording/durations';
import { instantText, scheduleText } from '../../core/wording/schedules';
import { dotted } from '../../core/wording/timers';
import { useCountdown } from '../../hooks/useCountdown';
import { useLocalClock } from '../../hooks/useLocalClock';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { skipStart, switchSchedule } from '../../redux/thunks/timers';
import { Button } from '../Basics/Button';
import { Card } from '../Basics/Card';
import { Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { ErrorText } from '../Feedback/ErrorText';
import { Toggle } from '../Form/Toggle';
import { Section } from '../Page/Section';
import { WontFireNotice } from './ObstacleNotices';

const UpcomingRow = ({ timer, next, skipped }: Upcoming) => {
  const dispatch = useStoreDispatch();
  const { write, writeError } = useWrite();
  const { now, uses24Hours } = useLocalClock();
  const { enabled } = timer.schedule;
  const nextAt = enabled && next ? next.at : null;
  const when = useCountdown(nextAt, MINUTE, at =>
    nextAt === null
      ? ''
      : dotted(instantText(nextAt, at, uses24Hours), waitText(nextAt - at)),
  );
  const lastSkipped = skipped.at(-1);

  return (
    <Card testID="upcoming-row" edge={timer.color}>
      <View style={layout.row}>
        <View style={layout.rowBody}>
          <Label type="row" numberOfLines={2}>
            {timer.name}
          </Label>
          <Label ink={when ? 'accent' : 'muted'}>
            {when || (enabled ? 'No start ahead' : 'Off')}
          </Label>
        </View>
        <Toggle
          label={`Schedule for ${timer.name}`}
          value={enabled}
          onChange={on => write(switchSchedule(timer, on))}
        />
      </View>
      <View style={layout.row}>
        <Label type="meta" ink="muted" style={layout.fill}>
          {scheduleText(timer.schedule, now, uses24Hours)}
        </Label>
        {enabled && next && (
          <Button
            label="Skip next"
            onPress={() => dispatch(skipStart(timer, next, true))}
          />
        )}
      </View>
      {enabled && lastSkipped && (
        <View style={layout.row}>
          <Label type="meta" style={layout.fill}>
            Skipping{' '}
            {skipped
              .map(({ at }) => instantText(at, now, uses24Hours))
              .join(', ')}
          </Label>
          <Button
            label="Undo"
            onPress={() => dispatch(skipStart(timer, lastSkipped, false))}
          />
        </View>
      )}
      <WontFireNotice timer={timer} />
      <ErrorText message={writeError} />
    </Card>
  );
};

export const UpcomingList = memo(() => {
  const timers = useStoreValue(state => state.facts.timers);
  const marks = useStoreValue(state => state.facts.ledger.marks);
  const rows = listUpcoming(timers, marks, useLocalClock().now);
  return (
    rows.length > 0 && (
      <Section title="Upcoming">
        {rows.map(row => (
          <UpcomingRow key={row.timer.id} {...row} />
        ))}
      </Section>
    )
  );
});

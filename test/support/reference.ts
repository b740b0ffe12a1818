import { Temporal } from '@js-temporal/polyfill';

/** A daily rule's starts in (from, to], worked out by Temporal and by none of our code. */
export const referenceStarts = (
  { timeOfDay, weekdays },
  timeZone,
  from,
  to,
) => {
  const starts = [];
  let date = Temporal.Instant.fromEpochMilliseconds(from)
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .subtract({ days: 1 });
  for (let at = from; at <= to; date = date.add({ days: 1 })) {
    if (weekdays.includes(date.dayOfWeek)) {
      at = date.toZonedDateTime({
        timeZone,
        plainTime: timeOfDay,
      }).epochMilliseconds;
      starts.push(at);
    }
  }
  return starts.filter(at => at > from && at <= to);
};

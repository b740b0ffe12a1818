import { View } from 'react-native';
import { MINUTE } from '../../constants/time';
import { startsAfter } from '../../core/schedules/marks';
import { nextStartsText } from '../../core/wording/schedules';
import { useCountdown } from '../../hooks/useCountdown';
import { useLocalClock } from '../../hooks/useLocalClock';
import { useStoreValue } from '../../hooks/useStore';
import type { Timer } from '../../types/timer';
import { take } from '../../utils/lists';
import { Label } from '../Basics/Label';
import { useStyles } from './Schedule.styles';

/** A sentence with the draft's next three starts. */
export const NextStarts = ({ timer }: { timer: Timer }) => {
  const styles = useStyles();
  const marks = useStoreValue(state => state.facts.ledger.marks);
  const { now, uses24Hours } = useLocalClock();
  const starts = take(startsAfter(timer, marks, now), 3).map(({ at }) => at);
  const sentence = useCountdown(starts.at(0) ?? null, MINUTE, at =>
    nextStartsText(starts, at, uses24Hours),
  );
  return (
    <View style={styles.sentence}>
      <Label testID="next-starts">{sentence}</Label>
    </View>
  );
};

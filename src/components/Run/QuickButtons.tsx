import Play from 'lucide-react-native/icons/play';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { totalSeconds } from '../../core/timers/durations';
import { quickTimers } from '../../core/timers/library';
import { digitsText } from '../../core/wording/durations';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { startRun } from '../../redux/thunks/runs';
import { readableOn } from '../../utils/readableOn';
import { OverlapCard } from '../Basics/Card';
import { IconLine } from '../Basics/IconLine';
import { Hint, Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';
import { useStyles } from './QuickButtons.styles';

export const QuickButtons = memo(() => {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const timers = quickTimers(useStoreValue(state => state.facts.timers));

  if (timers.length === 0) {
    return (
      <OverlapCard style={styles.hint}>
        <IconLine icon={Zap} text="Your quick buttons appear here" />
      </OverlapCard>
    );
  }
  return (
    <OverlapCard>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {timers.map(timer => (
          <Tap
            key={timer.id}
            aria-label={`Start ${timer.name}`}
            onPress={() => dispatch(startRun(timer, 'quick'))}
            style={[layout.row, styles.button]}
          >
            <View style={[styles.icon, { backgroundColor: timer.color }]}>
              <Play color={readableOn(timer.color)} size={16} />
            </View>
            <View style={layout.shrink}>
              <Label type="row" numberOfLines={1}>
                {timer.name}
              </Label>
              <Hint text={digitsText(totalSeconds(timer))} />
            </View>
          </Tap>
        ))}
      </ScrollView>
    </OverlapCard>
  );
});

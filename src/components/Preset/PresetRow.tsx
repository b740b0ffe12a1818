import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { totalSeconds } from '../../core/timers/durations';
import { digitsText } from '../../core/wording/durations';
import { dotted, structureText } from '../../core/wording/timers';
import type { Preset } from '../../types/preset';
import { Card } from '../Basics/Card';
import { Hint, Label } from '../Basics/Label';
import { layout } from '../Basics/layout';
import { Tap } from '../Basics/Tap';

/** A film's row gives its development time, which is the figure that people look up. */
const wordsFor = ({
  name,
  film,
  developer,
  dilution,
  iso,
  intervals,
  repeatCount = 1,
}: Preset) =>
  film
    ? {
        title: film,
        detail: dotted(`ISO ${iso}`, `${developer} ${dilution}`),
        seconds: intervals[0].durationSec,
      }
    : {
        title: name,
        detail: structureText({ intervals, repeatCount }),
        seconds: totalSeconds({ intervals, repeatCount }),
      };

export const PresetRow = memo(({ preset }: { preset: Preset }) => {
  const navigation = useNavigation();
  const { title, detail, seconds } = wordsFor(preset);
  return (
    <Tap
      testID="preset-row"
      onPress={() => navigation.navigate('PresetDetail', { preset })}
    >
      <Card edge={preset.intervals[0].color} style={layout.row}>
        <View style={layout.rowBody}>
          <Label type="row">{title}</Label>
          <Label ink="muted">{detail}</Label>
        </View>
        <View style={layout.trailing}>
          <Hint text={preset.film ? 'Develop' : 'Total'} />
          <Label type="digits">{digitsText(seconds)}</Label>
        </View>
      </Card>
    </Tap>
  );
});

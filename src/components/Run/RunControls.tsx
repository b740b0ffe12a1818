import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import type { RunControl, RunState } from '../../types/run';
import { Button } from '../Basics/Button';
import { layout } from '../Basics/layout';

interface Props {
  state: RunState;
  /** Words the main control and lets it fill the row. */
  wide?: boolean;
  onControl(control: RunControl): void;
}

const MAIN_CONTROLS = {
  running: { control: 'pause', label: 'Pause', icon: Pause },
  paused: { control: 'resume', label: 'Resume', icon: Play },
  waiting: { control: 'continue', label: 'Tap to continue', icon: Play },
} as const;

export const RunControls = ({ state, wide, onControl }: Props) => {
  if (state === 'finished' || state === 'stopped') {
    return null;
  }
  const { control, ...main } = MAIN_CONTROLS[state];
  const isWide = wide || state === 'waiting';
  return (
    <View style={[layout.row, isWide && layout.grow]}>
      <Button
        {...main}
        look="primary"
        iconOnly={!isWide}
        style={isWide && layout.grow}
        onPress={() => onControl(control)}
      />
      {state !== 'waiting' && (
        <Button
          label="Skip interval"
          icon={SkipForward}
          iconOnly
          onPress={() => onControl('skip')}
        />
      )}
      <Button
        label="Stop"
        icon={Square}
        iconOnly
        onPress={() => onControl('stop')}
      />
    </View>
  );
};

import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '../../hooks/usePalette';
import { useStyles } from './Library.styles';

const DELETE_DISTANCE = 72;

interface Props {
  onSwiped(): void;
  /** Is told of a swipe under way, so that lifting the finger doesn't also count as a tap. */
  children(isSwiping: boolean): ReactNode;
}

export const SwipeToDelete = ({ onSwiped, children }: Props) => {
  const styles = useStyles();
  const { onFill } = usePalette();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-12)
        .failOffsetY([-12, 12])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({ translationX }) =>
          offset.setValue(Math.min(0, translationX)),
        )
        .onEnd(({ translationX }, completed) => {
          Animated.timing(offset, {
            toValue: 0,
            duration: 150,
            useNativeDriver: false,
          }).start(() => setIsSwiping(false));
          if (completed && translationX < -DELETE_DISTANCE) {
            onSwiped();
          }
        }),
    [offset, onSwiped],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={styles.deleteBackdrop}>
            <Trash color={onFill} size={24} />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

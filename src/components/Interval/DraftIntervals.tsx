import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { blankInterval } from '../../core/timers/create';
import { intervalName } from '../../core/wording/timers';
import { useIntervalMenu } from '../../hooks/useIntervalMenu';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';
import {
  useDefaultTone,
  useStoreDispatch,
  useStoreValue,
} from '../../hooks/useStore';
import { editor } from '../../redux/slices/editorSlice';
import type { Interval } from '../../types/timer';
import { Button } from '../Basics/Button';
import { CaptionedCard } from '../Basics/Card';
import { Dialog } from '../Feedback/Dialog';
import { ErrorText } from '../Feedback/ErrorText';
import { DraftIntervalRow, type Move } from './DraftIntervalRow';

/** Which way a row steps aside for the one being dragged past it. */
const shiftOf = (index: number, drag: Move | null): number => {
  if (!drag || index === drag.from) {
    return 0;
  }
  const isPassed = (index - drag.from) * (index - drag.to) <= 0;
  return isPassed ? Math.sign(drag.from - drag.to) : 0;
};

/** The Timer Editor's interval list. */
export const DraftIntervals = memo(({ error }: { error?: string }) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const defaultTone = useDefaultTone();
  const intervals = useStoreValue(state => state.editor.timer.intervals);
  const { showMenu, menu, hasRoomFor, limitError } = useIntervalMenu(intervals);
  const shown = useScreenfulFirst(intervals);
  const [drag, setDrag] = useState<Move | null>(null);

  const edit = useCallback(
    (interval: Interval) => {
      dispatch(editor.intervalOpened(interval));
      navigation.navigate('IntervalEditor');
    },
    [dispatch, navigation],
  );
  const move = useCallback(
    (moved: Move) => dispatch(editor.intervalMoved(moved)),
    [dispatch],
  );
  const add = () => {
    const interval = blankInterval(intervals.length, defaultTone);
    if (hasRoomFor(interval)) {
      edit(interval);
    }
  };

  return (
    <CaptionedCard caption="Intervals" icon={ListOrdered}>
      {intervals.length > 0 && (
        <View>
          {shown.map((interval, index) => (
            <DraftIntervalRow
              key={interval.id}
              interval={interval}
              name={intervalName({ intervals }, index)}
              index={index}
              lastIndex={intervals.length - 1}
              shift={shiftOf(index, drag)}
              isDragged={drag?.from === index}
              onEdit={edit}
              onMenu={showMenu}
              onDrag={setDrag}
              onMove={move}
            />
          ))}
        </View>
      )}
      <Button label="Add interval" icon={Plus} onPress={add} />
      <ErrorText message={limitError ?? error} />
      <Dialog content={menu} />
    </CaptionedCard>
  );
});

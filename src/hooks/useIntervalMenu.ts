import { useState } from 'react';
import type { DialogContent } from '../components/Feedback/Dialog';
import { duplicateInterval } from '../core/timers/create';
import { sizeError } from '../core/timers/schema';
import { intervalName } from '../core/wording/timers';
import { editor } from '../redux/slices/editorSlice';
import type { Interval } from '../types/timer';
import { useStoreDispatch } from './useStore';

/** Moving, duplicating and deleting the draft's intervals without a gesture, within the limits. */
export const useIntervalMenu = (intervals: Interval[]) => {
  const dispatch = useStoreDispatch();
  const [menuIndex, showMenu] = useState<number | null>(null);
  const [refused, setRefused] = useState<Interval | null>(null);

  const errorWith = (added: Interval) => sizeError([...intervals, added]);
  const hasRoomFor = (added: Interval): boolean => {
    const fits = !errorWith(added);
    setRefused(fits ? null : added);
    return fits;
  };

  const menuFor = (from: number): DialogContent => ({
    title: intervalName({ intervals }, from),
    onClose: () => showMenu(null),
    choices: [
      ...Object.entries({ 'Move up': from - 1, 'Move down': from + 1 })
        .filter(([, to]) => to in intervals)
        .map(([label, to]) => ({
          label,
          onPress: () => dispatch(editor.intervalMoved({ from, to })),
        })),
      {
        label: 'Duplicate',
        onPress: () => {
          const interval = duplicateInterval(intervals[from]);
          if (hasRoomFor(interval)) {
            dispatch(editor.intervalInserted({ interval, index: from + 1 }));
          }
        },
      },
      {
        label: 'Delete',
        look: 'danger',
        onPress: () => dispatch(editor.intervalRemoved(intervals[from].id)),
      },
    ],
  });

  return {
    showMenu,
    menu: menuIndex === null ? null : menuFor(menuIndex),
    hasRoomFor,
    limitError: refused ? errorWith(refused) : undefined,
  };
};

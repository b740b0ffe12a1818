import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { DialogContent } from '../components/Feedback/Dialog';
import { duplicateOf } from '../core/timers/create';
import { editor } from '../redux/slices/editorSlice';
import { toastRaised } from '../redux/slices/shellSlice';
import { startRun } from '../redux/thunks/runs';
import { pickTimerFile } from '../redux/thunks/sharing';
import { deleteTimer, saveTimer } from '../redux/thunks/timers';
import type { Timer } from '../types/timer';
import { useStoreDispatch } from './useStore';
import { useWrite } from './useWrite';

export type TimerActions = Record<
  'start' | 'edit' | 'showMenu' | 'askToDelete',
  (timer: Timer) => void
>;

type Prompt =
  | { kind: 'menu' | 'delete'; timer: Timer }
  | { kind: 'refusal'; cause: string };

export const useLibraryActions = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { write, writeError } = useWrite();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  const actions = useMemo<TimerActions>(
    () => ({
      start(timer) {
        if (dispatch(startRun(timer))) {
          dispatch(toastRaised('Timer started'));
        }
      },
      edit(timer) {
        dispatch(editor.timerOpened(timer));
        navigation.navigate('TimerEditor');
      },
      showMenu: timer => setPrompt({ kind: 'menu', timer }),
      askToDelete: timer => setPrompt({ kind: 'delete', timer }),
    }),
    [dispatch, navigation],
  );

  const importFile = async () => {
    const result = await dispatch(pickTimerFile());
    if (result && 'refusal' in result) {
      setPrompt({ kind: 'refusal', cause: result.refusal });
    } else if (result) {
      navigation.navigate('ImportPreview', result);
    }
  };

  const contentOf = (shown: Prompt): Omit<DialogContent, 'onClose'> => {
    if (shown.kind === 'refusal') {
      return {
        title: 'Not a valid timer file',
        message: shown.cause,
        closeLabel: 'OK',
      };
    }
    const { timer } = shown;
    if (shown.kind === 'delete') {
      return {
        title: `Delete “${timer.name}”?`,
        message: "Its runs stop and its schedule ends. This can't be undone.",
        choices: [
          {
            label: 'Delete',
            look: 'danger',
            onPress: () => write(deleteTimer(timer.id)),
          },
        ],
      };
    }
    return {
      title: timer.name,
      choices: [
        {
          label: 'Duplicate',
          onPress: () => write(saveTimer(duplicateOf(timer))),
        },
        {
          label: 'Delete',
          look: 'danger',
          onPress: () => actions.askToDelete(timer),
        },
      ],
    };
  };

  const dialog = prompt && {
    ...contentOf(prompt),
    onClose: () => setPrompt(null),
  };
  return { actions, importFile, dialog, writeError };
};

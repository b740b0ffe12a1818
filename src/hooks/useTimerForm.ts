import { useState } from 'react';
import { scheduleErrors } from '../core/schedules/schema';
import { tidyName } from '../core/timers/create';
import { timerSchema } from '../core/timers/schema';
import { fieldErrors, hasErrors, pointerToErrors } from '../core/validation';
import { shareTimer } from '../redux/thunks/sharing';
import { saveTimer } from '../redux/thunks/timers';
import { useLeaveGuard } from './useLeaveGuard';
import { useRuntime } from './useRuntime';
import { useStoreDispatch, useStoreValue } from './useStore';
import { useWrite } from './useWrite';

/** The Timer Editor's draft. Missing fields count as errors once Save or Share was tried. */
export const useTimerForm = () => {
  const dispatch = useStoreDispatch();
  const { clock } = useRuntime();
  const draft = useStoreValue(state => state.editor.timer);
  const opened = useStoreValue(state => state.editor.openedTimer);
  const { question, leaveSaved } = useLeaveGuard(draft, opened);
  const { write, writeError } = useWrite();
  const [attempts, setAttempts] = useState(0);

  const timer = { ...draft, name: tidyName(draft.name) };
  const findScheduleErrors = () =>
    scheduleErrors(timer.schedule, opened.schedule, clock.now());
  const findErrors = () => ({
    ...fieldErrors(timerSchema, timer),
    ...findScheduleErrors(),
  });
  const errors: ReturnType<typeof findErrors> =
    attempts > 0 ? findErrors() : findScheduleErrors();

  const passes = (): boolean => {
    setAttempts(attempts + 1);
    return !hasErrors(findErrors());
  };

  return {
    draft,
    errors,
    question,
    footerError:
      attempts > 0 ? (pointerToErrors(errors) ?? writeError) : undefined,
    save: async () => {
      if (passes() && (await write(saveTimer(timer)))) {
        leaveSaved();
      }
    },
    share: () => {
      if (passes()) {
        dispatch(shareTimer(timer));
      }
    },
  };
};

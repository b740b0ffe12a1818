import { LIMITS } from '../../constants/limits';
import {
  FILE_EMPTY,
  FILE_NOT_TEXT,
  FILE_TOO_LARGE,
  readTimerFile,
} from '../../core/sharing/readTimerFile';
import { writeTimerFile } from '../../core/sharing/writeTimerFile';
import type { ImportResult } from '../../types/sharing';
import type { TimerContent } from '../../types/timer';
import { toastRaised } from '../slices/shellSlice';
import type { Thunk } from '../store';

export const shareTimer =
  (timer: TimerContent): Thunk<Promise<void>> =>
  async (dispatch, _, { files }) => {
    const file = writeTimerFile(timer);
    try {
      if ((await files.mail(file)) === 'noAccount') {
        dispatch(toastRaised('No mail account set up'));
        await files.offerInShareSheet(file);
      }
    } catch {
      dispatch(toastRaised("Couldn't share the timer"));
    }
  };

/** Reads the file that the user picks, and saves nothing. Null when they cancel. */
export const pickTimerFile =
  (): Thunk<Promise<ImportResult | null>> =>
  async (dispatch, getState, { files }) => {
    const file = await files.pick().catch(() => {
      dispatch(toastRaised("Couldn't open that file"));
      return null;
    });
    if (!file) {
      return null;
    }

    if ((file.sizeBytes ?? 0) > LIMITS.fileBytes) {
      return { refusal: FILE_TOO_LARGE };
    }
    return file.readText().then(
      text => readTimerFile(text, getState().preferences.values.defaultTone),
      () => ({ refusal: file.sizeBytes === 0 ? FILE_EMPTY : FILE_NOT_TEXT }),
    );
  };
